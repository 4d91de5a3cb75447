import { countDaysBetween } from "./calendar";
import type { ProgressState, Streak } from "./progressState";

/** Returns the consecutive training days that end on `day`, or 0 if `day` is in no streak. */
export function getStreakOnDay(streaks: Streak[], day: string): number {
  const streak = streaks.find(({ lastDay }) => lastDay >= day);
  return streak ? Math.max(0, streak.dayCount - countDaysBetween(day, streak.lastDay)) : 0;
}

/** After a flight west, `day` can precede the last training day and join two streaks. */
export function addTrainingDay(streaks: Streak[], day: string): Streak[] {
  if (getStreakOnDay(streaks, day) > 0) return streaks;
  const previous = streaks.find(({ lastDay }) => countDaysBetween(lastDay, day) === 1);
  const next = streaks.find(({ lastDay, dayCount }) => countDaysBetween(day, lastDay) === dayCount);
  const joined = {
    lastDay: next?.lastDay ?? day,
    dayCount: (previous?.dayCount ?? 0) + 1 + (next?.dayCount ?? 0),
  };
  return [...streaks.filter((streak) => streak !== previous && streak !== next), joined].sort(
    (left, right) => countDaysBetween(right.lastDay, left.lastDay),
  );
}

export function getLatestStreak(progress: ProgressState): Streak | null {
  return progress.recentStreaks.at(-1) ?? null;
}

/** A streak lapses at the midnight that ends its first day without a counted session. */
export function getCurrentStreak(latestStreak: Streak | null, today: string): number {
  if (latestStreak === null) return 0;
  return countDaysBetween(latestStreak.lastDay, today) <= 1 ? latestStreak.dayCount : 0;
}
