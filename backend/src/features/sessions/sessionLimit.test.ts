import { eq } from "drizzle-orm";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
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
  type TestServer,
  type TestUser,
} from "../../../../test/support/testServer";
import { MAX_SESSIONS_PER_USER } from "./sessionLimit";
import { userProgress } from "./tables";

const MORNING = "2027-01-06T07:00:00Z";
const LATE_MORNING = "2027-01-06T10:00:00Z";

let server: TestServer;
let user: TestUser;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  user = await server.addUser();
  await uploadSessions(user, createDailySessions("2026-12-01", 1));
});

async function setRemainingCapacity(sessionCount: number) {
  await server.context.db
    .update(userProgress)
    .set({ sessionCount: MAX_SESSIONS_PER_USER - sessionCount })
    .where(eq(userProgress.userId, user.id));
}

test("a batch is stored up to the limit", async () => {
  await setRemainingCapacity(1);

  const results = await uploadSessions(user, createDailySessions("2027-01-01", 2));

  expect(results).toMatchObject([{ accepted: true }, { accepted: false, reason: "session_limit" }]);
  expect((await readHistoryPage(user)).sessions).toHaveLength(2);
});

test("a stored session can still change at the limit", async () => {
  await setRemainingCapacity(1);
  const liveSession = createLiveSession(MORNING);
  await uploadSessions(user, [liveSession]);

  const results = await uploadSessions(user, [
    createSession(LATE_MORNING, 45),
    endSession(liveSession, 45),
  ]);

  expect(results).toMatchObject([{ accepted: false }, { id: liveSession.id, accepted: true }]);
});

test("a changed session counts once", async () => {
  await setRemainingCapacity(2);
  const liveSession = createLiveSession(MORNING);
  await uploadSessions(user, [liveSession]);
  await uploadSessions(user, [endSession(liveSession, 45)]);

  const results = await uploadSessions(user, [createSession(LATE_MORNING, 45)]);

  expect(results).toMatchObject([{ accepted: true }]);
});

test("a discarded session still counts", async () => {
  await setRemainingCapacity(1);
  await uploadSessions(user, [discardSession(createSession(MORNING, 45))]);

  const results = await uploadSessions(user, [createSession(LATE_MORNING, 45)]);

  expect(results).toMatchObject([{ reason: "session_limit" }]);
});
