import { z } from "zod";

export const coordinatesSchema = z.object({ lat: z.number(), lng: z.number() });
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const locationReadingSchema = coordinatesSchema.extend({
  accuracyM: z.number().nullable(),
  timestampMs: z.number(),
});
export type LocationReading = z.infer<typeof locationReadingSchema>;

export const geofenceEventSchema = z.object({
  type: z.enum(["enter", "exit"]),
  regionId: z.string(),
});
export type GeofenceEvent = z.infer<typeof geofenceEventSchema>;

export const locationAccessSchema = z.object({
  permission: z.enum(["undetermined", "denied", "whileUsing", "always"]),
  isPrecise: z.boolean(),
  areServicesEnabled: z.boolean(),
});
export type LocationAccess = z.infer<typeof locationAccessSchema>;

/** A side of the home zone's boundary. */
export const sideSchema = z.enum(["home", "away"]);
export type Side = z.infer<typeof sideSchema>;

export const readingStrengthSchema = z.enum(["clear", "edge"]);
export type ReadingStrength = z.infer<typeof readingStrengthSchema>;
