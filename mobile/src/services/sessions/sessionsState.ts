import { getAchievementMetrics } from "@unlatch/core/progress/achievements";
import { getMonth, getWeekStart } from "@unlatch/core/progress/calendar";
import { foldSessions } from "@unlatch/core/progress/fold";
import {
  getDayTotal,
  getWeeklyScore,
  INITIAL_PROGRESS,
  type ProgressState,
} from "@unlatch/core/progress/progressState";
import { listRecords } from "@unlatch/core/progress/records";
import { toUncountedSession, type ScoredSession } from "@unlatch/core/progress/scoredSession";
import { getCurrentStreak, getLatestStreak } from "@unlatch/core/progress/streak";
import type { Archive } from "./archive";
import type { Outbox } from "./outbox";
import type { ProgressView, SessionsState, SessionView } from "./types";
import { listVisibleSessions } from "./visibleSessions";

export function toProgressView(progress: ProgressState, today: string): ProgressView {
  return {
    ...getAchievementMetrics(progress),
    totalXp: progress.totalXp,
    currentStreak: getCurrentStreak(getLatestStreak(progress), today),
    weeklyXp: getWeeklyScore(progress, getWeekStart(today)).xp,
    todayMin: getDayTotal(progress, today).countedMin,
    records: listRecords(progress),
  };
}

export function createEmptyState(today: string): SessionsState {
  return {
    today,
    progress: toProgressView(INITIAL_PROGRESS, today),
    latestSession: null,
    sessionsByMonth: {},
    pendingCount: 0,
    refusedCount: 0,
  };
}

/** Folds the unarchived sessions onto the archive's checkpoint. They must not need a replay. */
export async function buildSessionsState(
  { archive, outbox }: { archive: Archive; outbox: Outbox },
  months: Iterable<string>,
  { nowMs, today }: { nowMs: number; today: string },
): Promise<SessionsState> {
  const { progress, latestSession } = archive.getCheckpoint();
  const fold = foldSessions(outbox.listUnarchivedSessions(), progress);
  const refused = outbox
    .listSessions("refused")
    .map((session) => toUncountedSession(session, null));
  const outboxSessions = [...fold.sessions, ...refused];

  function toViews(versions: ScoredSession[]): SessionView[] {
    return listVisibleSessions(versions).map((session) => ({
      ...session,
      syncStatus: outbox.findEntry(session.id)?.syncStatus ?? "synced",
    }));
  }

  const sessionsByMonth: SessionsState["sessionsByMonth"] = {};
  for (const month of months) {
    const updates = outboxSessions.filter(({ day }) => getMonth(day) === month);
    sessionsByMonth[month] = toViews([...(await archive.readMonth(month)), ...updates]);
  }
  const recentSessions = latestSession ? [latestSession, ...fold.sessions] : fold.sessions;

  const state = {
    today,
    progress: toProgressView(fold.progress, today),
    latestSession: toViews([...recentSessions, ...refused]).at(-1) ?? null,
    sessionsByMonth,
    pendingCount: outbox.listSessions("pending").length,
    refusedCount: listVisibleSessions(refused).length,
  };
  const isFutureSession = ({ startMs, day }: ScoredSession) => startMs > nowMs && day > today;
  if (!listVisibleSessions(recentSessions).some(isFutureSession)) return state;

  // The clock was set back. The checkpoint has pruned today's totals, so fold the history again.
  const history = listVisibleSessions([...(await archive.readAllSessions()), ...fold.sessions]);
  const pastSessions = history.filter((session) => !isFutureSession(session));
  const pastProgress = foldSessions(pastSessions).progress;
  const { currentStreak, weeklyXp, todayMin } = toProgressView(pastProgress, today);
  return {
    ...state,
    progress: { ...state.progress, currentStreak, weeklyXp, todayMin },
    latestSession: toViews([...pastSessions, ...refused]).at(-1) ?? null,
  };
}
