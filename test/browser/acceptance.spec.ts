import { expect } from "@playwright/test";
import {
  completeBlockingSteps,
  completeHomeStep,
  completeProfileStep,
  completeTrip,
  getButton,
  getLockChip,
  getStat,
  leaveHomeAndUnlock,
  openSettings,
  pressButton,
  registerAccount,
} from "./support/appPage";
import { test } from "./support/fixtures";

test("1. Deny screen time", async ({ phone }) => {
  await registerAccount(phone);
  await completeProfileStep(phone);

  await pressButton(phone, "Allow Screen Time");
  await phone.answerPrompt("Don’t Allow");
  await expect(getButton(phone, "Try again")).toBeVisible();
  await pressButton(phone, "Continue without blocking");
  await completeHomeStep(phone);

  await expect(getLockChip(phone, "Lock off")).toBeVisible();
  await expect(phone.app.getByText("Blocking is off")).toBeVisible();
  await expect(getButton(phone, "Try again")).toBeVisible();
});

test("2. Lock at home", async ({ phone }) => {
  await registerAccount(phone);
  await completeProfileStep(phone);
  await completeBlockingSteps(phone);
  await completeHomeStep(phone);

  await expect(getLockChip(phone, "Locked")).toBeVisible();
  await expect(phone.simulator.getByText("Geofence of 200 m")).toBeVisible();
  await phone.openInstalledApp("Clips");
  await expect(phone.shield).toBeVisible();
});

test("3. Unlock on leaving", async ({ backend, phone }) => {
  const user = await backend.addUser({ username: "sam" });
  await phone.signInAs(user);
  await expect(getLockChip(phone, "Locked")).toBeVisible();

  await phone.leaveHome();

  await expect(getLockChip(phone, "Unlocked")).toBeVisible();
  await expect(getButton(phone, /^Live session/)).toBeVisible();
  await expect.poll(user.getProfile).toMatchObject({ isTraining: true });
  await phone.openInstalledApp("Clips");
  await expect(phone.shield).toBeHidden();
});

test("4. Relock on return", async ({ backend, phone }) => {
  const user = await backend.addUser({ username: "sam" });
  await phone.signInAs(user);
  await leaveHomeAndUnlock(phone);
  await phone.skipMinutes(45);

  await phone.returnHome();

  await expect(getLockChip(phone, "Locked")).toBeVisible();
  await expect(getButton(phone, /^45 min/)).toContainText("+70 XP");
  await expect
    .poll(() => user.sendRequest("GET", "/sessions"))
    .toMatchObject({ sessions: [{ durationMin: 45, counted: true, xp: 45 + 20 + 5 }] });
});

test("5. Short session", async ({ backend, phone }) => {
  const user = await backend.addUser({ username: "sam" });
  await user.addSession("2027-01-19T09:00:00Z", 45);
  await phone.signInAs(user);

  await completeTrip(phone, 10);

  await expect(getButton(phone, /^10 min/)).toContainText(/Not counted.*0 XP/s);
  await expect(getStat(phone, "Streak", "1 day")).toBeVisible();
  await expect
    .poll(async () => (await user.sendRequest("GET", "/sessions")).sessions.at(-1))
    .toMatchObject({ durationMin: 10, counted: false, xp: 0 });
});

test("6. Delete session", async ({ backend, phone }) => {
  const user = await backend.addUser({ username: "sam" });
  await user.addSession("2027-01-20T07:00:00Z", 45);
  await phone.signInAs(user);
  await expect(getStat(phone, "Streak", "1 day")).toBeVisible();

  await pressButton(phone, "Wednesday, January 20, trained");
  await pressButton(phone, /^45 min/);
  await pressButton(phone, "Delete");
  await expect(phone.app.getByText(/You lose 70 XP.*from 1 to 0 days/)).toBeVisible();
  await pressButton(phone, "Delete session");
  await expect(phone.app.getByText("No sessions on this day")).toBeVisible();
  await pressButton(phone, "Back");

  await expect(getStat(phone, "Streak", "0 days")).toBeVisible();
  await expect.poll(user.getProfile).toMatchObject({ totalXp: 0, currentStreak: 0 });
  expect(await user.sendRequest("GET", "/board/week")).toMatchObject({ entries: [{ xp: 0 }] });
});

test("7. Radius limits", async ({ backend, phone }) => {
  await phone.signInAs(await backend.addUser({ username: "sam" }));
  await openSettings(phone);
  await pressButton(phone, /^Home zone/);
  const slider = phone.app.getByRole("slider", { name: "Radius" });

  async function dragSliderTo(pageX: number) {
    const { y, height } = (await slider.boundingBox())!;
    await slider.hover();
    await phone.page.mouse.down();
    await phone.page.mouse.move(pageX, y + height / 2, { steps: 10 });
    await phone.page.mouse.up();
  }

  await dragSliderTo(0);
  await expect(slider).toHaveAttribute("aria-valuetext", "100 m");
  await dragSliderTo(1000);
  await expect(slider).toHaveAttribute("aria-valuetext", "1000 m");
  await pressButton(phone, "Save");
  await expect(phone.simulator.getByText("Geofence of 1000 m")).toBeVisible();
});

test("10. Offline sync", async ({ backend, phone }) => {
  const user = await backend.addUser({ username: "sam" });
  await phone.signInAs(user);
  await phone.setSwitch("Airplane mode", true);

  await completeTrip(phone, 45);
  await phone.killApp();
  await phone.openApp();
  await expect(getButton(phone, /^45 min/)).toContainText(/Not synced yet.*\+70 XP/s);
  expect(await user.sendRequest("GET", "/sessions")).toMatchObject({ sessions: [] });
  await phone.setSwitch("Airplane mode", false);

  await expect
    .poll(() => user.sendRequest("GET", "/sessions"))
    .toMatchObject({ sessions: [{ durationMin: 45, xp: 70 }] });
  await expect(getButton(phone, /^45 min/)).not.toContainText("Not synced yet");
});
