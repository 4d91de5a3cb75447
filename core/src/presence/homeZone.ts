import { z } from "zod";
import { coordinatesSchema } from "./types";

export const MIN_RADIUS_M = 100;
export const MAX_RADIUS_M = 1000;
export const DEFAULT_RADIUS_M = 200;
/** The smallest radius in use while precise location is off. */
export const IMPRECISE_MIN_RADIUS_M = 500;

export const homeZoneSchema = coordinatesSchema.extend({
  /** Changes with each edit. It is the geofence's region id, which exposes events of an old zone. */
  id: z.string(),
  radiusM: z.number(),
});
export type HomeZone = z.infer<typeof homeZoneSchema>;

export function clampRadiusM(radiusM: number): number {
  return Math.min(MAX_RADIUS_M, Math.max(MIN_RADIUS_M, Math.round(radiusM)));
}

/** Returns the radius in use. The saved `radiusM` applies again once location is precise. */
export function getEffectiveRadiusM(radiusM: number, isPrecise: boolean): number {
  return isPrecise ? radiusM : Math.max(radiusM, IMPRECISE_MIN_RADIUS_M);
}
