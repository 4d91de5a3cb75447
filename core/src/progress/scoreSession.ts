import { millisecondsInHour } from "date-fns/constants";
import { getDurationMin } from "../sessions/duration";
import { MIN_COUNTED_MIN } from "../sessions/limits";
import type { SessionRecord } from "../sessions/sessionRecord";
import { countDaysBetween, getUtcDay, getWeekStart } from "./calendar";
import { getDayTotal, getWeeklyScore, type ProgressState, type WeeklyScore } from "./progressState";
import { updateRecords } from "./records";
import { toUncountedSession, type ScoredSession } from "./scoredSession";
import { addTrainingDay, getStreakOnDay } from "./streak";

const MAX_MINUTE_XP = 120;
const GOAL_BONUS_XP = 20;
const STREAK_BONUS_XP_PER_DAY = 5;
const MAX_STREAK_BONUS_XP = 50;
const ACTIVE_WEEK_DAY_COUNT = 3;
const WESTERNMOST_UTC_OFFSET_MS = -12 * millisecondsInHour;

/** `weeklyScore` is the new score of the session's week, and is absent if it is not counted. */
type FoldStep = { progress: ProgressState; session: ScoredSession; weeklyScore?: WeeklyScore };

/** Drops what no session that starts at or after `startMs` can change, in any time zone. */
function pruneProgress(progress: ProgressState, startMs: number): ProgressState {
  const earliestDay = getUtcDay(startMs + WESTERNMOST_UTC_OFFSET_MS);
  const getAgeInDays = (day: string) => countDaysBetween(day, earliestDay);
  return {
    ...progress,
    recentStreaks: progress.recentStreaks.filter(({ lastDay }) => getAgeInDays(lastDay) <= 1),
    recentDays: progress.recentDays.filter(({ day }) => day >= earliestDay),
    recentWeeks: progress.recentWeeks.filter(({ weekStart }) => getAgeInDays(weekStart) < 7),
  };
}

function countSession(progress: ProgressState, session: SessionRecord, endMs: number): FoldStep {
  const { id, startMs, day } = session;
  const durationMin = getDurationMin(session);
  const recentStreaks = addTrainingDay(progress.recentStreaks, day);

  const previousDayTotal = getDayTotal(progress, day);
  const countedMin = previousDayTotal.countedMin + durationMin;
  const earnsGoalBonus = !previousDayTotal.isGoalMet && countedMin >= session.goalMin;
  const dayTotal = { day, countedMin, isGoalMet: previousDayTotal.isGoalMet || earnsGoalBonus };

  const streakXp = STREAK_BONUS_XP_PER_DAY * getStreakOnDay(recentStreaks, day);
  const xpBreakdown = {
    minuteXp: Math.min(durationMin, MAX_MINUTE_XP),
    goalBonusXp: earnsGoalBonus ? GOAL_BONUS_XP : 0,
    streakBonusXp: Math.min(streakXp, MAX_STREAK_BONUS_XP),
  };
  const xp = xpBreakdown.minuteXp + xpBreakdown.goalBonusXp + xpBreakdown.streakBonusXp;

  const isNewDay = previousDayTotal.countedMin === 0;
  const previousScore = getWeeklyScore(progress, getWeekStart(day));
  const weeklyScore = {
    weekStart: previousScore.weekStart,
    xp: previousScore.xp + xp,
    dayCount: previousScore.dayCount + (isNewDay ? 1 : 0),
    reachedAtMs: endMs,
  };
  const completesActiveWeek = isNewDay && weeklyScore.dayCount === ACTIVE_WEEK_DAY_COUNT;

  const { records, recordKinds } = updateRecords(
    progress.records,
    {
      longestSession: durationMin,
      mostWeeklyXp: weeklyScore.xp,
      longestStreak: Math.max(...recentStreaks.map((streak) => streak.dayCount)),
    },
    { sessionId: id, setAtMs: endMs },
  );

  const score = {
    durationMin,
    counted: true,
    notCountedReason: null,
    xp,
    xpBreakdown,
    recordKinds,
  };
  return {
    session: { ...session, ...score },
    weeklyScore,
    progress: {
      totalXp: progress.totalXp + xp,
      totalMin: progress.totalMin + durationMin,
      sessionCount: progress.sessionCount + 1,
      goalDayCount: progress.goalDayCount + (earnsGoalBonus ? 1 : 0),
      activeWeekCount: progress.activeWeekCount + (completesActiveWeek ? 1 : 0),
      lastCounted: { id, startMs, endMs },
      recentStreaks,
      recentDays: [...progress.recentDays.filter((other) => other !== previousDayTotal), dayTotal],
      recentWeeks: [...progress.recentWeeks.filter((week) => week !== previousScore), weeklyScore],
      records,
    },
  };
}

/** One step of the fold. `session` must sort after every session counted in `progress`. */
export function scoreSession(progress: ProgressState, session: SessionRecord): FoldStep {
  if (session.status !== "ended" || session.endMs === null) {
    return { progress, session: toUncountedSession(session, null) };
  }
  if (getDurationMin(session) < MIN_COUNTED_MIN) {
    return { progress, session: toUncountedSession(session, "tooShort") };
  }
  if (progress.lastCounted !== null && session.startMs < progress.lastCounted.endMs) {
    return { progress, session: toUncountedSession(session, "overlap") };
  }
  return countSession(pruneProgress(progress, session.startMs), session, session.endMs);
}
