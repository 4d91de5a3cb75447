import { z } from "zod";
import { getEffectiveRadiusM, homeZoneSchema, type HomeZone } from "../presence/homeZone";
import { presenceSchema, UNKNOWN_PRESENCE } from "../presence/presenceState";
import { locationAccessSchema } from "../presence/types";
import { sessionRecordSchema } from "../sessions/sessionRecord";

/** Everything that decides the lock and the live session. Its size does not grow with history. */
export const trackingStateSchema = z.object({
  /** The time of the latest input. */
  updatedAtMs: z.number(),
  /** When the clock was last found set back. Reset after 24 hours. */
  clockRollbackAtMs: z.number().nullable(),
  homeZone: homeZoneSchema.nullable(),
  appCount: z.number(),
  isLockEnabled: z.boolean(),
  isAuthorized: z.boolean(),
  locationAccess: locationAccessSchema,
  presence: presenceSchema,
  /** True while the side is unknown because the last proof of being away became too old. */
  hasAwayExpired: z.boolean(),
  pausedUntilMs: z.number().nullable(),
  lastPauseDay: z.string().nullable(),
  lastManualStartDay: z.string().nullable(),
  /** The session that starts if the pending exit is confirmed. */
  draftSession: sessionRecordSchema.nullable(),
  liveSession: sessionRecordSchema.nullable(),
  /** Session changes that the session history has not stored yet. */
  unrecordedSessions: z.array(sessionRecordSchema),
});
export type TrackingState = z.infer<typeof trackingStateSchema>;

export const INITIAL_TRACKING_STATE: TrackingState = {
  updatedAtMs: 0,
  clockRollbackAtMs: null,
  homeZone: null,
  appCount: 0,
  isLockEnabled: true,
  isAuthorized: false,
  locationAccess: { permission: "undetermined", isPrecise: true, areServicesEnabled: true },
  presence: UNKNOWN_PRESENCE,
  hasAwayExpired: false,
  pausedUntilMs: null,
  lastPauseDay: null,
  lastManualStartDay: null,
  draftSession: null,
  liveSession: null,
  unrecordedSessions: [],
};

/** Returns the home zone with the radius in use. */
export function getEffectiveZone({ homeZone, locationAccess }: TrackingState): HomeZone | null {
  if (homeZone === null) return null;
  return { ...homeZone, radiusM: getEffectiveRadiusM(homeZone.radiusM, locationAccess.isPrecise) };
}
