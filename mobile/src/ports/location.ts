import type { Coordinates, LocationAccess, LocationReading } from "@unlatch/core/presence/types";

export type GeofenceRegion = Coordinates & { id: string; radiusM: number };

export type LocationProvider = {
  getAccess(): Promise<LocationAccess>;
  /** Requests foreground permission, then background permission. */
  requestAccess(): Promise<LocationAccess>;
  /** Has no timeout, and can resolve to a cached reading. */
  getReading(): Promise<LocationReading>;
  /** Replaces the monitored region. The system then replays the current side as an event. */
  startGeofence(region: GeofenceRegion): Promise<void>;
  stopGeofence(): Promise<void>;
  /** Idempotent. Readings arrive as wakes until `stopUpdates`, also after a process restart. */
  startUpdates(): Promise<void>;
  /** Idempotent. */
  stopUpdates(): Promise<void>;
};
