import { daysInWeek, millisecondsInDay } from "date-fns/constants";

// A day is a calendar date, `YYYY-MM-DD`. The arithmetic runs in UTC, where every day has 24 hours,
// so no result depends on the time zone of the process.

export function getUtcDay(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 10);
}

export function addDays(day: string, dayCount: number): string {
  return getUtcDay(Date.parse(day) + dayCount * millisecondsInDay);
}

/** Negative when `toDay` is before `fromDay`. */
export function countDaysBetween(fromDay: string, toDay: string): number {
  return (Date.parse(toDay) - Date.parse(fromDay)) / millisecondsInDay;
}

/** Returns the Monday of the week that contains `day`. */
export function getWeekStart(day: string): string {
  const daysSinceMonday = (new Date(day).getUTCDay() + daysInWeek - 1) % daysInWeek;
  return addDays(day, -daysSinceMonday);
}

/** Returns the `YYYY-MM` month of `day`. */
export function getMonth(day: string): string {
  return day.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonth(getUtcDay(date.getTime()));
}
