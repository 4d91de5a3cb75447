import type { SessionRecord } from "./sessionRecord";

type SessionKey = Pick<SessionRecord, "id" | "startMs">;

/** Orders sessions by start, then by id, so that every device scores them in the same order. */
export function compareSessions(left: SessionKey, right: SessionKey): number {
  if (left.startMs !== right.startMs) return left.startMs - right.startMs;
  if (left.id === right.id) return 0;
  return left.id < right.id ? -1 : 1;
}
