import { z } from "zod";

const streakSchema = z.object({ lastDay: z.string(), dayCount: z.number() });

const dayTotalSchema = z.object({
  day: z.string(),
  countedMin: z.number(),
  isGoalMet: z.boolean(),
});

const weeklyScoreSchema = z.object({
  weekStart: z.string(),
  xp: z.number(),
  /** Days with a counted session. */
  dayCount: z.number(),
  /** The end of the session that brought the week to `xp`. */
  reachedAtMs: z.number(),
});

const recordSchema = z
  .object({ value: z.number(), sessionId: z.string(), setAtMs: z.number() })
  .nullable();

/**
 * The accumulator of the progress fold. The phone and the backend both store it, so a change to
 * its shape needs a migration on each. Its size does not grow with the history: the `recent` lists
 * keep only what a later session can still change.
 */
export const progressStateSchema = z.object({
  totalXp: z.number(),
  totalMin: z.number(),
  sessionCount: z.number(),
  goalDayCount: z.number(),
  /** Weeks with at least three training days. */
  activeWeekCount: z.number(),
  lastCounted: z.object({ id: z.string(), startMs: z.number(), endMs: z.number() }).nullable(),
  /** In day order. */
  recentStreaks: z.array(streakSchema),
  recentDays: z.array(dayTotalSchema),
  recentWeeks: z.array(weeklyScoreSchema),
  records: z.object({
    longestSession: recordSchema,
    mostWeeklyXp: recordSchema,
    longestStreak: recordSchema,
  }),
});

export type Streak = z.infer<typeof streakSchema>;
export type DayTotal = z.infer<typeof dayTotalSchema>;
export type WeeklyScore = z.infer<typeof weeklyScoreSchema>;
export type ProgressState = z.infer<typeof progressStateSchema>;

export const INITIAL_PROGRESS: ProgressState = {
  totalXp: 0,
  totalMin: 0,
  sessionCount: 0,
  goalDayCount: 0,
  activeWeekCount: 0,
  lastCounted: null,
  recentStreaks: [],
  recentDays: [],
  recentWeeks: [],
  records: { longestSession: null, mostWeeklyXp: null, longestStreak: null },
};

export function getDayTotal(progress: ProgressState, day: string): DayTotal {
  const dayTotal = progress.recentDays.find((candidate) => candidate.day === day);
  return dayTotal ?? { day, countedMin: 0, isGoalMet: false };
}

export function getWeeklyScore(progress: ProgressState, weekStart: string): WeeklyScore {
  const score = progress.recentWeeks.find((candidate) => candidate.weekStart === weekStart);
  return score ?? { weekStart, xp: 0, dayCount: 0, reachedAtMs: 0 };
}
