import type { AccountService, ReadonlyStore } from "@/services/types";
import type { PersonalRecord } from "@unlatch/core/contract/users";
import type { AchievementMetrics } from "@unlatch/core/progress/achievements";
import type { ScoredSession } from "@unlatch/core/progress/scoredSession";
import type { SessionRecord } from "@unlatch/core/sessions/sessionRecord";

/** A refused session is not counted, and has no `notCountedReason`. */
export type SessionView = ScoredSession & { syncStatus: "synced" | "pending" | "refused" };

/** Index it by an achievement's `metric` for the progress towards that achievement. */
export type ProgressView = AchievementMetrics & {
  totalXp: number;
  currentStreak: number;
  weeklyXp: number;
  /** Counted minutes of today's ended sessions. */
  todayMin: number;
  records: PersonalRecord[];
};

export type SessionsState = {
  /** The local calendar date. Changes at midnight while the app is open. */
  today: string;
  /** Includes sessions that are not uploaded yet. */
  progress: ProgressView;
  /** The session with the latest start that is not discarded. */
  latestSession: SessionView | null;
  /** Loaded months by `YYYY-MM`, in start order, without discarded sessions. */
  sessionsByMonth: Record<string, SessionView[]>;
  pendingCount: number;
  refusedCount: number;
};

/** The session history on the device, and its outbox. */
export type SessionsService = AccountService & {
  store: ReadonlyStore<SessionsState>;
  /** Idempotent. Resolves once `session` is stored, without waiting for the upload. */
  recordSession(session: SessionRecord): Promise<void>;
  /** Adds `month` to `sessionsByMonth` and keeps it current. */
  loadMonth(month: string): Promise<void>;
  previewDeletion(session: SessionRecord): Promise<{ lostXp: number; streakAfter: number }>;
  deleteSession(session: SessionRecord): Promise<void>;
};
