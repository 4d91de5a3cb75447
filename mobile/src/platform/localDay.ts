/**
 * Returns the day of `timeMs` in the device's current time zone. Hermes caches the offset behind
 * `getDate` until the process ends, whereas `toLocaleDateString` reads the zone on each call.
 */
export function getLocalDay(timeMs: number): string {
  const date = new Date(timeMs);
  const year = date.toLocaleDateString("en-US", { year: "numeric" });
  const month = date.toLocaleDateString("en-US", { month: "numeric" });
  const day = date.toLocaleDateString("en-US", { day: "numeric" });
  return `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
}
