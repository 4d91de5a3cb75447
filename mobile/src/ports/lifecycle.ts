import type { GeofenceEvent, LocationReading } from "@unlatch/core/presence/types";
import type { Unsubscribe } from "./subscription";

/** A call from the system, which can start the process and lasts about 10 seconds. */
export type Wake =
  | { kind: "geofence"; event: GeofenceEvent }
  | { kind: "readings"; readings: LocationReading[] }
  | { kind: "periodic" };

export type Lifecycle = {
  /** False in a background launch, even when React is mounted. */
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Must be called synchronously while the entry point loads. */
  setWakeHandler(handler: (wake: Wake) => Promise<void>): void;
  setPeriodicWakesEnabled(isEnabled: boolean): Promise<void>;
};
