import type { SessionUpload, UploadResult } from "../contract/sessions";
import { clampSession, endSessionIfExpired } from "./duration";
import { MAX_CLOCK_SKEW_MS } from "./limits";
import { areSessionsEqual, mergeSessions } from "./merge";
import type { SessionRecord } from "./sessionRecord";
import { fromSessionUpload } from "./wireFormat";

/** The only refusal that a later upload of the same session can overcome. */
export const FUTURE_SESSION_REASON = "in_future";

type RefusalReason =
  | typeof FUTURE_SESSION_REASON
  | "id_in_use"
  | "unknown_timezone"
  | "start_out_of_range"
  | "end_before_start"
  | "end_status_mismatch";

type BatchContext = {
  nowMs: number;
  /** At least the user's live sessions and the stored versions of the uploaded ones. */
  storedSessions: ReadonlyMap<string, SessionRecord>;
  isOwnedByOtherUser(sessionId: string): boolean;
  /** Returns null for an unknown `timezone`. */
  findDay(timeMs: number, timezone: string): string | null;
};

function findTimeError(session: SessionRecord, nowMs: number): RefusalReason | null {
  const { startMs, endMs, status } = session;
  if (startMs < 0) return "start_out_of_range";
  if (endMs !== null && endMs < startMs) return "end_before_start";
  if (status === "live" && endMs !== null) return "end_status_mismatch";
  if (status === "ended" && endMs === null) return "end_status_mismatch";
  const latestTimeMs = clampSession(session).endMs ?? startMs;
  return latestTimeMs > nowMs + MAX_CLOCK_SKEW_MS ? FUTURE_SESSION_REASON : null;
}

function mergeUpload(
  upload: SessionUpload,
  stored: SessionRecord | undefined,
  context: BatchContext,
): { session: SessionRecord } | { reason: RefusalReason } {
  if (!stored && context.isOwnedByOtherUser(upload.id)) return { reason: "id_in_use" };
  const startMs = stored?.startMs ?? Date.parse(upload.startAt);
  const day = context.findDay(startMs, upload.timezone);
  if (day === null) return { reason: "unknown_timezone" };

  const received = { ...fromSessionUpload(upload, day), startMs };
  const reason = findTimeError(received, context.nowMs);
  if (reason !== null) return { reason };
  const session = clampSession(received);
  return { session: stored ? mergeSessions(stored, session) : session };
}

/**
 * Accepts or refuses each of `uploads`, then ends the sessions that have been live for 8 hours.
 * `changedSessions` are those that differ from their stored version.
 */
export function mergeUploadBatch(
  uploads: SessionUpload[],
  context: BatchContext,
): { results: UploadResult[]; changedSessions: SessionRecord[] } {
  const sessions = new Map(context.storedSessions);
  const results: UploadResult[] = [];
  for (const upload of uploads) {
    const outcome = mergeUpload(upload, sessions.get(upload.id), context);
    if ("reason" in outcome) {
      results.push({ id: upload.id, accepted: false, reason: outcome.reason });
    } else {
      sessions.set(upload.id, outcome.session);
      results.push({ id: upload.id, accepted: true });
    }
  }
  const changedSessions = [...sessions.values()]
    .map((session) => endSessionIfExpired(session, context.nowMs))
    .filter((session) => !areSessionsEqual(session, context.storedSessions.get(session.id)));
  return { results, changedSessions };
}
