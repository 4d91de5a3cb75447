import { z } from "zod";
import { readingStrengthSchema, sideSchema, type Side } from "./types";

export const DWELL_MS = 60_000;
/** How long a first reading waits for the second one. */
export const SECOND_READING_TIMEOUT_MS = 5 * 60_000;
/** How long location updates continue after readings have overruled the system. */
export const VERIFICATION_MS = 5 * 60_000;

const pendingCrossingSchema = z.object({
  side: sideSchema,
  /** The time of the first evidence, which dates the crossing. */
  sinceMs: z.number(),
  /** The end of the dwell. Null without a geofence event. */
  confirmAtMs: z.number().nullable(),
  firstReading: readingStrengthSchema.nullable(),
});

export const presenceSchema = z.object({
  side: z.enum(["home", "away", "unknown"]),
  /** The time of the latest evidence for `side`. */
  provenAtMs: z.number(),
  /** True from a zone edit until the position is judged against the new zone. */
  isFromOldZone: z.boolean(),
  pending: pendingCrossingSchema.nullable(),
  /** The side of the latest geofence event. The system reports only changes from this side. */
  systemSide: sideSchema.nullable(),
  verifyUntilMs: z.number().nullable(),
  /** The timestamp of the latest reading that counted. */
  lastReadingMs: z.number(),
});
export type Presence = z.infer<typeof presenceSchema>;

export const UNKNOWN_PRESENCE: Presence = {
  side: "unknown",
  provenAtMs: 0,
  isFromOldZone: false,
  pending: null,
  systemSide: null,
  verifyUntilMs: null,
  lastReadingMs: 0,
};

export function confirmSide(presence: Presence, side: Side, provenAtMs: number): Presence {
  return { ...presence, side, provenAtMs, isFromOldZone: false, pending: null };
}

/** False when the only evidence of a pending crossing is a reading at the edge. */
export function isCrossingLikely({ pending }: Presence): boolean {
  return pending !== null && (pending.confirmAtMs !== null || pending.firstReading === "clear");
}

export function needsLocationUpdates(presence: Presence): boolean {
  return isCrossingLikely(presence) || presence.verifyUntilMs !== null;
}

/** Returns whether a background wake should request readings. */
export function needsPositionCheck(presence: Presence): boolean {
  const { side, systemSide, lastReadingMs, provenAtMs } = presence;
  const isAwayByEventAlone = side === "away" && lastReadingMs < provenAtMs;
  // While the system is on the other side, the next real crossing may bring no event.
  return isCrossingLikely(presence) || isAwayByEventAlone || side !== systemSide;
}

function getPendingDeadlineMs({ pending }: Presence): number {
  if (pending === null) return Infinity;
  return pending.confirmAtMs ?? pending.sinceMs + SECOND_READING_TIMEOUT_MS;
}

/** Returns the next time at which `advancePresence` changes `presence`, or Infinity. */
export function getPresenceDeadlineMs(presence: Presence): number {
  return Math.min(getPendingDeadlineMs(presence), presence.verifyUntilMs ?? Infinity);
}

/** Completes a dwell, and drops a single reading or a verification that has timed out. */
export function advancePresence(presence: Presence, nowMs: number): Presence {
  const { pending, verifyUntilMs } = presence;
  const isVerifying = verifyUntilMs !== null && nowMs < verifyUntilMs;
  const advanced = { ...presence, verifyUntilMs: isVerifying ? verifyUntilMs : null };
  if (pending === null || nowMs < getPendingDeadlineMs(presence)) return advanced;
  if (pending.confirmAtMs === null) return { ...advanced, pending: null };
  return confirmSide(advanced, pending.side, pending.confirmAtMs);
}

/** Keeps the side, so that the lock stays as it is, and drops the evidence about the old zone. */
export function resetForNewZone({ side, provenAtMs }: Presence): Presence {
  return { ...UNKNOWN_PRESENCE, side, provenAtMs, isFromOldZone: true };
}

/** Restarts every wait from `nowMs`, after the clock was set back. */
export function rewindPresence(presence: Presence, nowMs: number): Presence {
  const { pending, provenAtMs, verifyUntilMs } = presence;
  return {
    ...presence,
    provenAtMs: Math.min(provenAtMs, nowMs),
    pending: pending && {
      ...pending,
      sinceMs: nowMs,
      confirmAtMs: pending.confirmAtMs === null ? null : nowMs + DWELL_MS,
    },
    verifyUntilMs: verifyUntilMs === null ? null : nowMs + VERIFICATION_MS,
    lastReadingMs: 0,
  };
}
