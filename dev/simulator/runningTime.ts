import { millisecondsInHour, millisecondsInSecond } from "date-fns/constants";
import type { TimeSource } from "../phone/clock";
import type { SimulatedPhone } from "../phone/simulatedPhone";

type RunningTime = TimeSource & { offsetMs: number };

export function createRunningTime(offsetMs: number): RunningTime {
  return {
    offsetMs,
    get timeMs() {
      return Date.now() + this.offsetMs;
    },
    set timeMs(timeMs) {
      this.offsetMs = timeMs - Date.now();
    },
  };
}

/**
 * Moves `time` forward to `targetOffsetMs` in growing steps. The first seconds, in which a dwell
 * ends, pass one by one, while a screen's one-second timer does not fire 86,400 times for a day.
 */
export async function skipToOffset(
  phone: SimulatedPhone,
  time: RunningTime,
  targetOffsetMs: number,
): Promise<void> {
  const startOffsetMs = time.offsetMs;
  while (time.offsetMs < targetOffsetMs) {
    const skippedMs = time.offsetMs - startOffsetMs;
    const stepMs = Math.min(millisecondsInSecond + Math.round(skippedMs / 2), millisecondsInHour);
    time.offsetMs = Math.min(time.offsetMs + stepMs, targetOffsetMs);
    phone.clock.fireDueTimers();
    await phone.waitUntilIdle();
  }
}
