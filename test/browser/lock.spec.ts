import { expect } from "@playwright/test";
import {
  completeTrip,
  getButton,
  getLockChip,
  leaveHomeAndUnlock,
  openSettings,
  openTab,
  pressButton,
} from "./support/appPage";
import { test } from "./support/fixtures";

test.beforeEach(async ({ backend, phone }) => {
  await phone.signInAs(await backend.addUser({ username: "sam" }));
});

for (const disturbance of ["Boundary drift", "Wild reading", "Repeat event"]) {
  test(`"${disturbance}" at home starts no session`, async ({ phone }) => {
    await phone.pressControl(disturbance);
    await phone.skipMinutes(5);

    await expect(getLockChip(phone, "Locked")).toBeVisible();
    await expect(phone.app.getByText("No sessions yet")).toBeVisible();
  });
}

test("the lock chip opens the history of changes", async ({ phone }) => {
  await completeTrip(phone, 30);

  await getLockChip(phone, "Locked").click();

  const sheet = phone.app.getByRole("dialog", { name: "Why is it locked?" });
  await expect(sheet).toContainText(/Locked: you were at home.*Unlocked: you were away from home/s);
});

test("checking the location reports the side", async ({ phone }) => {
  await getLockChip(phone, "Locked").click();

  await pressButton(phone, "Check my location now");

  await expect(phone.app.getByText("you’re inside your home zone")).toBeVisible();
});

test("a pause shows Unlocked with a countdown", async ({ phone }) => {
  await pressButton(phone, "Pause");
  await pressButton(phone, "Pause for 15 min");

  await expect(getLockChip(phone, "Unlocked")).toBeVisible();
  await expect(phone.app.getByText(/^14:\d\d left$/)).toBeVisible();
});

test("a pause ends on time with the app killed", async ({ phone }) => {
  await pressButton(phone, "Pause");
  await pressButton(phone, "Pause for 5 min");
  await expect(getLockChip(phone, "Unlocked")).toBeVisible();

  await phone.killApp();
  await phone.skipMinutes(5);

  await phone.openInstalledApp("Clips");
  await expect(phone.shield).toBeVisible();
});

test("switching the lock off needs a confirmation", async ({ phone }) => {
  await openSettings(phone);
  await pressButton(phone, /^Blocked apps/);

  await phone.app.getByRole("switch", { name: "Lock at home" }).click();
  await pressButton(phone, "Switch off");
  await pressButton(phone, "Back");
  await pressButton(phone, "Back");
  await openTab(phone, "Home");

  await expect(getLockChip(phone, "Lock off")).toBeVisible();
});

test("ending a session while away keeps the apps unlocked", async ({ phone }) => {
  await leaveHomeAndUnlock(phone);
  await phone.skipMinutes(25);

  await pressButton(phone, /^Session in progress/);
  await pressButton(phone, "End session now");
  await pressButton(phone, "End session");
  await pressButton(phone, "Back");

  await expect(getButton(phone, /^25 min/)).toContainText("+30 XP");
  await expect(getLockChip(phone, "Unlocked")).toBeVisible();
  await expect(getButton(phone, "Start session")).toBeVisible();
});

test("the While Using permission shows a warning", async ({ phone }) => {
  await phone.pressControl("While using", "Location");

  await expect(phone.app.getByText("Apps won’t unlock in the background")).toBeVisible();
});

test("without precise location the minimum radius is 500 m", async ({ phone }) => {
  await phone.setSwitch("Precise location", false);

  await openSettings(phone);
  await pressButton(phone, /^Home zone/);

  await expect(phone.app.getByRole("slider")).toHaveAttribute("aria-valuemin", "500");
});
