import { clampRadiusM, type HomeZone } from "../presence/homeZone";
import { canGeofenceFire, canReadLocation } from "../presence/locationAccess";
import { applyGeofenceEvent, applyReading } from "../presence/presenceReducer";
import { resetForNewZone } from "../presence/presenceState";
import type { GeofenceEvent, LocationAccess, LocationReading } from "../presence/types";
import type { SessionRecord } from "../sessions/sessionRecord";
import { canStartManualSession, chargePause } from "./allowances";
import { clearFutureCharges, handleClockRollback } from "./clockRollback";
import { advanceTracking } from "./deadlines";
import { clearPresence, endLiveSession, setPresence, startLiveSession } from "./liveSession";
import { getEffectiveZone, type TrackingState } from "./trackingState";

type LocationInput =
  { kind: "geofence"; event: GeofenceEvent } | { kind: "reading"; reading: LocationReading };

export type TrackingInput =
  | LocationInput
  | { kind: "setPermissions"; locationAccess: LocationAccess; isAuthorized: boolean }
  | { kind: "setHomeZone"; homeZone: HomeZone }
  | { kind: "setAppCount"; appCount: number }
  | { kind: "setLockEnabled"; isEnabled: boolean }
  | { kind: "startPause"; untilMs: number }
  | { kind: "startSession" | "endSession" | "stopTracking" };

export type TrackingContext = {
  nowMs: number;
  today: string;
  createLiveSession(startMs: number, source: SessionRecord["source"]): SessionRecord;
};

/** Creates the draft at the first evidence, to capture the goal and time zone of the start. */
function prepareDraftSession(state: TrackingState, context: TrackingContext): TrackingState {
  const { side, pending, isFromOldZone } = state.presence;
  if (side !== "home" || pending === null || isFromOldZone || state.draftSession) return state;
  return { ...state, draftSession: context.createLiveSession(pending.sinceMs, "geofence") };
}

function applyLocationInput(
  state: TrackingState,
  input: LocationInput,
  nowMs: number,
): TrackingState {
  const zone = getEffectiveZone(state);
  if (zone === null) return state;
  const { presence } =
    input.kind === "geofence"
      ? applyGeofenceEvent(state.presence, input.event, zone, nowMs)
      : applyReading(state.presence, input.reading, zone, nowMs);
  return setPresence(state, presence, nowMs);
}

function setLocationAccess(
  state: TrackingState,
  access: LocationAccess,
  nowMs: number,
): TrackingState {
  const updated = { ...state, locationAccess: access };
  if (!canReadLocation(access)) return clearPresence(updated, nowMs);
  if (canGeofenceFire(access)) return updated;
  return { ...updated, presence: { ...state.presence, systemSide: null } };
}

function applyInput(
  state: TrackingState,
  input: TrackingInput,
  context: TrackingContext,
): TrackingState {
  const { nowMs, today } = context;
  switch (input.kind) {
    case "geofence":
    case "reading":
      return applyLocationInput(state, input, nowMs);
    case "setPermissions":
      return {
        ...setLocationAccess(state, input.locationAccess, nowMs),
        isAuthorized: input.isAuthorized,
      };
    case "setHomeZone": {
      const homeZone = { ...input.homeZone, radiusM: clampRadiusM(input.homeZone.radiusM) };
      return setPresence({ ...state, homeZone }, resetForNewZone(state.presence), nowMs);
    }
    case "setAppCount":
      return { ...state, appCount: input.appCount };
    case "setLockEnabled":
      return { ...state, isLockEnabled: input.isEnabled };
    case "startPause":
      return { ...chargePause(state, today), pausedUntilMs: input.untilMs };
    case "startSession": {
      if (!canStartManualSession(state, today)) return state;
      const session = context.createLiveSession(nowMs, "manual");
      return startLiveSession({ ...state, lastManualStartDay: today }, session);
    }
    case "endSession":
      return endLiveSession(state, nowMs);
    case "stopTracking":
      return clearPresence(state, nowMs);
  }
}

/** Applies the deadlines that have passed by `context.nowMs`, then `input`. */
export function reduceTracking(
  state: TrackingState,
  input: TrackingInput,
  context: TrackingContext,
): TrackingState {
  const { nowMs, today } = context;
  const catchUpState = (current: TrackingState) =>
    prepareDraftSession(advanceTracking(current, nowMs), context);

  const corrected = clearFutureCharges(handleClockRollback(state, nowMs), nowMs, today);
  const beforeInput = catchUpState(corrected);
  return { ...catchUpState(applyInput(beforeInput, input, context)), updatedAtMs: nowMs };
}
