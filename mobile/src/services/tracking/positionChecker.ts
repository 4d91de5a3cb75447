import type { Ports } from "@/ports/ports";
import { getEffectiveZone, type TrackingState } from "@unlatch/core/lock/trackingState";
import { classifyReading, isReadingStale } from "@unlatch/core/presence/classifyReading";
import { canReadInBackground, canReadLocation } from "@unlatch/core/presence/locationAccess";
import { MIN_READING_INTERVAL_MS } from "@unlatch/core/presence/presenceReducer";
import { doesSystemAgree } from "@unlatch/core/presence/presenceState";
import type { LocationReading, Side } from "@unlatch/core/presence/types";
import type { TrackingQueue } from "./trackingQueue";

const FOREGROUND_TIMEOUT_MS = 10_000;
/** Leaves time for the upload in a wake of about 10 seconds. */
const WAKE_TIMEOUT_MS = 4000;
const MAX_READINGS_PER_CHECK = 4;
const READING_DELAY_MS = MIN_READING_INTERVAL_MS * 1.5;

type Dependencies = { queue: TrackingQueue; getState(): TrackingState };

/** Requests readings outside the queue and submits them to it. */
type PositionChecker = {
  getCurrentReading(): Promise<LocationReading | null>;
  /** Takes readings until one agrees with the confirmed side. */
  checkLocation(): Promise<Side | "inconclusive">;
  /** Takes one reading unless the side is settled. Location updates deliver any further ones. */
  sampleInWake(): Promise<void>;
};

export function createPositionChecker(
  { clock, location }: Ports,
  { queue, getState }: Dependencies,
): PositionChecker {
  /** Resolves to null on a timeout and on a rejection, which means that the phone has no fix. */
  function requestReading(timeoutMs: number): Promise<LocationReading | null> {
    return new Promise((resolve) => {
      const cancelTimeout = clock.startTimer(timeoutMs, () => resolve(null));
      location
        .getReading()
        .then(resolve, () => resolve(null))
        .finally(cancelTimeout);
    });
  }

  function submitReading(reading: LocationReading): Promise<void> {
    const receivedAtMs = clock.getTimeMs();
    return queue.submitLocationInputs([{ kind: "reading", reading, receivedAtMs }]);
  }

  function waitForNextFix(): Promise<void> {
    return new Promise((resolve) => clock.startTimer(READING_DELAY_MS, resolve));
  }

  return {
    async getCurrentReading() {
      const reading = await requestReading(FOREGROUND_TIMEOUT_MS);
      return reading && !isReadingStale(reading, clock.getTimeMs()) ? reading : null;
    },
    async checkLocation() {
      for (let readingCount = 0; readingCount < MAX_READINGS_PER_CHECK; readingCount++) {
        if (readingCount > 0) await waitForNextFix();
        const zone = getEffectiveZone(getState());
        if (zone === null || !canReadLocation(getState().locationAccess)) break;
        const reading = await requestReading(FOREGROUND_TIMEOUT_MS);
        if (reading === null) break;
        await submitReading(reading);
        const { side } = classifyReading(reading, zone, clock.getTimeMs());
        const { presence } = getState();
        if (side === presence.side && presence.pending === null) return side;
      }
      return "inconclusive";
    },
    async sampleInWake() {
      const { homeZone, locationAccess, presence } = getState();
      const isSettled = presence.pending === null && doesSystemAgree(presence);
      if (isSettled || homeZone === null || !canReadInBackground(locationAccess)) return;
      const reading = await requestReading(WAKE_TIMEOUT_MS);
      if (reading !== null) await submitReading(reading);
    },
  };
}
