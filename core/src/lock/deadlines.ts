import { canGeofenceFire } from "../presence/locationAccess";
import { advancePresence, getPresenceDeadlineMs } from "../presence/presenceState";
import { MAX_SESSION_MS } from "../sessions/limits";
import { clearPresence, endLiveSession, setPresence } from "./liveSession";
import type { TrackingState } from "./trackingState";

/** How long a proof of being away lasts when no geofence can report the return. */
const AWAY_PROOF_LIFETIME_MS = 2 * 60 * 60_000;

function getAwayExpiryMs({ presence, locationAccess }: TrackingState): number {
  if (presence.side !== "away" || canGeofenceFire(locationAccess)) return Infinity;
  return presence.provenAtMs + AWAY_PROOF_LIFETIME_MS;
}

function getSessionLimitMs({ liveSession, presence }: TrackingState): number {
  // A pending return can date the end before the limit, so the limit waits for its outcome.
  if (liveSession === null || presence.pending !== null) return Infinity;
  return liveSession.startMs + MAX_SESSION_MS;
}

/** Returns the next time at which `state` changes without an input, or Infinity. */
export function getNextDeadlineMs(state: TrackingState): number {
  return Math.min(
    state.pausedUntilMs ?? Infinity,
    getSessionLimitMs(state),
    getAwayExpiryMs(state),
    getPresenceDeadlineMs(state.presence),
  );
}

function applyDeadline(state: TrackingState, deadlineMs: number): TrackingState {
  if (deadlineMs === state.pausedUntilMs) return { ...state, pausedUntilMs: null };
  if (deadlineMs === getSessionLimitMs(state)) return endLiveSession(state, deadlineMs);
  if (deadlineMs === getAwayExpiryMs(state)) {
    return { ...clearPresence(state, deadlineMs), hasAwayExpired: true };
  }
  return setPresence(state, advancePresence(state.presence, deadlineMs), deadlineMs);
}

/**
 * Applies each deadline up to `nowMs` at its own time, so that the result is the same whether or
 * not the app ran in between.
 */
export function advanceTracking(state: TrackingState, nowMs: number): TrackingState {
  const deadlineMs = getNextDeadlineMs(state);
  return deadlineMs > nowMs ? state : advanceTracking(applyDeadline(state, deadlineMs), nowMs);
}
