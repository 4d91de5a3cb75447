import { millisecondsInDay } from "date-fns/constants";
import { rewindPresence } from "../presence/presenceState";
import { endLiveSession } from "./liveSession";
import type { TrackingState } from "./trackingState";

/** Covers network time corrections, and inputs that were stamped before they were queued. */
const CLOCK_TOLERANCE_MS = 60_000;

/**
 * Ends a pause, which would otherwise last longer by the time that the clock lost. A live session
 * that would now start in the future ends at the last time seen on the old clock.
 */
export function handleClockRollback(state: TrackingState, nowMs: number): TrackingState {
  const { liveSession, presence, updatedAtMs } = state;
  if (nowMs >= updatedAtMs - CLOCK_TOLERANCE_MS) return state;
  const isSessionInFuture = liveSession !== null && liveSession.startMs > nowMs;
  return {
    ...(isSessionInFuture ? endLiveSession(state, updatedAtMs) : state),
    presence: rewindPresence(presence, nowMs),
    pausedUntilMs: null,
    draftSession: null,
    clockRollbackAtMs: nowMs,
  };
}

/**
 * Drops the daily allowances' charges that are dated after `today`, 24 hours after a rollback. A
 * wrong date then blocks them for one day, and turning the clock back still gains no extra use.
 */
export function clearFutureCharges(
  state: TrackingState,
  nowMs: number,
  today: string,
): TrackingState {
  const { clockRollbackAtMs } = state;
  if (clockRollbackAtMs === null || nowMs - clockRollbackAtMs < millisecondsInDay) return state;
  const clearFutureDay = (day: string | null) => (day !== null && day > today ? null : day);
  return {
    ...state,
    clockRollbackAtMs: null,
    lastPauseDay: clearFutureDay(state.lastPauseDay),
    lastManualStartDay: clearFutureDay(state.lastManualStartDay),
  };
}
