import type { Clock } from "@/ports/clock";
import { tzOffset } from "@date-fns/tz";
import { millisecondsInMinute } from "date-fns/constants";
import type { IdleTracker } from "./idleTracker";
import type { PhoneState, PhoneStore } from "./phoneState";

/** The true time, which a backend and several phones can share. The phone assigns `timeMs`. */
export type TimeSource = { timeMs: number };

export type SimulatedClock = Clock & {
  /** Fires due timers in order, and lets the app become idle after each. */
  advanceTime(durationMs: number): Promise<void>;
  fireDueTimers(): void;
  setTimezone(timezone: string): void;
  /** Calls `callback` every `intervalMs` for as long as `isEnabled` holds. */
  repeatWhile(
    isEnabled: (state: PhoneState) => boolean,
    intervalMs: number,
    callback: () => void,
  ): void;
};

type Timer = { dueMs: number; callback: () => void };

export function createClock(
  store: PhoneStore,
  source: TimeSource,
  { waitUntilIdle }: IdleTracker,
): SimulatedClock {
  // Timers follow the true time: changing the device's clock does not move them.
  const timers = new Set<Timer>();
  let cachedDay: { timeMs: number; timezone: string; day: string } | undefined;

  function startTimer(delayMs: number, callback: () => void) {
    const timer = { dueMs: source.timeMs + Math.max(delayMs, 0), callback };
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  function listDueTimers(timeMs: number): Timer[] {
    return [...timers].filter(({ dueMs }) => dueMs <= timeMs).sort((a, b) => a.dueMs - b.dueMs);
  }

  function fireTimer(timer: Timer): void {
    if (timers.delete(timer)) timer.callback();
  }

  function moveForwardTo(timeMs: number): void {
    if (timeMs > source.timeMs) source.timeMs = timeMs;
  }

  /** Caches the latest result, because `tzOffset` is slow and a wake asks for one time repeatedly. */
  function getLocalDay(timeMs: number): string {
    const { timezone } = store.getState();
    if (cachedDay?.timeMs !== timeMs || cachedDay.timezone !== timezone) {
      const offsetMs = tzOffset(timezone, new Date(timeMs)) * millisecondsInMinute;
      cachedDay = { timeMs, timezone, day: new Date(timeMs + offsetMs).toISOString().slice(0, 10) };
    }
    return cachedDay.day;
  }

  return {
    startTimer,
    getTimeMs: () => source.timeMs + store.getState().clockSkewMs,
    getTimezone: () => store.getState().timezone,
    getLocalDay,
    setTimezone: (timezone) => store.setState({ timezone }),
    fireDueTimers: () => listDueTimers(source.timeMs).forEach(fireTimer),
    async advanceTime(durationMs) {
      const targetMs = source.timeMs + durationMs;
      while (true) {
        await waitUntilIdle();
        const [timer] = listDueTimers(targetMs);
        if (!timer) break;
        moveForwardTo(timer.dueMs);
        fireTimer(timer);
      }
      moveForwardTo(targetMs);
    },
    repeatWhile(isEnabled, intervalMs, callback) {
      let cancelTimer: (() => void) | undefined;
      function restartTimer(): void {
        cancelTimer?.();
        if (!isEnabled(store.getState())) return;
        cancelTimer = startTimer(intervalMs, () => {
          restartTimer();
          callback();
        });
      }
      restartTimer();
      store.subscribe((state, previous) => {
        if (isEnabled(state) !== isEnabled(previous)) restartTimer();
      });
    },
  };
}
