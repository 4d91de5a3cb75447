import type { UploadResult } from "@unlatch/core/contract/sessions";

/** Bounds the time and memory of a replay. Eight sessions a day for ten years stay below it. */
export const MAX_SESSIONS_PER_USER = 30_000;

/** Returns the new ids among `sessionIds` that would take `sessionCount` past the limit. */
export function findExcessIds(
  sessionIds: string[],
  storedSessions: ReadonlyMap<string, unknown>,
  sessionCount: number,
): Set<string> {
  const newIds = [...new Set(sessionIds)].filter((id) => !storedSessions.has(id));
  return new Set(newIds.slice(Math.max(0, MAX_SESSIONS_PER_USER - sessionCount)));
}

/** Returns one result for each of `sessionIds`, in order. `results` lacks those of `excessIds`. */
export function insertLimitRefusals(
  results: UploadResult[],
  sessionIds: string[],
  excessIds: Set<string>,
): UploadResult[] {
  const allResults = [...results];
  for (const [index, id] of sessionIds.entries()) {
    if (excessIds.has(id)) {
      allResults.splice(index, 0, { id, accepted: false, reason: "session_limit" });
    }
  }
  return allResults;
}
