import { classifyReading, type UnusableReason, type UsableReading } from "./classifyReading";
import type { HomeZone } from "./homeZone";
import { confirmSide, DWELL_MS, VERIFICATION_MS, type Presence } from "./presenceState";
import type { GeofenceEvent, LocationReading, Side } from "./types";

/** Phones deliver one fix several times, with timestamps a fraction of a second apart. */
export const MIN_READING_INTERVAL_MS = 1000;
const MAX_SPEED_M_PER_S = 100;
/** Below this distance, timestamp errors make a computed speed meaningless. */
const MIN_JUMP_M = 5000;

export type IgnoredReason =
  UnusableReason | "notNewer" | "impossibleJump" | "atEdge" | "oldZone" | "repeatedEvent";

export type PresenceResult = { presence: Presence; ignoredReason: IgnoredReason | null };

/** An unknown side is locked already, so one piece of evidence is enough to call it home. */
function matchesCurrentSide(presence: Presence, side: Side): boolean {
  return side === (presence.side === "unknown" ? "home" : presence.side);
}

function isRepeatedEvent(presence: Presence, side: Side, nowMs: number): boolean {
  if (side !== presence.systemSide) return false;
  // After a missed exit, the real enter looks like a repeat. It has to count, because indoor
  // readings can be too coarse to prove the return.
  const isEnterAfterMissedExit =
    side === "home" &&
    presence.side === "away" &&
    !presence.pending?.confirmAtMs &&
    nowMs - presence.provenAtMs > VERIFICATION_MS;
  return !isEnterAfterMissedExit;
}

export function applyGeofenceEvent(
  presence: Presence,
  event: GeofenceEvent,
  zone: HomeZone,
  nowMs: number,
): PresenceResult {
  const side: Side = event.type === "enter" ? "home" : "away";
  if (event.regionId !== zone.id) return { presence, ignoredReason: "oldZone" };
  if (isRepeatedEvent(presence, side, nowMs)) return { presence, ignoredReason: "repeatedEvent" };

  const reported = { ...presence, systemSide: side, verifyUntilMs: null };
  if (matchesCurrentSide(presence, side)) {
    return { presence: confirmSide(reported, side, nowMs), ignoredReason: null };
  }
  const crossing = presence.pending ?? { side, sinceMs: nowMs, firstReading: null };
  const pending = { ...crossing, confirmAtMs: nowMs + DWELL_MS };
  return { presence: { ...reported, pending }, ignoredReason: null };
}

function isImpossibleJump(presence: Presence, clearanceM: number, atMs: number): boolean {
  const reachableM = ((atMs - presence.provenAtMs) / 1000) * MAX_SPEED_M_PER_S;
  return presence.side === "home" && clearanceM > Math.max(MIN_JUMP_M, reachableM);
}

/** A cached reading from before a geofence event can support the event, but cannot overrule it. */
function isOutdated(presence: Presence, side: Side, timestampMs: number): boolean {
  const { pending, provenAtMs, lastReadingMs } = presence;
  if (timestampMs < lastReadingMs + MIN_READING_INTERVAL_MS) return true;
  if (!matchesCurrentSide(presence, side)) return timestampMs < provenAtMs;
  return pending?.confirmAtMs ? timestampMs < pending.confirmAtMs - DWELL_MS : false;
}

/** An edge reading can be one of the two readings of a crossing, but never the one that unlocks. */
function canCountEdgeReading(presence: Presence, side: Side): boolean {
  if (matchesCurrentSide(presence, side)) return false;
  const firstReading = presence.pending?.firstReading ?? null;
  return firstReading === null || (firstReading === "clear" && side === "home");
}

function countReading(presence: Presence, reading: UsableReading, atMs: number): Presence {
  const { side, strength } = reading;
  const { pending, systemSide } = presence;
  if (!matchesCurrentSide(presence, side) && !pending?.firstReading) {
    const crossing = pending ?? { side, sinceMs: atMs, confirmAtMs: null };
    return { ...presence, pending: { ...crossing, firstReading: strength } };
  }
  const confirmed = confirmSide(presence, side, atMs);
  const isCancellingEvent = Boolean(pending?.confirmAtMs) && side !== systemSide;
  const isAheadOfSystem = side !== presence.side && presence.side === systemSide;
  if (!isCancellingEvent && !isAheadOfSystem) return confirmed;
  return { ...confirmed, verifyUntilMs: atMs + VERIFICATION_MS };
}

/** An ignored reading neither confirms nor cancels a pending crossing. */
export function applyReading(
  presence: Presence,
  reading: LocationReading,
  zone: HomeZone,
  nowMs: number,
): PresenceResult {
  const ignoreReading = (ignoredReason: IgnoredReason) => ({ presence, ignoredReason });
  const readingClass = classifyReading(reading, zone, nowMs);
  if (readingClass.side === null) return ignoreReading(readingClass.reason);

  const { side, strength, clearanceM } = readingClass;
  // iOS timestamps have fractions of a millisecond, which ISO strings cannot carry.
  const atMs = Math.min(Math.floor(reading.timestampMs), nowMs);
  if (isOutdated(presence, side, reading.timestampMs)) return ignoreReading("notNewer");
  if (isImpossibleJump(presence, clearanceM, atMs)) return ignoreReading("impossibleJump");
  if (strength === "edge" && !canCountEdgeReading(presence, side)) return ignoreReading("atEdge");

  const updated = { ...presence, lastReadingMs: reading.timestampMs };
  return { presence: countReading(updated, readingClass, atMs), ignoredReason: null };
}
