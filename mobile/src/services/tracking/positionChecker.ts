import type { Ports } from "@/ports/ports";
import { waitWithTimeout } from "@/services/timeout";
import { getEffectiveZone, type TrackingState } from "@unlatch/core/lock/trackingState";
import { classifyReading, isReadingStale } from "@unlatch/core/presence/classifyReading";
import { canReadInBackground, canReadLocation } from "@unlatch/core/presence/locationAccess";
import { MIN_READING_INTERVAL_MS } from "@unlatch/core/presence/presenceReducer";
import { needsPositionCheck } from "@unlatch/core/presence/presenceState";
import type { LocationReading, Side } from "@unlatch/core/presence/types";
import type { TrackingQueue } from "./trackingQueue";

const FOREGROUND_TIMEOUT_MS = 10_000;
/** Leaves time for the upload in a wake of about 10 seconds. */
const WAKE_TIMEOUT_MS = 6000;
const MAX_READING_COUNT = 4;
const READING_DELAY_MS = MIN_READING_INTERVAL_MS * 1.5;

type Dependencies = { queue: TrackingQueue; getState(): TrackingState };

/** Requests readings outside the queue and submits them to it. */
type PositionChecker = {
  getCurrentReading(): Promise<LocationReading | null>;
  /** Takes readings until one agrees with the confirmed side. */
  checkLocation(): Promise<Side | "inconclusive">;
  /** Does nothing while the side is settled. Android throttles updates too much to rely on them. */
  checkLocationInWake(): Promise<void>;
};

export function createPositionChecker(
  { clock, location }: Ports,
  { queue, getState }: Dependencies,
): PositionChecker {
  // A process start replays the side as a second wake. Both wakes share one check.
  let activeWakeCheck: Promise<unknown> | null = null;

  /** Resolves to null on a timeout and on a rejection, which means that the phone has no fix. */
  function requestReading(timeoutMs: number): Promise<LocationReading | null> {
    return waitWithTimeout(clock, location.getReading(), timeoutMs).catch(() => null);
  }

  function submitReading(reading: LocationReading): Promise<void> {
    const receivedAtMs = clock.getTimeMs();
    return queue.submitLocationInputs([{ kind: "reading", reading, receivedAtMs }]);
  }

  function waitForNextFix(): Promise<void> {
    return new Promise((resolve) => clock.startTimer(READING_DELAY_MS, resolve));
  }

  async function checkLocation(timeoutMs: number): Promise<Side | "inconclusive"> {
    const deadlineMs = clock.getTimeMs() + timeoutMs;
    // The clock can be set back during the check.
    const getRemainingMs = () => Math.min(timeoutMs, deadlineMs - clock.getTimeMs());
    const zone = getEffectiveZone(getState());
    if (zone === null || !canReadLocation(getState().locationAccess)) return "inconclusive";

    for (let readingCount = 1; ; readingCount++) {
      const reading = await requestReading(getRemainingMs());
      if (reading === null) return "inconclusive";
      await submitReading(reading);
      const { side } = classifyReading(reading, zone, clock.getTimeMs());
      const { presence } = getState();
      if (side === presence.side && presence.pending === null) return side;
      const canRetry = readingCount < MAX_READING_COUNT && getRemainingMs() > READING_DELAY_MS;
      if (!canRetry) return "inconclusive";
      await waitForNextFix();
    }
  }

  return {
    async getCurrentReading() {
      const reading = await requestReading(FOREGROUND_TIMEOUT_MS);
      return reading && !isReadingStale(reading, clock.getTimeMs()) ? reading : null;
    },
    checkLocation: () => checkLocation(FOREGROUND_TIMEOUT_MS),
    async checkLocationInWake() {
      const { locationAccess, presence } = getState();
      if (!needsPositionCheck(presence) || !canReadInBackground(locationAccess)) return;
      activeWakeCheck ??= checkLocation(WAKE_TIMEOUT_MS).finally(() => {
        activeWakeCheck = null;
      });
      await activeWakeCheck;
    },
  };
}
