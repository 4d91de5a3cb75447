import { describe, expect, test } from "vitest";
import {
  createDailySessions,
  createLiveSession,
  createSession,
} from "../../../test/support/sessionFixtures";
import type { SessionRecord } from "../sessions/sessionRecord";
import { foldSessions } from "./fold";

const MORNING = "2027-01-04T07:00:00Z";
const NOON = "2027-01-04T12:00:00Z";
const EVENING = "2027-01-04T18:00:00Z";

function scoreLastSession(...sessions: SessionRecord[]) {
  return foldSessions(sessions).sessions.at(-1)!;
}

function listBonuses(bonus: "goalBonusXp" | "streakBonusXp", sessions: SessionRecord[]) {
  return foldSessions(sessions).sessions.map((session) => session.xpBreakdown[bonus]);
}

describe("counting", () => {
  test("19:59 is not counted", () => {
    const session = scoreLastSession(createSession(MORNING, 19 + 59 / 60));
    expect(session).toMatchObject({
      durationMin: 19,
      counted: false,
      notCountedReason: "tooShort",
      xp: 0,
    });
  });

  test("20:00 is counted", () => {
    expect(scoreLastSession(createSession(MORNING, 20))).toMatchObject({ counted: true, xp: 25 });
  });

  test("a live session earns nothing", () => {
    expect(scoreLastSession(createLiveSession(MORNING))).toMatchObject({ counted: false, xp: 0 });
  });

  test("a session that starts during a counted one is not counted", () => {
    const session = scoreLastSession(createSession(MORNING, 301), createSession(NOON, 45));
    expect(session).toMatchObject({ counted: false, notCountedReason: "overlap" });
  });

  test("a session that starts as a counted one ends is counted", () => {
    expect(scoreLastSession(createSession(MORNING, 300), createSession(NOON, 45)).counted).toBe(
      true,
    );
  });

  test("a session that starts during an uncounted one is counted", () => {
    const overlapping = createSession("2027-01-04T07:05:00Z", 45);
    expect(scoreLastSession(createSession(MORNING, 10), overlapping).counted).toBe(true);
  });
});

describe("XP", () => {
  test("a first session of 45 minutes earns 70", () => {
    expect(scoreLastSession(createSession(MORNING, 45)).xp).toBe(70);
  });

  test("bonuses come on top of the 120 cap", () => {
    expect(scoreLastSession(createSession(MORNING, 200))).toMatchObject({
      xp: 145,
      xpBreakdown: { minuteXp: 120, goalBonusXp: 20, streakBonusXp: 5 },
    });
  });

  test("the streak bonus grows by 5 a day up to 50", () => {
    const bonuses = listBonuses("streakBonusXp", createDailySessions("2027-01-04", 11));
    expect(bonuses).toEqual([5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 50]);
  });

  test("each session of a day earns that day's streak bonus", () => {
    const sessions = [createSession(MORNING, 20), createSession(NOON, 20)];
    expect(listBonuses("streakBonusXp", sessions)).toEqual([5, 5]);
  });
});

describe("daily goal", () => {
  test("only the session that reaches the goal earns the bonus", () => {
    const sessions = [MORNING, NOON, EVENING].map((startAt) => createSession(startAt, 20));
    expect(listBonuses("goalBonusXp", sessions)).toEqual([0, 20, 0]);
  });

  test("uncounted minutes do not fill the goal", () => {
    const sessions = [createSession(MORNING, 19), createSession(NOON, 20)];
    expect(listBonuses("goalBonusXp", sessions)).toEqual([0, 0]);
  });

  test("each session is measured against its own goal", () => {
    const sessions = [
      createSession(MORNING, 45, { goalMin: 90 }),
      createSession(NOON, 20, { goalMin: 60 }),
    ];
    expect(listBonuses("goalBonusXp", sessions)).toEqual([0, 20]);
  });

  test("raising the goal gives no second bonus", () => {
    const sessions = [createSession(MORNING, 45), createSession(NOON, 45, { goalMin: 60 })];
    expect(listBonuses("goalBonusXp", sessions)).toEqual([20, 0]);
  });
});

describe("records", () => {
  test("a first counted session sets all three", () => {
    const { recordKinds } = scoreLastSession(createSession(MORNING, 45));
    expect(recordKinds).toEqual(["longestSession", "mostWeeklyXp", "longestStreak"]);
  });

  test("equalling a record sets none", () => {
    const nextWeekSession = createSession("2027-01-11T07:00:00Z", 45);
    expect(scoreLastSession(createSession(MORNING, 45), nextWeekSession).recordKinds).toEqual([]);
  });
});
