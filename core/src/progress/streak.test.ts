import { describe, expect, test } from "vitest";
import { createDailySessions, createSession } from "../../../test/support/sessionFixtures";
import type { SessionRecord } from "../sessions/sessionRecord";
import { foldSessions } from "./fold";
import { getCurrentStreak, getLatestStreak } from "./streak";

function getStreak(sessions: SessionRecord[], today: string) {
  return getCurrentStreak(getLatestStreak(foldSessions(sessions).progress), today);
}

function createSessions(...starts: string[]) {
  return starts.map((startAt) => createSession(startAt, 45));
}

test("today without a session does not break the streak", () => {
  expect(getStreak(createDailySessions("2027-01-04", 3), "2027-01-07")).toBe(3);
});

test("the streak lapses after a whole day without a session", () => {
  expect(getStreak(createDailySessions("2027-01-04", 3), "2027-01-08")).toBe(0);
});

test("a session across midnight counts only for the day of its start", () => {
  const sessions = createSessions("2027-01-04T23:50:00Z", "2027-01-06T07:00:00Z");
  expect(getStreak(sessions, "2027-01-06")).toBe(1);
});

describe("daylight saving", () => {
  test("skipping the 23-hour day breaks the streak, though under 24 hours pass", () => {
    const sessions = createSessions("2027-03-27T23:50:00+01:00", "2027-03-29T00:10:00+02:00");
    expect(getStreak(sessions, "2027-03-29")).toBe(1);
  });

  test("the end of the 25-hour day extends the streak, though over 48 hours pass", () => {
    const sessions = createSessions("2027-10-30T00:10:00+02:00", "2027-10-31T23:50:00+01:00");
    expect(getStreak(sessions, "2027-10-31")).toBe(2);
  });
});

describe("a flight west", () => {
  test("a counted day that lies ahead of today still counts", () => {
    const sessions = createSessions("2027-01-04T07:00:00+13:00", "2027-01-05T07:00:00+13:00");
    expect(getStreak(sessions, "2027-01-04")).toBe(2);
  });

  test("training on the skipped day joins the streaks around it", () => {
    const sessions = createSessions(
      "2027-01-04T07:00:00+13:00",
      "2027-01-06T07:00:00+13:00",
      "2027-01-05T20:00:00-10:00",
    );
    expect(getStreak(sessions, "2027-01-05")).toBe(3);
  });

  test("a repeated day gives no second goal bonus", () => {
    const sessions = createSessions(
      "2027-01-04T07:00:00+13:00",
      "2027-01-05T07:00:00+13:00",
      "2027-01-04T20:00:00-10:00",
    );
    const { xpBreakdown } = foldSessions(sessions).sessions[2]!;
    expect(xpBreakdown).toEqual({ minuteXp: 45, goalBonusXp: 0, streakBonusXp: 5 });
  });
});
