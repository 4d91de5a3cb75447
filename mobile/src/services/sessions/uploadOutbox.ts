import { ApiError } from "@/api/apiError";
import { postSessions } from "@/api/sessions";
import type { AccountContext } from "@/services/types";
import {
  MAX_UPLOAD_BATCH_SIZE,
  type SessionUpload,
  type UploadResult,
} from "@unlatch/core/contract/sessions";
import type { SessionRecord } from "@unlatch/core/sessions/sessionRecord";
import { FUTURE_SESSION_REASON } from "@unlatch/core/sessions/uploadBatch";
import { toSessionUpload } from "@unlatch/core/sessions/wireFormat";
import { millisecondsInDay } from "date-fns/constants";
import type { UploadOutcome } from "./outbox";
import type { SessionRepository } from "./sessionRepository";

/**
 * A deletion is sent without its end. It is then refused as future only for its start, in which
 * case the backend never stored the session and the deletion needs no retry.
 */
function toUpload(session: SessionRecord): SessionUpload {
  return toSessionUpload(session.status === "discarded" ? { ...session, endMs: null } : session);
}

/**
 * A session that is over a day ahead of the phone's own clock was recorded under a wrong date that
 * has since been corrected. Waiting for that date could keep it pending for years.
 */
function shouldRetryUpload(session: SessionRecord, result: UploadResult, nowMs: number): boolean {
  const isMisdated = session.startMs > nowMs + millisecondsInDay;
  return result.reason === FUTURE_SESSION_REASON && session.status !== "discarded" && !isMisdated;
}

/** A session without an outcome stays pending. */
function toOutcomes(
  batch: SessionRecord[],
  results: UploadResult[],
  nowMs: number,
): UploadOutcome[] {
  return batch.flatMap((session, index) => {
    const result = results[index];
    if (!result || shouldRetryUpload(session, result, nowMs)) return [];
    return { session, syncStatus: result.accepted ? "synced" : "refused" };
  });
}

/** One malformed session fails the whole request. The error's `field` has its index. */
function findMalformedSession(batch: SessionRecord[], error: unknown): SessionRecord | undefined {
  if (!(error instanceof ApiError) || error.status !== 400) return undefined;
  const match = /^sessions\.(\d+)/.exec(error.field ?? "");
  return match ? batch[Number(match[1])] : undefined;
}

async function uploadBatch(
  context: AccountContext,
  batch: SessionRecord[],
): Promise<UploadOutcome[]> {
  try {
    const results = await postSessions(context.api, batch.map(toUpload));
    return toOutcomes(batch, results, context.ports.clock.getTimeMs());
  } catch (error) {
    const malformed = findMalformedSession(batch, error);
    if (!malformed) throw error;
    const remaining = batch.filter((session) => session !== malformed);
    const outcomes = remaining.length > 0 ? await uploadBatch(context, remaining) : [];
    return [{ session: malformed, syncStatus: "refused" }, ...outcomes];
  }
}

/**
 * Sends each pending version of a session once, in start order, including those saved meanwhile.
 * Resolves to the number that the backend accepted.
 */
export async function uploadOutbox(
  context: AccountContext,
  repository: SessionRepository,
): Promise<number> {
  const sentVersions = new Set<SessionRecord>();
  let acceptedCount = 0;
  while (true) {
    const batch = repository
      .listPendingSessions()
      .filter((session) => !sentVersions.has(session))
      .slice(0, MAX_UPLOAD_BATCH_SIZE);
    if (batch.length === 0) return acceptedCount;
    for (const session of batch) sentVersions.add(session);

    const outcomes = await uploadBatch(context, batch);
    if (outcomes.length > 0) await repository.saveUploadOutcomes(outcomes);
    acceptedCount += outcomes.filter(({ syncStatus }) => syncStatus === "synced").length;
  }
}
