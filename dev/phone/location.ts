import type { LocationProvider } from "@/ports/location";
import type { Coordinates, LocationAccess, LocationReading } from "@unlatch/core/presence/types";
import type { AppHost } from "./appHost";
import type { SimulatedClock } from "./clock";
import type { SimulatedGeofence } from "./geofence";
import type { SimulatedPermissions } from "./permissions";
import { DEFAULT_ACCURACY_M, type PhoneStore } from "./phoneState";

const APPROXIMATE_ACCURACY_M = 2000;

export type SimulatedLocation = {
  port: LocationProvider;
  /** Moves the phone. The geofence reports a crossing at once. */
  setPosition(position: Coordinates, accuracyM?: number | null): void;
  setPrecise(isPrecise: boolean): void;
  setServicesEnabled(areEnabled: boolean): void;
  /** While withheld, `getReading` never settles and updates deliver nothing. */
  setReadingsWithheld(areWithheld: boolean): void;
  /** Delivers one reading as a wake, without moving the phone. */
  injectReading(overrides?: Partial<LocationReading>): void;
  /** Delivers the current position as a wake, if the app may receive it. */
  deliverUpdate(): void;
  /** The number of readings handed to the app so far. */
  getReadingCount(): number;
};

type Dependencies = {
  app: AppHost;
  clock: SimulatedClock;
  geofence: SimulatedGeofence;
  permissions: SimulatedPermissions;
};

export function createLocation(
  store: PhoneStore,
  { app, clock, geofence, permissions }: Dependencies,
): SimulatedLocation {
  let readingCount = 0;

  function getAccess(): LocationAccess {
    const state = store.getState();
    return {
      permission: state.permissions.location,
      isPrecise: state.isPrecise,
      areServicesEnabled: state.areLocationServicesEnabled,
    };
  }

  function canReadPosition(): boolean {
    const { permission, areServicesEnabled } = getAccess();
    if (!areServicesEnabled) return false;
    return permission === "always" || (permission === "whileUsing" && app.isForeground());
  }

  function takeReading(): LocationReading {
    const { position, accuracyM, isPrecise } = store.getState();
    readingCount += 1;
    return {
      ...position,
      accuracyM: isPrecise ? accuracyM : APPROXIMATE_ACCURACY_M,
      timestampMs: clock.getTimeMs(),
    };
  }

  function injectReading(overrides: Partial<LocationReading> = {}): void {
    app.deliverWake({ kind: "readings", readings: [{ ...takeReading(), ...overrides }] });
  }

  return {
    port: {
      ...geofence.port,
      getAccess: async () => getAccess(),
      async requestAccess() {
        await permissions.requestPermission("location");
        return getAccess();
      },
      async getReading() {
        if (!canReadPosition()) throw new Error("Location is not authorized or is switched off");
        return store.getState().areReadingsWithheld ? new Promise<never>(() => {}) : takeReading();
      },
      startUpdates: async () => store.setState({ areUpdatesRunning: true }),
      stopUpdates: async () => store.setState({ areUpdatesRunning: false }),
    },
    injectReading,
    setPosition({ lat, lng }, accuracyM = DEFAULT_ACCURACY_M) {
      store.setState({ position: { lat, lng }, accuracyM });
      geofence.detectCrossing();
    },
    setPrecise: (isPrecise) => store.setState({ isPrecise }),
    setServicesEnabled: (areEnabled) => store.setState({ areLocationServicesEnabled: areEnabled }),
    setReadingsWithheld: (areReadingsWithheld) => store.setState({ areReadingsWithheld }),
    deliverUpdate() {
      if (canReadPosition() && !store.getState().areReadingsWithheld) injectReading();
    },
    getReadingCount: () => readingCount,
  };
}
