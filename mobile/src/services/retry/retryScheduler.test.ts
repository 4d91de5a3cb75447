import { ApiError } from "@/api/apiError";
import { expect, test, vi } from "vitest";
import { createRetryScheduler } from "./retryScheduler";

const RATE_LIMIT_ERROR = new ApiError({ status: 429, headers: { "retry-after": "60" }, data: {} });

function createScheduler() {
  const cancelTimer = vi.fn();
  const delaysMs: number[] = [];
  const clock = {
    timeMs: 1_000_000,
    getTimeMs: () => clock.timeMs,
    startTimer(delayMs: number) {
      delaysMs.push(delayMs);
      return cancelTimer;
    },
  };
  return { scheduler: createRetryScheduler(clock, vi.fn()), clock, delaysMs, cancelTimer };
}

test.each([
  [1, 4000],
  [3, 16_000],
  [50, 900_000],
])("after %i failures the delay is between half and all of %i ms", (failureCount, backoffMs) => {
  const { scheduler, delaysMs } = createScheduler();
  for (let count = 0; count < failureCount; count += 1) scheduler.scheduleRetry();
  expect(delaysMs.at(-1)).toBeGreaterThanOrEqual(backoffMs / 2);
  expect(delaysMs.at(-1)).toBeLessThanOrEqual(backoffMs);
});

test("a reset restarts the backoff", () => {
  const { scheduler, delaysMs } = createScheduler();
  scheduler.scheduleRetry();
  scheduler.scheduleRetry();
  scheduler.reset();
  scheduler.scheduleRetry();
  expect(delaysMs.at(-1)).toBeLessThanOrEqual(4000);
});

test("Retry-After sets the delay", () => {
  const { scheduler, delaysMs } = createScheduler();
  scheduler.scheduleRetry(RATE_LIMIT_ERROR);
  expect(delaysMs).toEqual([60_000]);
});

test("the throttle ends on time even if the timer was suspended", () => {
  const { scheduler, clock } = createScheduler();
  scheduler.scheduleRetry(RATE_LIMIT_ERROR);
  clock.timeMs += 59_999;
  expect(scheduler.isThrottled()).toBe(true);
  clock.timeMs += 1;
  expect(scheduler.isThrottled()).toBe(false);
});

test("turning the clock back does not extend the throttle", () => {
  const { scheduler, clock } = createScheduler();
  scheduler.scheduleRetry(RATE_LIMIT_ERROR);
  clock.timeMs = 0;
  expect(scheduler.isThrottled()).toBe(false);
});

test("a disposed scheduler keeps no timer", () => {
  const { scheduler, delaysMs, cancelTimer } = createScheduler();
  scheduler.scheduleRetry();
  scheduler.dispose();
  scheduler.scheduleRetry();
  expect(cancelTimer).toHaveBeenCalledOnce();
  expect(delaysMs).toHaveLength(1);
});
