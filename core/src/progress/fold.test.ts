import { millisecondsInHour } from "date-fns/constants";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  createDailySessions,
  createSession,
  discardSession,
} from "../../../test/support/sessionFixtures";
import type { SessionRecord } from "../sessions/sessionRecord";
import { getAchievementMetrics } from "./achievements";
import { addDays, getUtcDay, getWeekStart } from "./calendar";
import { foldSessions } from "./fold";
import type { ScoredSession } from "./scoredSession";

function getWeeklyXp(sessions: SessionRecord[]) {
  const scores = [...foldSessions(sessions).weeklyScores.values()];
  return Object.fromEntries(scores.map(({ weekStart, xp }) => [weekStart, xp]));
}

describe("totals", () => {
  test("five 45-minute days earn 400", () => {
    expect(foldSessions(createDailySessions("2027-01-04", 5)).progress.totalXp).toBe(400);
  });

  test("deleting the third of five days leaves 290", () => {
    const sessions = createDailySessions("2027-01-04", 5);
    sessions[2] = discardSession(sessions[2]!);
    expect(foldSessions(sessions).progress.totalXp).toBe(290);
  });

  test("the checkpoint does not grow with the history", () => {
    const getCheckpointSize = (dayCount: number) =>
      JSON.stringify(foldSessions(createDailySessions("2017-01-02", dayCount)).progress).length;
    expect(getCheckpointSize(3650)).toBeLessThan(getCheckpointSize(3) * 1.1);
  });
});

describe("weeks", () => {
  test("a session that starts on Sunday night belongs wholly to the old week", () => {
    expect(getWeeklyXp([createSession("2027-01-10T23:59:00Z", 45)])).toEqual({ "2027-01-04": 70 });
  });

  test("a flight west from Monday into Sunday adds to the old week", () => {
    const starts = [
      "2027-01-06T07:00:00+13:00",
      "2027-01-11T07:00:00+13:00",
      "2027-01-10T20:00:00-10:00",
    ];
    const sessions = starts.map((startAt) => createSession(startAt, 45));
    expect(getWeeklyXp(sessions)).toEqual({ "2027-01-04": 140, "2027-01-11": 70 });
  });
});

describe("unlocks", () => {
  test("an achievement is dated by the end of the session that earned it", () => {
    const sessions = createDailySessions("2027-01-04", 8);
    expect(foldSessions(sessions).achievements).toEqual([
      { code: "first_session", earnedAtMs: sessions[0]!.endMs },
      { code: "streak_7", earnedAtMs: sessions[6]!.endMs },
    ]);
  });

  test("a second 7-day streak does not earn the achievement again", () => {
    const sessions = [
      ...createDailySessions("2027-01-04", 7),
      ...createDailySessions("2027-02-01", 7),
    ];
    const { achievements } = foldSessions(sessions);
    expect(achievements.filter(({ code }) => code === "streak_7")).toHaveLength(1);
  });

  test("reaching level 2 unlocks its character", () => {
    const sessions = createDailySessions("2027-01-04", 4);
    expect(foldSessions(sessions).characters).toEqual([
      { characterId: "ember", acquiredAtMs: sessions[3]!.endMs },
    ]);
  });

  test("the Pro tracks count hours, goal days and weeks with three training days", () => {
    const sessions = [
      ...createDailySessions("2027-01-04", 3, 150),
      ...createDailySessions("2027-01-11", 2, 20),
    ];
    const metrics = getAchievementMetrics(foldSessions(sessions).progress);
    expect(metrics).toMatchObject({ totalHours: 8, goalDayCount: 3, activeWeekCount: 1 });
  });
});

describe("against a reference that keeps the whole history", () => {
  const sessionArbitrary = fc
    .record({
      startHour: fc.nat(10 * 24),
      utcOffsetHours: fc.integer({ min: -12, max: 14 }),
      durationMin: fc.nat(200),
      goalMin: fc.constantFrom(30, 180),
    })
    .map(({ startHour, utcOffsetHours, durationMin, goalMin }) => {
      const startMs = Date.parse("2027-01-01") + startHour * millisecondsInHour;
      const day = getUtcDay(startMs + utcOffsetHours * millisecondsInHour);
      return createSession(new Date(startMs).toISOString(), durationMin, { day, goalMin });
    });

  function computeReferenceWeeklyXp(countedSessions: ScoredSession[]) {
    const minutesByDay = new Map<string, number>();
    const goalDays = new Set<string>();
    const weeklyXp: Record<string, number> = {};
    for (const { day, durationMin, goalMin } of countedSessions) {
      minutesByDay.set(day, (minutesByDay.get(day) ?? 0) + durationMin);
      const earnsGoalBonus = !goalDays.has(day) && minutesByDay.get(day)! >= goalMin;
      if (earnsGoalBonus) goalDays.add(day);
      let streak = 0;
      while (minutesByDay.has(addDays(day, -streak))) streak += 1;
      const xp = Math.min(durationMin, 120) + (earnsGoalBonus ? 20 : 0) + Math.min(5 * streak, 50);
      weeklyXp[getWeekStart(day)] = (weeklyXp[getWeekStart(day)] ?? 0) + xp;
    }
    return weeklyXp;
  }

  test("the bounded checkpoint gives the same weekly XP for any travel", () => {
    const property = fc.property(fc.array(sessionArbitrary, { minLength: 15 }), (sessions) => {
      const countedSessions = foldSessions(sessions).sessions.filter(({ counted }) => counted);
      expect(getWeeklyXp(sessions)).toEqual(computeReferenceWeeklyXp(countedSessions));
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
