import type { Ports } from "@/ports/ports";
import { getEffectiveZone, type TrackingState } from "@unlatch/core/lock/trackingState";
import { canReadInBackground } from "@unlatch/core/presence/locationAccess";
import { needsLocationUpdates } from "@unlatch/core/presence/presenceState";

/** Starts and stops the system's geofence and location updates. */
export type LocationMonitor = {
  /** Never call this for a geofence event: each registration causes another event. */
  registerGeofence(state: TrackingState): Promise<void>;
  /** Runs location updates only while the side is unsettled. */
  reconcileUpdates(state: TrackingState): Promise<void>;
  stopMonitoring(): Promise<void>;
};

export function createLocationMonitor({ location }: Ports): LocationMonitor {
  // Null at launch: updates that an earlier process started can still be running.
  let areUpdatesRunning: boolean | null = null;

  async function setUpdatesRunning(shouldRun: boolean): Promise<void> {
    if (shouldRun === areUpdatesRunning) return;
    await (shouldRun ? location.startUpdates() : location.stopUpdates());
    areUpdatesRunning = shouldRun;
  }

  return {
    async registerGeofence(state) {
      const zone = getEffectiveZone(state);
      if (zone && canReadInBackground(state.locationAccess)) await location.startGeofence(zone);
    },
    reconcileUpdates: ({ locationAccess, presence }) =>
      setUpdatesRunning(canReadInBackground(locationAccess) && needsLocationUpdates(presence)),
    async stopMonitoring() {
      await Promise.all([location.stopGeofence(), setUpdatesRunning(false)]);
    },
  };
}
