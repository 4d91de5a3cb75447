import type { GeofenceEvent, LocationAccess, LocationReading } from "@unlatch/core/presence/types";
import {
  GeofencingEventType,
  GeofencingRegionState,
  PermissionStatus,
  type LocationObject,
  type LocationPermissionResponse,
  type LocationRegion,
  type PermissionResponse,
} from "expo-location";

export type GeofenceTaskData = { eventType: GeofencingEventType; region: LocationRegion };

/** Returns null for an unknown region state, which iOS delivers as an exit. */
export function toGeofenceEvent({ eventType, region }: GeofenceTaskData): GeofenceEvent | null {
  const regionId = region.identifier;
  if (regionId === undefined) return null;
  if (eventType === GeofencingEventType.Enter) return { type: "enter", regionId };
  return region.state === GeofencingRegionState.Outside ? { type: "exit", regionId } : null;
}

export function toLocationReading({ coords, timestamp }: LocationObject): LocationReading {
  // iOS marks an invalid position with a negative accuracy, and Android a missing accuracy with 0.
  const hasAccuracy = coords.accuracy !== null && coords.accuracy > 0;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: hasAccuracy ? coords.accuracy : null,
    timestampMs: Math.floor(timestamp),
  };
}

export function toLocationPermission(
  foreground: PermissionResponse,
  background: PermissionResponse,
): LocationAccess["permission"] {
  if (foreground.granted) return background.granted ? "always" : "whileUsing";
  return foreground.status === PermissionStatus.UNDETERMINED ? "undetermined" : "denied";
}

export function isPreciseLocation({ ios, android }: LocationPermissionResponse): boolean {
  return ios?.accuracy !== "reduced" && android?.accuracy !== "coarse";
}
