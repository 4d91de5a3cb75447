import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

const numberFormat = new Intl.NumberFormat();

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatXp(xp: number): string {
  return `${formatNumber(xp)} XP`;
}

/** "1 day", "12 days". */
export function formatCount(
  count: number,
  singularNoun: string,
  pluralNoun = `${singularNoun}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}

/** "45 min", "2 h", "1 h 5 min". */
export function formatMinutes(totalMin: number): string {
  const hours = Math.floor(totalMin / 60);
  const minutes = totalMin % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "4:05", "1:04:05". A negative `durationMs` gives "0:00". */
export function formatTimer(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, "0");
  return hours === 0 ? `${minutes}:${seconds}` : `${hours}:${minutes.padStart(2, "0")}:${seconds}`;
}

/** The time of day in the device's locale and time zone. */
export function formatClockTime(timeMs: number): string {
  return new Date(timeMs).toLocaleTimeString(undefined, { hour: "numeric", minute: "2-digit" });
}

/** "Friday, January 8" for the `day` "2027-01-08". */
export function formatDay(day: string): string {
  return format(parseISO(day), "EEEE, MMMM d");
}

/** "Fri, Jan 8" for the `day` "2027-01-08". */
export function formatShortDay(day: string): string {
  return format(parseISO(day), "EEE, MMM d");
}

/** "January 2027" for the `month` "2027-01". */
export function formatMonth(month: string): string {
  return format(parseISO(month), "MMMM yyyy");
}

/** "Jan 8, 2027" for an ISO 8601 `instant`. */
export function formatDate(instant: string): string {
  return format(parseISO(instant), "MMM d, yyyy");
}
