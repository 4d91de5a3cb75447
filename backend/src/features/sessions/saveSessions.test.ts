import { foldSessions } from "@unlatch/core/progress/fold";
import type { SessionRecord } from "@unlatch/core/sessions/sessionRecord";
import { millisecondsInHour } from "date-fns/constants";
import { eq } from "drizzle-orm";
import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";
import {
  createDailySessions,
  createLiveSession,
  discardSession,
  endSession,
} from "../../../../test/support/sessionFixtures";
import { readHistoryPage, uploadSessions } from "../../../../test/support/sessionRequests";
import {
  startTestServer,
  type TestServer,
  type TestUser,
} from "../../../../test/support/testServer";
import { getDayInTimezone } from "../../common/timezones";
import { readProgressRow } from "./progressQueries";
import { sessions, weeklyScores } from "./tables";

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Generates the versions of one session, oldest first. */
const versionsArbitrary = fc
  .record({
    startHour: fc.nat(96),
    durationMin: fc.constantFrom(10, 25, 45, 400),
    timezone: fc.constantFrom("Pacific/Auckland", "Asia/Kathmandu", "Pacific/Honolulu"),
    isDiscarded: fc.constantFrom(false, false, true),
  })
  .map(({ startHour, durationMin, timezone, isDiscarded }) => {
    const startMs = Date.parse("2027-01-01") + startHour * millisecondsInHour;
    const day = getDayInTimezone(startMs, timezone);
    const live = createLiveSession(new Date(startMs).toISOString(), { day, timezone });
    const ended = endSession(live, durationMin);
    return isDiscarded ? [live, ended, discardSession(ended)] : [live, ended];
  });

const scenarioArbitrary = fc
  .array(versionsArbitrary, { minLength: 3, maxLength: 7 })
  .chain((histories) =>
    fc.record({
      finalSessions: fc.constant(histories.map((versions) => versions.at(-1)!)),
      uploads: fc.shuffledSubarray(histories.flat(), { minLength: histories.flat().length }),
      batchSize: fc.integer({ min: 1, max: 4 }),
    }),
  );

async function expectFullReplayOf(finalSessions: SessionRecord[], user: TestUser) {
  const expected = foldSessions(finalSessions);
  const progress = await readProgressRow(server.context, user.id);
  expect(progress?.checkpoint).toEqual(expected.progress);

  const indexXp = (scored: { id: string; xp: number }[]) =>
    new Map(scored.map(({ id, xp }) => [id, xp]));
  expect(indexXp((await readHistoryPage(user)).sessions)).toEqual(indexXp(expected.sessions));

  const weeks = await server.context.db
    .select()
    .from(weeklyScores)
    .where(eq(weeklyScores.userId, user.id));
  expect(weeks).toHaveLength(expected.weeklyScores.size);
  for (const { weekStart, xp, reachedAt } of weeks) {
    expect(expected.weeklyScores.get(weekStart)).toMatchObject({
      xp,
      reachedAtMs: reachedAt.getTime(),
    });
  }
}

test("any upload order gives the totals of a full replay", async () => {
  const property = fc.asyncProperty(
    scenarioArbitrary,
    async ({ finalSessions, uploads, batchSize }) => {
      // Shrinking repeats session ids, which an earlier run's user would still own.
      await server.context.db.delete(sessions);
      const user = await server.addUser();
      for (let offset = 0; offset < uploads.length; offset += batchSize) {
        await uploadSessions(user, uploads.slice(offset, offset + batchSize));
      }
      await expectFullReplayOf(finalSessions, user);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test("concurrent duplicate uploads give the totals of a full replay", async () => {
  const user = await server.addUser();
  const streak = createDailySessions("2027-01-01", 5);
  await Promise.all([...streak, ...streak].map((session) => uploadSessions(user, [session])));
  await expectFullReplayOf(streak, user);
});
