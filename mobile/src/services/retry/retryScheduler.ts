import { ApiError } from "@/api/apiError";
import type { Clock } from "@/ports/clock";
import type { Unsubscribe } from "@/ports/subscription";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

const INITIAL_BACKOFF_MS = 4000;
const MAX_BACKOFF_MS = 15 * millisecondsInMinute;
const MAX_RETRY_AFTER_MS = millisecondsInDay;

export type RetryScheduler = {
  /** Replaces any scheduled retry. Waits at least the `Retry-After` of `error`, if it has one. */
  scheduleRetry(error?: unknown): void;
  /** True until the last `Retry-After` has elapsed. Callers send no request meanwhile. */
  isThrottled(): boolean;
  /** Cancels the scheduled retry and restarts the backoff. Call it after a success. */
  reset(): void;
  /** Cancels the scheduled retry and ignores later `scheduleRetry` calls. */
  dispose(): void;
};

/** Returns a scheduler that calls `retry` with exponential backoff and jitter. */
export function createRetryScheduler(
  clock: Pick<Clock, "getTimeMs" | "startTimer">,
  retry: () => void,
): RetryScheduler {
  let backoffMs = INITIAL_BACKOFF_MS;
  let throttle: { fromMs: number; untilMs: number } | null = null;
  let cancelTimer: Unsubscribe | undefined;
  let isDisposed = false;

  function reset(): void {
    cancelTimer?.();
    backoffMs = INITIAL_BACKOFF_MS;
    throttle = null;
  }

  return {
    scheduleRetry(error) {
      if (isDisposed) return;
      const retryAfterMs = error instanceof ApiError ? (error.retryAfterMs ?? 0) : 0;
      const throttleMs = Math.min(retryAfterMs, MAX_RETRY_AFTER_MS);
      const nowMs = clock.getTimeMs();
      throttle = { fromMs: nowMs, untilMs: nowMs + throttleMs };

      const jitteredBackoffMs = Math.round(backoffMs * (0.5 + Math.random() / 2));
      backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
      cancelTimer?.();
      cancelTimer = clock.startTimer(Math.max(throttleMs, jitteredBackoffMs), () => {
        throttle = null;
        retry();
      });
    },
    isThrottled() {
      // A time before `fromMs` means that the clock was turned back, which must not extend the wait.
      const nowMs = clock.getTimeMs();
      return throttle !== null && nowMs >= throttle.fromMs && nowMs < throttle.untilMs;
    },
    reset,
    dispose() {
      isDisposed = true;
      reset();
    },
  };
}
