import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { createTestPhone } from "../../support/testPhone";
import {
  startTestServer,
  WEDNESDAY_NOON_MS,
  type TestServer,
  type TestUser,
} from "../../support/testServer";
import { addFriends, getBoard, makeFriends, uploadSession } from "./socialFixtures";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(() => {
  server.clock.timeMs = WEDNESDAY_NOON_MS;
});

async function listRankedIds(viewer: TestUser) {
  return (await getBoard(viewer)).entries.map((entry) => entry.userId);
}

describe("GET /board/week", () => {
  test("ranks the viewer and their friends by this week's XP", async () => {
    const { ada, ben } = await addFriends(server);
    await uploadSession(ada, "2027-01-02T10:00:00Z", 120);
    await uploadSession(ben, "2027-01-05T10:00:00Z", 45);
    expect(await getBoard(ada)).toMatchObject({
      weekStart: "2027-01-04",
      entries: [
        { userId: ben.id, displayName: "Ben", xp: 70, rank: 1 },
        { userId: ada.id, displayName: "Ada", xp: 0, rank: 2 },
      ],
    });
  });

  test("gives a tie to the earlier session end, not the earlier upload", async () => {
    const { ada, ben } = await addFriends(server);
    await uploadSession(ada, "2027-01-05T10:00:00Z", 45);
    await uploadSession(ben, "2027-01-05T09:00:00Z", 45);
    expect(await listRankedIds(ada)).toEqual([ben.id, ada.id]);
  });

  test("orders an exact tie by username", async () => {
    const zoe = await server.addUser({ username: "zoe" });
    const abe = await server.addUser({ username: "abe" });
    await makeFriends(zoe, abe);
    expect(await listRankedIds(zoe)).toEqual([abe.id, zoe.id]);
  });

  test.each([
    ["Pacific/Kiritimati", "2027-01-10T10:00:00Z"],
    ["Europe/Oslo", "2027-01-10T23:00:00Z"],
    ["Etc/GMT+12", "2027-01-11T12:00:00Z"],
  ])("resets for a viewer in %s at %s", async (timezone, resetAt) => {
    const viewer = await server.addUser({ timezone });
    server.clock.timeMs = Date.parse(resetAt) - 1;
    expect((await getBoard(viewer)).weekStart).toBe("2027-01-04");
    server.clock.timeMs += 1;
    expect((await getBoard(viewer)).weekStart).toBe("2027-01-11");
  });

  test("counts a friend's session that reached 8 hours without an upload", async () => {
    const { ada, ben } = await addFriends(server);
    await uploadSession(ben, "2027-01-06T11:00:00Z", null);
    server.clock.timeMs = Date.parse("2027-01-06T19:00:00Z");
    expect((await getBoard(ada)).entries[0]).toMatchObject({ userId: ben.id, xp: 145 });
  });
});

describe("the board on the phone", () => {
  async function signInWithFriend() {
    const { ada, ben } = await addFriends(server);
    const phone = createTestPhone(server);
    await phone.signIn(ada);
    return { ada, ben, phone, getState: () => phone.getAccount().board.store.getState() };
  }

  test("keeps its entries and update time after an offline restart", async () => {
    const { phone, getState } = await signInWithFriend();
    await phone.setAirplaneMode(true);
    phone.killApp();
    await phone.advanceTime(60_000);
    await phone.openApp();
    expect(getState()).toMatchObject({
      board: { entries: { length: 2 }, updatedAtMs: WEDNESDAY_NOON_MS },
      hasRefreshFailed: true,
    });
  });

  test("refreshes on reconnecting", async () => {
    const { ben, phone, getState } = await signInWithFriend();
    await phone.setAirplaneMode(true);
    await uploadSession(ben, "2027-01-05T10:00:00Z", 45);
    await phone.setAirplaneMode(false);
    expect(getState().board?.entries[0]).toMatchObject({ userId: ben.id, xp: 70 });
  });

  test("sends one request for simultaneous refreshes", async () => {
    const { phone } = await signInWithFriend();
    const { refreshBoard } = phone.getAccount().board;
    phone.network.requests.length = 0;
    await Promise.all([refreshBoard(), refreshBoard(), refreshBoard()]);
    expect(phone.network.requests).toHaveLength(1);
  });

  test("replaces an unreadable stored board", async () => {
    const { ada, phone, getState } = await signInWithFriend();
    phone.killApp();
    phone.storage.items.set(`account/${ada.id}/board`, "{");
    await phone.openApp();
    expect(getState().board?.entries).toHaveLength(2);
  });

  test("is not downloaded in a background wake", async () => {
    const { phone } = await signInWithFriend();
    phone.killApp();
    phone.network.requests.length = 0;
    await phone.deliverWake({ kind: "periodic" });
    expect(phone.network.requests.map(({ path }) => path)).not.toContain("/board/week");
  });
});
