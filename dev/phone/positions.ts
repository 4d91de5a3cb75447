import type { Coordinates } from "@unlatch/core/presence/types";

const METERS_PER_DEGREE = 111_195;

export const HOME_POSITION: Coordinates = { lat: 37.76937, lng: -122.43391 };
export const AWAY_DISTANCE_M = 400;

/** Returns the point `distanceM` north of `origin`. */
export function getPositionAtDistance(distanceM: number, origin = HOME_POSITION): Coordinates {
  return { lat: origin.lat + distanceM / METERS_PER_DEGREE, lng: origin.lng };
}

/** An equirectangular approximation, independent of the app's own formula. */
export function measureDistanceM(from: Coordinates, to: Coordinates): number {
  const longitudeScale = Math.cos((from.lat * Math.PI) / 180);
  return METERS_PER_DEGREE * Math.hypot(to.lat - from.lat, (to.lng - from.lng) * longitudeScale);
}
