import type { TrackingState } from "./trackingState";

const FREE_PAUSE_OPTIONS_MIN = [5, 15, 30];
const PRO_PAUSE_OPTIONS_MIN = [5, 15, 30, 60, 120];

/** Requires a later day, not a different one, so that setting the clock back renews nothing. */
function isAllowanceRenewed(lastUsedDay: string | null, today: string): boolean {
  return lastUsedDay === null || today > lastUsedDay;
}

export function getPauseOptionsMin(state: TrackingState, today: string, isPro: boolean): number[] {
  if (isPro) return PRO_PAUSE_OPTIONS_MIN;
  return isAllowanceRenewed(state.lastPauseDay, today) ? FREE_PAUSE_OPTIONS_MIN : [];
}

export function chargePause(state: TrackingState, today: string): TrackingState {
  return isAllowanceRenewed(state.lastPauseDay, today) ? { ...state, lastPauseDay: today } : state;
}

export function canStartManualSession(state: TrackingState, today: string): boolean {
  return (
    state.presence.side === "away" &&
    !state.presence.isFromOldZone &&
    state.liveSession === null &&
    isAllowanceRenewed(state.lastManualStartDay, today)
  );
}
