import { expect } from "@playwright/test";
import {
  completeTrip,
  getButton,
  getStat,
  openSettings,
  openTab,
  pressButton,
} from "./support/appPage";
import { test } from "./support/fixtures";

test("Home rolls over at midnight while it is open", async ({ backend, phone }) => {
  const user = await backend.addUser({ username: "sam" });
  await user.addSession("2027-01-19T09:00:00Z", 45);
  await phone.signInAs(user);
  await expect(getStat(phone, "Streak", "1 day")).toBeVisible();

  await phone.skipMinutes(15 * 60);

  await expect(phone.app.getByText("Thursday, January 21")).toBeVisible();
  await expect(getStat(phone, "Streak", "0 days")).toBeVisible();
});

test("a finished session announces its XP, level and character", async ({ backend, phone }) => {
  const user = await backend.addUser({ username: "sam" });
  await user.addSession("2027-01-10T09:00:00Z", 120);
  await user.addSession("2027-01-12T09:00:00Z", 120);
  await phone.signInAs(user);

  await completeTrip(phone, 45);

  await expect(phone.app.getByText("Session complete+70 XP")).toBeVisible();
  await expect(phone.app.getByText("You reached level 2")).toBeVisible();
  await expect(phone.app.getByText("New character: Ember")).toBeVisible();
});

test("trips made while the app was closed are announced together", async ({ backend, phone }) => {
  await phone.signInAs(await backend.addUser({ username: "sam" }));
  await expect(phone.app.getByText("No sessions yet")).toBeVisible();
  await phone.killApp();

  for (const durationMin of [45, 25]) {
    await phone.leaveHome();
    await phone.skipMinutes(durationMin);
    await phone.returnHome();
    await phone.skipMinutes(10);
  }
  await phone.openApp();

  await expect(phone.app.getByText("Your latest sessions+100 XP")).toBeVisible();
});

test("a dismissed announcement stays dismissed after a relaunch", async ({ backend, phone }) => {
  await phone.signInAs(await backend.addUser({ username: "sam" }));
  await completeTrip(phone, 45);
  await expect(phone.app.getByText("New achievement: First session")).toBeVisible();

  await pressButton(phone, "Dismiss");
  await phone.killApp();
  await phone.openApp();

  await expect(getButton(phone, /^45 min/)).toBeVisible();
  await expect(phone.app.getByText("Session complete")).toBeHidden();
});

test("an owned character can be worn", async ({ backend, phone }) => {
  const user = await backend.addUser({ username: "sam" });
  await phone.signInAs(user);

  await openTab(phone, "Profile");
  await pressButton(phone, "Dash: Owned");
  await pressButton(phone, "Wear Dash");

  await expect(getButton(phone, "Dash: Wearing")).toBeVisible();
  expect(await user.getProfile()).toMatchObject({ characterId: "dash" });
});

test("a new daily goal shows in Settings and reaches the backend", async ({ backend, phone }) => {
  const user = await backend.addUser({ username: "sam" });
  await phone.signInAs(user);

  await openSettings(phone);
  await pressButton(phone, /^Daily goal/);
  await pressButton(phone, "Increase minutes a day");
  await pressButton(phone, "Save");

  await expect(getButton(phone, /^Daily goal/)).toContainText("35 min a day");
  expect(await user.getProfile()).toMatchObject({ dailyGoalMin: 35 });
});
