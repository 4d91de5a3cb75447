import { UNKNOWN_PRESENCE, type Presence } from "../presence/presenceState";
import { MAX_SESSION_MS } from "../sessions/limits";
import type { SessionRecord } from "../sessions/sessionRecord";
import type { TrackingState } from "./trackingState";

function queueSession(state: TrackingState, session: SessionRecord): TrackingState {
  const otherSessions = state.unrecordedSessions.filter(({ id }) => id !== session.id);
  return { ...state, unrecordedSessions: [...otherSessions, session] };
}

export function startLiveSession(state: TrackingState, session: SessionRecord): TrackingState {
  return queueSession({ ...state, liveSession: session }, session);
}

/** Does nothing without a live session. Clamps the duration between zero and `MAX_SESSION_MS`. */
export function endLiveSession(state: TrackingState, endMs: number): TrackingState {
  const { liveSession } = state;
  if (liveSession === null) return state;
  const durationMs = Math.min(Math.max(endMs - liveSession.startMs, 0), MAX_SESSION_MS);
  return queueSession(
    { ...state, liveSession: null },
    { ...liveSession, status: "ended", endMs: liveSession.startMs + durationMs },
  );
}

/** Replaces the presence. A change of side starts the draft session or ends the live one. */
export function setPresence(
  state: TrackingState,
  presence: Presence,
  nowMs: number,
): TrackingState {
  const { draftSession, presence: previous } = state;
  const updated = { ...state, presence, draftSession: presence.pending ? draftSession : null };
  if (presence.side === previous.side) return updated;

  const crossed = { ...updated, hasAwayExpired: false };
  if (presence.side === "home") return endLiveSession(crossed, previous.pending?.sinceMs ?? nowMs);
  return draftSession ? startLiveSession(crossed, draftSession) : crossed;
}

/** Makes the side unknown and ends the live session, for when nothing can observe the return. */
export function clearPresence(state: TrackingState, nowMs: number): TrackingState {
  return {
    ...endLiveSession(state, nowMs),
    presence: UNKNOWN_PRESENCE,
    hasAwayExpired: false,
    draftSession: null,
  };
}
