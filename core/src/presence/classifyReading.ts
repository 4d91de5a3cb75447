import { getDistanceM } from "./distance";
import type { HomeZone } from "./homeZone";
import type { LocationReading, Side } from "./types";

const MAX_READING_AGE_MS = 2 * 60_000;
/** Above this accuracy a reading usually comes from cell towers and understates its error. */
const COARSE_ACCURACY_M = 100;
const COARSE_ERROR_FACTOR = 2;

export type UnusableReason = "stale" | "futureTimestamp" | "unknownAccuracy" | "inconclusive";

type ReadingClass =
  | {
      side: Side;
      /** The gap between the error circle and the boundary. Negative when they overlap. */
      marginM: number;
    }
  | { side: null; reason: UnusableReason };

export function isReadingStale(reading: LocationReading, nowMs: number): boolean {
  return nowMs - reading.timestampMs > MAX_READING_AGE_MS;
}

/**
 * A reading is away when its whole error circle is outside `zone`. It is home when its center is
 * inside and its error is at most the radius: indoor readings rarely fit a small zone entirely.
 */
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
  const marginM = Math.abs(distanceM - zone.radiusM) - errorM;
  if (distanceM > zone.radiusM && marginM > 0) return { side: "away", marginM };
  if (distanceM <= zone.radiusM && errorM <= zone.radiusM) return { side: "home", marginM };
  return { side: null, reason: "inconclusive" };
}
