import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { startTestServer, WEDNESDAY_NOON_MS, type TestServer } from "../../support/testServer";
import { addFriends, getFriendList, makeFriends, uploadSession } from "./socialFixtures";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(() => {
  server.clock.timeMs = WEDNESDAY_NOON_MS;
});

describe("GET /friends", () => {
  test("lists friends who are training first, then the others by name", async () => {
    const { ada } = await addFriends(server);
    const zoe = await server.addUser({ displayName: "Zoe" });
    await makeFriends(zoe, ada);
    await makeFriends(ada, await server.addUser({ displayName: "abe" }));
    await uploadSession(zoe, "2027-01-06T11:30:00Z", null);
    expect((await getFriendList(ada)).friends).toMatchObject([
      { displayName: "Zoe", isTraining: true },
      { displayName: "abe", isTraining: false },
      { displayName: "Ben", isTraining: false },
    ]);
  });

  test("stops marking a friend as training after 8 hours", async () => {
    const { ada, ben } = await addFriends(server);
    await uploadSession(ben, "2027-01-06T11:00:00Z", null);
    server.clock.timeMs = Date.parse("2027-01-06T19:00:00Z");
    expect((await getFriendList(ada)).friends).toMatchObject([{ isTraining: false }]);
  });
});

describe("GET /friends/:userId", () => {
  test("returns progress and session days, and no clock time", async () => {
    const { ada, ben } = await addFriends(server);
    for (const day of ["2026-11-01", "2026-11-02", "2026-11-03", "2027-01-03", "2027-01-05"]) {
      await uploadSession(ben, `${day}T10:00:00Z`, 45);
    }
    await uploadSession(ben, "2027-01-06T10:00:00Z", 10);
    expect((await ada.sendRequest("GET", `/friends/${ben.id}`)).json()).toEqual({
      id: ben.id,
      username: ben.username,
      displayName: "Ben",
      characterId: "kettle",
      level: 2,
      isTraining: false,
      currentStreak: 1,
      bestStreak: 3,
      weekStart: "2027-01-04",
      weeklyXp: 70,
      recentDays: ["2027-01-05", "2027-01-03"],
      nudgeCooldownMs: 0,
    });
  });
});
