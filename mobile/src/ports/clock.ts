import type { Unsubscribe } from "./subscription";

export type Clock = {
  getTimeMs(): number;
  /** The IANA name of the device's time zone. */
  getTimezone(): string;
  /** The calendar date (`YYYY-MM-DD`) of `timeMs` in the device's time zone. */
  getLocalDay(timeMs: number): string;
  /** Timers stop with the process, so stored state must never depend on one firing. */
  startTimer(delayMs: number, callback: () => void): Unsubscribe;
};
