import { daysInWeek } from "date-fns/constants";
import { addDays } from "../progress/calendar";

/** A friend's profile shows the session days of this many weeks, the current one included. */
export const RECENT_WEEK_COUNT = 4;

/** `weekStart` is the Monday of the current week. */
export function getFirstRecentDay(weekStart: string): string {
  return addDays(weekStart, -(RECENT_WEEK_COUNT - 1) * daysInWeek);
}

/** Returns the days of each recent week, oldest first. */
export function listRecentWeeks(weekStart: string): string[][] {
  const firstDay = getFirstRecentDay(weekStart);
  return Array.from({ length: RECENT_WEEK_COUNT }, (_, weekIndex) =>
    Array.from({ length: daysInWeek }, (_, dayIndex) =>
      addDays(firstDay, weekIndex * daysInWeek + dayIndex),
    ),
  );
}
