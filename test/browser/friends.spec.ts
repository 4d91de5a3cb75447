import { expect } from "@playwright/test";
import { DEMO_STRANGERS } from "../../dev/friends/demoPeople";
import { ensureDemoPerson } from "../../dev/friends/seedDemoFriends";
import { getButton } from "./support/appPage";
import { test as base } from "./support/fixtures";
import type { PhonePage } from "./support/phonePage";
import type { TestBackend } from "./support/testBackend";

type User = Awaited<ReturnType<TestBackend["addUser"]>>;

const test = base.extend<{ ada: User; ben: User }>({
  ada: async ({ backend }, runTest) =>
    runTest(await backend.addUser({ username: "ada", displayName: "Ada" })),
  ben: async ({ backend }, runTest) =>
    runTest(await backend.addUser({ username: "ben_lifts", displayName: "Ben" })),
});

async function openFriends(phone: PhonePage, user: User) {
  await phone.signInAs(user);
  await phone.app.getByRole("tab", { name: "Friends" }).click();
}

async function openAddFriend(phone: PhonePage, user: User, method: string) {
  await openFriends(phone, user);
  await getButton(phone, "Add friend").click();
  await phone.app.getByRole("tab", { name: method }).click();
}

test.describe("with a friend", () => {
  test.beforeEach(async ({ backend, phone, ada, ben }) => {
    await backend.addFriendship(ada, ben);
    await openFriends(phone, ada);
  });

  test("3. Unlock on leaving, as the friend sees it", async ({ phone, secondPhone, ben }) => {
    await secondPhone.signInAs(ben);
    await expect(getButton(phone, /^Ben, Level 0/)).toBeVisible();

    await secondPhone.leaveHome();

    // The open tab polls every 15 seconds.
    await expect(getButton(phone, /^Ben, Training now/)).toBeVisible({ timeout: 45_000 });
  });

  test("8. Nudge cooldown", async ({ phone, secondPhone, ben }) => {
    await secondPhone.signInAs(ben);
    await getButton(phone, /^Ben,/).click();

    await getButton(phone, "Nudge").click();

    await expect(getButton(phone, "Nudge again in 12 h")).toBeDisabled();
    await expect(secondPhone.simulator.getByText("Push from Ada to Ben")).toBeVisible();
    await expect(secondPhone.simulator.getByText("Ada nudged you")).toBeVisible();
  });

  test("the nudge countdown survives a restart", async ({ phone, ada, ben }) => {
    await ada.sendRequest("POST", `/friends/${ben.id}/nudge`);
    await phone.killApp();
    await phone.skipMinutes(90);

    await phone.openApp();
    await phone.app.getByRole("tab", { name: "Friends" }).click();
    await getButton(phone, /^Ben,/).click();

    await expect(getButton(phone, /^Nudge again in 10 h \d+ min/)).toBeDisabled();
  });

  test("removing the friend empties the list", async ({ phone }) => {
    await getButton(phone, /^Ben,/).click();

    await getButton(phone, "Remove friend").click();
    await getButton(phone, "Remove").click();

    await expect(getButton(phone, "Add your first friend")).toBeVisible();
  });

  test("a blocked friend is unblocked in Settings", async ({ phone }) => {
    await getButton(phone, /^Ben,/).click();
    await getButton(phone, "Block Ben").click();
    await getButton(phone, "Block").click();
    await expect(getButton(phone, "Add your first friend")).toBeVisible();

    await phone.app.getByRole("tab", { name: "Profile" }).click();
    await getButton(phone, "Settings").click();
    await getButton(phone, /Blocked people/).click();
    await getButton(phone, "Unblock Ben").click();

    await expect(phone.app.getByText("No one is blocked")).toBeVisible();
  });
});

test.describe("with an incoming request", () => {
  test.beforeEach(async ({ phone, ada, ben }) => {
    await ben.sendRequest("POST", "/friends/requests", { username: ada.username });
    await openFriends(phone, ada);
  });

  test("Accept adds the friend", async ({ phone }) => {
    await getButton(phone, "Accept Ben").click();

    await expect(getButton(phone, /^Ben, Level 0/)).toBeVisible();
  });

  test("Decline removes the request", async ({ phone }) => {
    await getButton(phone, "Decline Ben").click();

    await expect(getButton(phone, "Add your first friend")).toBeVisible();
  });

  test("accepting offline shows the failure and keeps the request", async ({ phone }) => {
    await expect(getButton(phone, "Accept Ben")).toBeVisible();
    await phone.setSwitch("Airplane mode", true);

    await getButton(phone, "Accept Ben").click();

    await expect(phone.app.getByRole("alert")).toContainText("Can’t reach Unlatch");
    await expect(getButton(phone, "Accept Ben")).toBeEnabled();
  });
});

test.describe("adding a friend", () => {
  test("by username", async ({ phone, ada, ben }) => {
    await openAddFriend(phone, ada, "Username");

    await phone.app.getByLabel("Search by username").fill("@BEN");
    await getButton(phone, "Add Ben").click();

    await expect(phone.app.getByText("Sent", { exact: true })).toBeVisible();
    expect((await ben.sendRequest("GET", "/friends")).incoming).toHaveLength(1);
  });

  test("by invite code", async ({ phone, ada, ben }) => {
    await openAddFriend(phone, ada, "Invite code");

    await phone.app.getByLabel("A friend’s invite code").fill(ben.inviteCode.toLowerCase());
    await getButton(phone, "Send request").click();

    await expect(phone.app.getByText("Request sent to Ben")).toBeVisible();
  });

  test("by contacts", async ({ backend, phone, ada }) => {
    for (const person of DEMO_STRANGERS) await ensureDemoPerson(backend.context, person);
    await openAddFriend(phone, ada, "Contacts");

    await getButton(phone, "Match contacts").click();
    await getButton(phone, "Add Leo (climbing)").click();
    await getButton(phone, "Back").click();

    await expect(getButton(phone, "Cancel request to Leo Martin")).toBeVisible();
  });

  test("a sent request can be cancelled", async ({ phone, ada, ben }) => {
    await ada.sendRequest("POST", "/friends/requests", { username: ben.username });
    await openFriends(phone, ada);

    await getButton(phone, "Cancel request to Ben").click();

    await expect(getButton(phone, "Add your first friend")).toBeVisible();
  });

  test("a texted code verifies the user's own number", async ({ phone, ada }) => {
    await openAddFriend(phone, ada, "Contacts");
    await getButton(phone, /Let friends find you/).click();

    await phone.app.getByLabel("Your mobile number").fill("(415) 555-0199");
    await getButton(phone, "Send code").click();
    await phone.app
      .getByLabel("6-digit code", { exact: true })
      .fill(await phone.readCode("+14155550199"));
    await getButton(phone, "Verify").click();

    await expect(phone.app.getByText("Your number is verified")).toBeVisible();
  });
});
