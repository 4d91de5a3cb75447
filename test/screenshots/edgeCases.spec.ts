import { millisecondsInDay } from "date-fns/constants";
import { openSettings, openTab, pressButton } from "../browser/support/appPage";
import { test } from "../browser/support/fixtures";
import { captureWithText } from "./captureScreen";

const SOCIAL_ROUTES = /:\d+\/(board|friends)/;

test("a new account", async ({ backend, phone }) => {
  await phone.signInAs(await backend.addUser({ username: "sam", displayName: "Sam" }));
  await captureWithText(phone, "home-empty", "No sessions yet");
  await pressButton(phone, "Wednesday, January 20");
  await captureWithText(phone, "session-day-empty", "No sessions on this day");
  await pressButton(phone, "Back");
  await openTab(phone, "Board");
  await captureWithText(phone, "board-empty", "No one to chase yet");
  await openTab(phone, "Profile");
  await captureWithText(phone, "profile-empty", "Achievements");
  await openTab(phone, "Friends");
  await captureWithText(phone, "friends-empty", "Train with friends");
});

test("long names and large numbers", async ({ backend, phone }) => {
  const user = await backend.addUser({
    username: "maximiliana_feathers",
    displayName: "Maximiliana Featherstone",
  });
  const friend = await backend.addUser({ username: "w".repeat(20), displayName: "W".repeat(24) });
  await backend.addFriendship(user, friend);
  for (let daysAgo = 400; daysAgo > 0; daysAgo--) {
    const startAt = new Date(backend.clock.getTimeMs() - daysAgo * millisecondsInDay).toISOString();
    await Promise.all([user.addSession(startAt, 475), friend.addSession(startAt, 110)]);
  }
  await phone.signInAs(user);
  await captureWithText(phone, "home-large", "400 days");
  await openTab(phone, "Profile");
  await captureWithText(phone, "profile-large", "Achievements");
  await openTab(phone, "Friends");
  await captureWithText(phone, "friends-large", friend.displayName);
  await openTab(phone, "Board");
  await captureWithText(phone, "board-large", "Your rank");
  await pressButton(phone, /^Rank 2/);
  await captureWithText(phone, "friend-profile-large", "Side by side");
});

test("a return after a month", async ({ backend, phone }) => {
  await phone.signInAsDemo();
  await phone.page.goto("about:blank");
  await backend.clock.skipTime(31 * millisecondsInDay);
  await phone.page.goto(backend.url);
  await captureWithText(phone, "home-returning", "Saturday, February 20");
  await openTab(phone, "Board");
  await captureWithText(phone, "board-returning", "Mon, Feb 15");
});

test("a slow backend", async ({ phone }) => {
  await phone.signInAsDemo();
  await phone.page.route(SOCIAL_ROUTES, () => {});
  await openTab(phone, "Friends");
  await captureWithText(phone, "friends-loading", "Loading friends");
  await openTab(phone, "Board");
  await captureWithText(phone, "board-loading", /Loading the board|Your rank/);
});

test("a failing backend", async ({ backend, phone }) => {
  await phone.page.route(SOCIAL_ROUTES, (route) => route.fulfill({ status: 500 }));
  await phone.signInAs(await backend.addUser({ username: "sam" }));
  await openTab(phone, "Board");
  await captureWithText(phone, "board-error", "Couldn’t load the board");
  await openTab(phone, "Friends");
  await captureWithText(phone, "friends-error", "Couldn’t load your friends");
});

test("airplane mode", async ({ phone }) => {
  await phone.signInAsDemo();
  await openTab(phone, "Board");
  await phone.app.getByText("Your rank").waitFor();
  await openTab(phone, "Friends");
  await phone.app.getByText("Accept").first().waitFor();
  await phone.setSwitch("Airplane mode", true);
  await captureWithText(phone, "friends-offline", "You’re offline");
  await openTab(phone, "Board");
  await captureWithText(phone, "board-offline", "Last updated");
  await pressButton(phone, /^Rank \d+, (?!You)/);
  await captureWithText(phone, "friend-profile-offline", "Couldn’t load this profile");
  await pressButton(phone, "Back");
  await phone.pressControl("Unavailable");
  await openSettings(phone);
  await pressButton(phone, /^Purchases and restore/);
  await captureWithText(phone, "store-offline", "The store is unavailable");
});
