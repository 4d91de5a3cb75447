import { describe, expect, test } from "vitest";
import { UNKNOWN_PRESENCE } from "../presence/presenceState";
import type { LocationAccess } from "../presence/types";
import { getLockStatus, type LockStatus } from "./lockStatus";
import { INITIAL_TRACKING_STATE, type TrackingState } from "./trackingState";

const ALWAYS: LocationAccess = { permission: "always", isPrecise: true, areServicesEnabled: true };
const DENIED: LocationAccess = { ...ALWAYS, permission: "denied" };
const AWAY: TrackingState = {
  ...INITIAL_TRACKING_STATE,
  homeZone: { id: "zone", lat: 0, lng: 0, radiusM: 200 },
  appCount: 3,
  isAuthorized: true,
  locationAccess: ALWAYS,
  presence: { ...UNKNOWN_PRESENCE, side: "away" },
};

describe("getLockStatus", () => {
  test.each<[LockStatus["reason"], Partial<TrackingState>]>([
    ["notAuthorized", { isAuthorized: false, pausedUntilMs: 1 }],
    ["noApps", { appCount: 0, pausedUntilMs: 1 }],
    ["switchedOff", { isLockEnabled: false, pausedUntilMs: 1 }],
    ["noHome", { homeZone: null }],
    ["paused", { pausedUntilMs: 1, locationAccess: DENIED }],
    ["locationDenied", { locationAccess: DENIED }],
    ["locationDenied", { locationAccess: DENIED, homeZone: null }],
    ["positionUnknown", { presence: UNKNOWN_PRESENCE }],
    ["away", {}],
  ])("gives %s for %j", (reason, fields) => {
    expect(getLockStatus({ ...AWAY, ...fields }).reason).toBe(reason);
  });
});
