import { millisecondsInMinute } from "date-fns/constants";
import { MAX_SESSION_MS } from "./limits";
import type { SessionRecord } from "./sessionRecord";

/** Returns the elapsed minutes, rounded down. Zero while `session` is live. */
export function getDurationMin(session: Pick<SessionRecord, "startMs" | "endMs">): number {
  if (session.endMs === null) return 0;
  return Math.floor((session.endMs - session.startMs) / millisecondsInMinute);
}

/** Limits the duration of `session` to between 0 and 8 hours, and its focus time to the duration. */
export function clampSession(session: SessionRecord): SessionRecord {
  const { startMs, focusMin } = session;
  if (session.endMs === null) return { ...session, focusMin: null };
  const endMs = Math.min(Math.max(session.endMs, startMs), startMs + MAX_SESSION_MS);
  const durationMin = getDurationMin({ startMs, endMs });
  return {
    ...session,
    endMs,
    focusMin: focusMin === null ? null : Math.min(focusMin, durationMin),
  };
}

/** Ends `session` at its start plus 8 hours if it is still live then. */
export function endSessionIfExpired(session: SessionRecord, nowMs: number): SessionRecord {
  const endMs = session.startMs + MAX_SESSION_MS;
  if (session.status !== "live" || nowMs < endMs) return session;
  return { ...session, status: "ended", endMs };
}
