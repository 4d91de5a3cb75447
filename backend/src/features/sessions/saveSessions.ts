import type { SessionUpload, UploadResult } from "@unlatch/core/contract/sessions";
import { canAppendSession, foldSessions } from "@unlatch/core/progress/fold";
import { INITIAL_PROGRESS } from "@unlatch/core/progress/progressState";
import { getLatestStreak } from "@unlatch/core/progress/streak";
import { MAX_SESSION_MS } from "@unlatch/core/sessions/limits";
import type { SessionRecord } from "@unlatch/core/sessions/sessionRecord";
import { mergeUploadBatch } from "@unlatch/core/sessions/uploadBatch";
import { eq } from "drizzle-orm";
import type { ServerContext } from "../../common/context";
import { getDayInTimezone, isValidTimezone } from "../../common/timezones";
import type { QueryRunner } from "../../data/database";
import { lockUsers } from "../users/userLock";
import {
  insertUnlocks,
  replaceWeeklyScores,
  upsertSessions,
  upsertWeeklyScores,
} from "./progressWrites";
import { findExcessIds, insertLimitRefusals } from "./sessionLimit";
import {
  readAffectedSessions,
  readAllSessions,
  toSessionRow,
  type StoredSession,
} from "./sessionRows";
import { userProgress } from "./tables";

export type SessionContext = Pick<ServerContext, "db" | "clock">;

function getAutoEndAt(sessions: Iterable<SessionRecord>): Date | null {
  let oldestStartMs = Infinity;
  for (const { status, startMs } of sessions) {
    if (status === "live") oldestStartMs = Math.min(oldestStartMs, startMs);
  }
  return oldestStartMs === Infinity ? null : new Date(oldestStartMs + MAX_SESSION_MS);
}

/** `affectedSessions` holds the stored versions of `changedSessions` and every live session. */
async function applyChanges(
  transaction: QueryRunner,
  userId: string,
  changedSessions: SessionRecord[],
  affectedSessions: Map<string, StoredSession>,
  previous: typeof userProgress.$inferSelect | undefined,
): Promise<void> {
  const checkpoint = previous?.checkpoint ?? INITIAL_PROGRESS;
  const revision = previous?.revision ?? 0;

  const needsReplay = !changedSessions.every((session) => canAppendSession(checkpoint, session));
  const stored = needsReplay ? await readAllSessions(transaction, userId) : affectedSessions;
  const changed = new Map(changedSessions.map((session) => [session.id, session]));
  const current = new Map([...stored, ...changed]);
  const fold = needsReplay
    ? foldSessions(current.values())
    : foldSessions(changedSessions, checkpoint);

  const rows = fold.sessions
    .filter(({ id, xp }) => changed.has(id) || xp !== stored.get(id)?.xp)
    .map((session, index) => toSessionRow(session, userId, revision + index + 1));
  await upsertSessions(transaction, rows);
  if (needsReplay) await replaceWeeklyScores(transaction, userId, fold.weeklyScores);
  else await upsertWeeklyScores(transaction, userId, fold.weeklyScores);
  await insertUnlocks(transaction, userId, fold);

  const newSessions = changedSessions.filter(({ id }) => !affectedSessions.has(id));
  const progress = {
    checkpoint: fold.progress,
    totalXp: fold.progress.totalXp,
    latestStreak: getLatestStreak(fold.progress),
    autoEndAt: getAutoEndAt(current.values()),
    revision: revision + rows.length,
    sessionCount: (previous?.sessionCount ?? 0) + newSessions.length,
  };
  await transaction
    .insert(userProgress)
    .values({ userId, ...progress })
    .onConflictDoUpdate({ target: userProgress.userId, set: progress });
}

/**
 * Stores `uploads`, ends the user's expired live sessions and updates their progress, atomically.
 * Resolves to null if the user no longer exists.
 */
export function saveSessions(
  { db, clock }: SessionContext,
  userId: string,
  uploads: SessionUpload[],
): Promise<UploadResult[] | null> {
  return db.transaction(async (transaction) => {
    // The lock makes a user's revisions commit in ascending order, so a cursor never skips one.
    const lockedIds = await lockUsers(transaction, [userId]);
    if (lockedIds.length === 0) return null;

    const sessionIds = uploads.map((upload) => upload.id);
    const { ownSessions, foreignIds } = await readAffectedSessions(transaction, userId, sessionIds);
    const [progress] = await transaction
      .select()
      .from(userProgress)
      .where(eq(userProgress.userId, userId));
    const excessIds = findExcessIds(sessionIds, ownSessions, progress?.sessionCount ?? 0);
    const storableUploads = uploads.filter(({ id }) => !excessIds.has(id));
    const { results, changedSessions } = mergeUploadBatch(storableUploads, {
      nowMs: clock.getTimeMs(),
      storedSessions: ownSessions,
      isOwnedByOtherUser: (sessionId) => foreignIds.has(sessionId),
      findDay: (timeMs, timezone) =>
        isValidTimezone(timezone) ? getDayInTimezone(timeMs, timezone) : null,
    });
    if (changedSessions.length > 0) {
      await applyChanges(transaction, userId, changedSessions, ownSessions, progress);
    }
    return insertLimitRefusals(results, sessionIds, excessIds);
  });
}
