import type { Clock } from "@/ports/clock";
import { getCalendars } from "expo-localization";
import { getLocalDay } from "./localDay";

export const clock: Clock = {
  getTimeMs: () => Date.now(),
  getTimezone: () => getCalendars()[0].timeZone ?? "UTC",
  getLocalDay,
  startTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
