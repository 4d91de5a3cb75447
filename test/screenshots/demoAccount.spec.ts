import {
  getButton,
  getField,
  getLockChip,
  leaveHomeAndUnlock,
  openSettings,
  openTab,
  pressButton,
} from "../browser/support/appPage";
import { test } from "../browser/support/fixtures";
import { captureWithText } from "./captureScreen";

test.beforeEach(({ phone }) => phone.signInAsDemo());

test("a trip", async ({ phone }) => {
  await captureWithText(phone, "home-locked", "Last session");
  await leaveHomeAndUnlock(phone);
  await phone.skipMinutes(24);
  await captureWithText(phone, "home-live", /^24:/);
  await pressButton(phone, /^Session in progress/);
  await captureWithText(phone, "session-live", "End session now");
  await pressButton(phone, "Back");
  await phone.skipMinutes(100);
  await phone.setSwitch("Airplane mode", true);
  await phone.returnHome();
  await captureWithText(phone, "home-offline", "Not synced yet");
  await phone.setSwitch("Airplane mode", false);
  await pressButton(phone, "Wednesday, January 20, trained");
  await captureWithText(phone, "session-day", "Sessions");
  await pressButton(phone, /^2 h/);
  await captureWithText(phone, "session-ended", "XP earned");
  await pressButton(phone, "Delete");
  await captureWithText(phone, "session-delete", "Delete this session?");
});

test("the lock sheets", async ({ phone }) => {
  await pressButton(phone, "Pause");
  await captureWithText(phone, "lock-pause", "one pause a day");
  await pressButton(phone, "Pause for 15 min");
  await captureWithText(phone, "home-paused", /left$/);
  await phone.skipMinutes(15);
  await pressButton(phone, "Pause");
  await captureWithText(phone, "lock-pause-used", "pause is used");
  await pressButton(phone, "Close");
  await getLockChip(phone, "Locked").click();
  await captureWithText(phone, "lock-status", "Recent changes");
});

test("Profile", async ({ phone }) => {
  await openTab(phone, "Profile");
  await captureWithText(phone, "profile", "Achievements");
  await pressButton(phone, /^Rusty/);
  await captureWithText(phone, "profile-character", "Comes with");
  await pressButton(phone, "See the Wild Pack");
  await captureWithText(phone, "store", /^Buy Wild Pack/);
  await pressButton(phone, /^Buy Wild Pack/);
  await captureWithText(phone, "store-purchased", "It’s yours");
});

test("Settings", async ({ phone }) => {
  await openSettings(phone);
  await captureWithText(phone, "settings", "Delete account");
  const pages = [
    { row: /^Blocked apps/, name: "settings-apps", text: "Lock at home" },
    { row: /^Home zone/, name: "settings-zone", text: "Radius" },
    { row: /^Name and username/, name: "settings-name", text: "Display name" },
    { row: /^Blocked people/, name: "settings-blocked-empty", text: "No one is blocked" },
  ];
  for (const { row, name, text } of pages) {
    await pressButton(phone, row);
    await captureWithText(phone, name, text);
    await pressButton(phone, "Back");
  }
  await pressButton(phone, /^Daily goal/);
  await captureWithText(phone, "settings-goal", "Minutes a day");
});

test("Board and Friends", async ({ phone }) => {
  await openTab(phone, "Board");
  await captureWithText(phone, "board", "Your rank");
  await getButton(phone, /^Rank \d+, (?!You)/)
    .last()
    .click();
  await captureWithText(phone, "friend-profile", "Side by side");
  await pressButton(phone, "Back");
  await openTab(phone, "Friends");
  await captureWithText(phone, "friends", "Accept");
});

test("adding a friend", async ({ phone }) => {
  await openTab(phone, "Friends");
  await pressButton(phone, "Add friend");
  await getField(phone, "Search by username").fill("may");
  await captureWithText(phone, "friend-add-search", "@maya");
  await phone.app.getByText("Invite code", { exact: true }).click();
  await captureWithText(phone, "friend-add-code", "Your invite code");
  await phone.app.getByText("Contacts", { exact: true }).click();
  await pressButton(phone, "Match contacts");
  await captureWithText(phone, "friend-add-contacts", "On Unlatch");
  await pressButton(phone, /^Let friends find you/);
  await captureWithText(phone, "friend-phone-number", "Your mobile number");
});
