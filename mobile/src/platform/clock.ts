import type { Clock } from "@/ports/clock";
import { formatISO } from "date-fns/formatISO";
import { getCalendars } from "expo-localization";

export const clock: Clock = {
  getTimeMs: () => Date.now(),
  getTimezone: () => getCalendars()[0].timeZone ?? "UTC",
  getLocalDay: (timeMs) => formatISO(timeMs, { representation: "date" }),
  startTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
