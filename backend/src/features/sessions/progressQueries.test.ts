import { MAX_SESSION_MS } from "@unlatch/core/sessions/limits";
import type { SessionRecord } from "@unlatch/core/sessions/sessionRecord";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import {
  createDailySessions,
  createLiveSession,
  createSession,
  discardSession,
  endSession,
} from "../../../../test/support/sessionFixtures";
import { readHistoryPage, uploadSessions } from "../../../../test/support/sessionRequests";
import {
  startTestServer,
  WEDNESDAY_NOON_MS,
  type TestServer,
  type TestUser,
} from "../../../../test/support/testServer";
import { getUserProgress, listSessionDays } from "./progressQueries";

let server: TestServer;
let user: TestUser;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.timeMs = WEDNESDAY_NOON_MS;
  user = await server.addUser();
});

function readProgress(timezone = "UTC") {
  return getUserProgress(server.context, { id: user.id, timezone });
}

test("a new user has level 0 and the starter characters", async () => {
  expect(await readProgress()).toMatchObject({
    level: 0,
    isTraining: false,
    levelCharacterIds: ["kettle", "sprout", "dash"],
  });
});

test("the streak lapses at midnight in the profile's time zone, without an upload", async () => {
  await uploadSessions(user, [createSession("2027-01-05T07:00:00Z", 45)]);
  server.clock.timeMs = Date.parse("2027-01-07T00:00:00+05:30");
  expect((await readProgress("UTC")).currentStreak).toBe(1);
  expect((await readProgress("Asia/Kolkata")).currentStreak).toBe(0);
});

test("session days leave out uncounted sessions and earlier days", async () => {
  await uploadSessions(user, [
    ...createDailySessions("2027-01-01", 3),
    createSession("2027-01-05T07:00:00Z", 10),
  ]);
  expect(await listSessionDays(server.context.db, user.id, "2027-01-02")).toEqual([
    "2027-01-03",
    "2027-01-02",
  ]);
});

describe("after every session is deleted", () => {
  beforeEach(async () => {
    const sessions = createDailySessions("2027-01-02", 5);
    await uploadSessions(user, sessions);
    await uploadSessions(user, sessions.map(discardSession));
  });

  test("XP, streaks and records are gone", async () => {
    expect(await readProgress()).toMatchObject({
      totalXp: 0,
      currentStreak: 0,
      bestStreak: 0,
      records: [],
    });
  });

  test("achievements and characters stay", async () => {
    const { achievements, levelCharacterIds } = await readProgress();
    expect(achievements).toMatchObject([{ code: "first_session", isPro: false }]);
    expect(levelCharacterIds).toContain("ember");
  });
});

describe("the live session of a silent phone", () => {
  let live: SessionRecord;

  beforeEach(async () => {
    live = createLiveSession("2027-01-06T11:00:00Z");
    await uploadSessions(user, [live]);
  });

  test("is still live just before 8 hours", async () => {
    server.clock.timeMs = live.startMs + MAX_SESSION_MS - 1;
    expect(await readProgress()).toMatchObject({ isTraining: true, totalXp: 0 });
  });

  test("ends and counts at 8 hours", async () => {
    server.clock.timeMs = live.startMs + MAX_SESSION_MS;
    const response = await user.sendRequest("GET", "/me");
    expect(response.json()).toMatchObject({ isTraining: false, totalXp: 145 });
  });

  test("counts on a friend's board at 8 hours", async () => {
    const friend = await server.addUser();
    await friend.sendRequest("POST", "/friends/requests", { username: user.username });
    await user.sendRequest("POST", "/friends/requests", { username: friend.username });
    server.clock.timeMs = live.startMs + MAX_SESSION_MS;
    const response = await friend.sendRequest("GET", "/board/week");
    expect(response.json().entries[0]).toMatchObject({ userId: user.id, xp: 145 });
  });

  test("ends at its start plus 8 hours, however late that is noticed", async () => {
    server.clock.timeMs = Date.parse("2027-01-20T00:00:00Z");
    const { sessions } = await readHistoryPage(user);
    expect(sessions).toMatchObject([{ status: "ended", endAt: "2027-01-06T19:00:00.000Z" }]);
  });

  test("takes the phone's earlier end when it arrives", async () => {
    server.clock.timeMs = live.startMs + MAX_SESSION_MS;
    await readProgress();
    await uploadSessions(user, [endSession(live, 45)]);
    expect((await readProgress()).totalXp).toBe(70);
  });

  test("ends without ending a second phone's later session", async () => {
    await uploadSessions(user, [createLiveSession("2027-01-06T12:00:00Z")]);
    server.clock.timeMs = live.startMs + MAX_SESSION_MS;
    expect(await readProgress()).toMatchObject({ isTraining: true, totalXp: 145 });
  });
});
