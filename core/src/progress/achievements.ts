import { minutesInHour } from "date-fns/constants";
import { getLevel } from "./level";
import type { ProgressState } from "./progressState";

export type AchievementMetrics = {
  countedSessionCount: number;
  bestStreak: number;
  level: number;
  totalHours: number;
  goalDayCount: number;
  /** Weeks with at least three training days. */
  activeWeekCount: number;
};

type AchievementDefinition = {
  code: string;
  metric: keyof AchievementMetrics;
  /** The value of `metric` that earns the achievement. */
  target: number;
  /** Earned by everyone, but shown only to users with Pro. */
  isPro: boolean;
};

export const ACHIEVEMENTS = [
  { code: "first_session", metric: "countedSessionCount", target: 1, isPro: false },
  { code: "sessions_10", metric: "countedSessionCount", target: 10, isPro: false },
  { code: "sessions_50", metric: "countedSessionCount", target: 50, isPro: false },
  { code: "sessions_100", metric: "countedSessionCount", target: 100, isPro: false },
  { code: "streak_7", metric: "bestStreak", target: 7, isPro: false },
  { code: "streak_30", metric: "bestStreak", target: 30, isPro: false },
  { code: "streak_100", metric: "bestStreak", target: 100, isPro: false },
  { code: "level_5", metric: "level", target: 5, isPro: false },
  { code: "level_10", metric: "level", target: 10, isPro: false },
  { code: "level_25", metric: "level", target: 25, isPro: false },
  { code: "hours_10", metric: "totalHours", target: 10, isPro: true },
  { code: "hours_50", metric: "totalHours", target: 50, isPro: true },
  { code: "hours_250", metric: "totalHours", target: 250, isPro: true },
  { code: "goal_days_10", metric: "goalDayCount", target: 10, isPro: true },
  { code: "goal_days_50", metric: "goalDayCount", target: 50, isPro: true },
  { code: "goal_days_200", metric: "goalDayCount", target: 200, isPro: true },
  { code: "active_weeks_4", metric: "activeWeekCount", target: 4, isPro: true },
  { code: "active_weeks_12", metric: "activeWeekCount", target: 12, isPro: true },
  { code: "active_weeks_52", metric: "activeWeekCount", target: 52, isPro: true },
] as const satisfies readonly AchievementDefinition[];

export type Achievement = (typeof ACHIEVEMENTS)[number];

export function getAchievementMetrics(progress: ProgressState): AchievementMetrics {
  return {
    countedSessionCount: progress.sessionCount,
    bestStreak: progress.records.longestStreak?.value ?? 0,
    level: getLevel(progress.totalXp),
    totalHours: Math.floor(progress.totalMin / minutesInHour),
    goalDayCount: progress.goalDayCount,
    activeWeekCount: progress.activeWeekCount,
  };
}
