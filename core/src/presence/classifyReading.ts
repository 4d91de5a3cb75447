import { getDistanceM } from "./distance";
import type { HomeZone } from "./homeZone";
import type { LocationReading, ReadingStrength, Side } from "./types";

const MAX_READING_AGE_MS = 2 * 60_000;
/** Above this accuracy a reading usually comes from cell towers and understates its error. */
const COARSE_ACCURACY_M = 100;
const COARSE_ERROR_FACTOR = 2;
/**
 * How far from the boundary a clear reading lies, as a share of its error. The share for home is
 * lower, because the error circle of an indoor reading rarely fits inside a small zone.
 */
const CLEARANCE_FACTORS: Record<Side, number> = { away: 1, home: 0.4 };
/** Keeps a few steps along the boundary from changing the side. */
const MIN_CLEARANCE_M = 15;

export type UnusableReason = "stale" | "futureTimestamp" | "unknownAccuracy" | "inconclusive";

export type UsableReading = {
  /** The side of the reading's center. */
  side: Side;
  /** The distance between the center and the boundary. */
  clearanceM: number;
  /** An `edge` reading is too near the boundary to settle the side by itself. */
  strength: ReadingStrength;
};

type ReadingClass = UsableReading | { side: null; reason: UnusableReason };

export function isReadingStale(reading: LocationReading, nowMs: number): boolean {
  return nowMs - reading.timestampMs > MAX_READING_AGE_MS;
}

/** A reading with an accuracy above the radius of `zone` is usable only when it is clearly away. */
export function classifyReading(
  reading: LocationReading,
  zone: HomeZone,
  nowMs: number,
): ReadingClass {
  const { accuracyM, timestampMs } = reading;
  if (isReadingStale(reading, nowMs)) return { side: null, reason: "stale" };
  if (timestampMs - nowMs > MAX_READING_AGE_MS) return { side: null, reason: "futureTimestamp" };
  if (accuracyM === null || accuracyM <= 0) return { side: null, reason: "unknownAccuracy" };

  const errorM = accuracyM > COARSE_ACCURACY_M ? accuracyM * COARSE_ERROR_FACTOR : accuracyM;
  const distanceM = getDistanceM(zone, reading);
  const side = distanceM > zone.radiusM ? "away" : "home";
  const clearanceM = Math.abs(distanceM - zone.radiusM);
  const isClear = clearanceM >= Math.max(MIN_CLEARANCE_M, errorM * CLEARANCE_FACTORS[side]);
  const isUsable = accuracyM <= zone.radiusM || (isClear && side === "away");
  if (!isUsable) return { side: null, reason: "inconclusive" };
  return { side, clearanceM, strength: isClear ? "clear" : "edge" };
}
