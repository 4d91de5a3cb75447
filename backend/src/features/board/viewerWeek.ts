import { getWeekStart } from "@unlatch/core/progress/calendar";
import type { ServerContext } from "../../common/context";
import { getDayInTimezone } from "../../common/timezones";

/** Returns the Monday of the current week in `viewerTimezone`. */
export function getViewerWeekStart({ clock }: ServerContext, viewerTimezone: string): string {
  return getWeekStart(getDayInTimezone(clock.getTimeMs(), viewerTimezone));
}
