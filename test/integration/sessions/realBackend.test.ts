import { accessTokens } from "@unlatch/backend/features/auth/tables";
import { weeklyScores } from "@unlatch/backend/features/sessions/tables";
import { eq } from "drizzle-orm";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { createDailySessions, createSession } from "../../support/sessionFixtures";
import { readHistoryPage, uploadSessions } from "../../support/sessionRequests";
import {
  startTestServer,
  WEDNESDAY_NOON_MS,
  type TestServer,
  type TestUser,
} from "../../support/testServer";
import { startSessionsPhone, type SessionsPhone } from "./sessionsPhone";

const MORNING = "2027-01-06T07:00:00Z";

let server: TestServer;
let user: TestUser;
let phone: SessionsPhone;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.timeMs = WEDNESDAY_NOON_MS;
  user = await server.addUser();
  phone = await startSessionsPhone(server, user);
});

test("three weeks offline, then a 401, then sign-in: every session arrives in its own week", async () => {
  const { db } = server.context;
  const { auth } = phone.getRuntime();
  const credentials = { email: "traveller@example.com", password: "correct horse" };
  await auth.requestEmailCode(credentials.email);
  const [code] = /\d{6}/.exec(server.sentMail.at(-1)!.subject)!;
  await auth.registerAccount({ ...credentials, code });
  const { userId } = phone.getAccount();

  await phone.setAirplaneMode(true);
  for (const session of createDailySessions("2027-01-11", 21)) {
    server.clock.timeMs = session.endMs!;
    await phone.recordSessions(session);
  }
  await db.delete(accessTokens).where(eq(accessTokens.userId, userId));
  await phone.setAirplaneMode(false);
  expect(auth.store.getState().status).toBe("tokenExpired");
  await auth.signInWithPassword(credentials);
  await phone.waitUntilIdle();

  const weeks = await db
    .select()
    .from(weeklyScores)
    .where(eq(weeklyScores.userId, userId))
    .orderBy(weeklyScores.weekStart);
  expect(weeks).toMatchObject([
    { weekStart: "2027-01-11", xp: 595 },
    { weekStart: "2027-01-18", xp: 790 },
    { weekStart: "2027-01-25", xp: 805 },
  ]);
});

test("the backend saved a batch but its answer was lost: no duplicate", async () => {
  const session = createSession(MORNING, 45);
  phone.network.loseNextResponse(/POST \/sessions/);
  await phone.recordSessions(session);
  await phone.advanceTime(4000);
  expect(phone.listUploadBatches()).toEqual([[session.id], [session.id]]);
  expect((await readHistoryPage(user)).sessions).toMatchObject([{ id: session.id, xp: 70 }]);
});

test("a malformed session is refused alone", async () => {
  await phone.setAirplaneMode(true);
  await phone.recordSessions(
    createSession("2027-01-05T07:00:00Z", 45),
    createSession(MORNING, 45, { goalMin: 0 }),
  );
  await phone.setAirplaneMode(false);
  expect(await phone.readMonth("2027-01")).toMatchObject([
    { syncStatus: "synced" },
    { syncStatus: "refused" },
  ]);
});

test("the phone takes the backend's day for a synced session", async () => {
  await phone.recordSessions(createSession("2027-01-01T00:10:00Z", 45, { day: "2026-12-31" }));
  await phone.getService().sync("foreground");
  expect(await phone.readMonth("2026-12")).toEqual([]);
  expect(await phone.readMonth("2027-01")).toMatchObject([{ day: "2027-01-01" }]);
});

test("a reinstall gets back a history of several pages", async () => {
  await uploadSessions(user, createDailySessions("2025-08-01", 524));
  phone.reinstallApp();
  await phone.signIn(user);
  const { totalXp, records } = (await user.sendRequest("GET", "/me")).json();
  expect(phone.getSessionsState().progress).toMatchObject({ totalXp, records, currentStreak: 524 });
});

test("another account on the phone neither sees nor uploads unsent sessions", async () => {
  const otherUser = await server.addUser();
  await phone.setAirplaneMode(true);
  await phone.recordSessions(createSession(MORNING, 45));
  await phone.signIn(otherUser);
  await phone.setAirplaneMode(false);
  expect(phone.getSessionsState().latestSession).toBeNull();
  expect((await readHistoryPage(otherUser)).sessions).toEqual([]);
});

describe("a second phone", () => {
  test("gets a deletion made after its first download", async () => {
    const streak = createDailySessions("2027-01-02", 5);
    await phone.recordSessions(...streak);
    const secondPhone = await startSessionsPhone(server, user);
    await phone.deleteSession(streak[2]!);
    await secondPhone.getService().sync("foreground");
    expect(secondPhone.getSessionsState().progress.totalXp).toBe(290);
  });

  test("does not restore its own offline deletion from a download", async () => {
    const session = createSession(MORNING, 45);
    await phone.recordSessions(session);
    const secondPhone = await startSessionsPhone(server, user);
    await secondPhone.setAirplaneMode(true);
    await secondPhone.deleteSession(session);
    await phone.recordSessions(createSession("2027-01-05T07:00:00Z", 45));
    await secondPhone.setAirplaneMode(false);
    expect(await secondPhone.readMonth("2027-01")).toMatchObject([{ day: "2027-01-05" }]);
  });

  test("that records the same trip earns no XP for it", async () => {
    const secondPhone = await startSessionsPhone(server, user);
    await secondPhone.recordSessions(createSession("2027-01-06T07:01:00Z", 45));
    await phone.recordSessions(createSession(MORNING, 45));
    await secondPhone.getService().sync("foreground");
    expect(await secondPhone.readMonth("2027-01")).toMatchObject([
      { xp: 70 },
      { xp: 0, notCountedReason: "overlap" },
    ]);
  });
});
