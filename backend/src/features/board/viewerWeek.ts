import { getUtcDay, getWeekStart } from "@unlatch/core/progress/calendar";
import { millisecondsInHour } from "date-fns/constants";
import { eq } from "drizzle-orm";
import type { ServerContext } from "../../common/context";
import { getDayInTimezone } from "../../common/timezones";
import { users } from "../users/tables";

const MIN_UTC_OFFSET_MS = -12 * millisecondsInHour;
const MAX_UTC_OFFSET_MS = 14 * millisecondsInHour;

/** Returns the Monday of the current week in the time zone of `viewerId`. */
export async function getViewerWeekStart(
  { db, clock }: ServerContext,
  viewerId: string,
): Promise<string> {
  const nowMs = clock.getTimeMs();
  const earliestWeekStart = getWeekStart(getUtcDay(nowMs + MIN_UTC_OFFSET_MS));
  const latestWeekStart = getWeekStart(getUtcDay(nowMs + MAX_UTC_OFFSET_MS));
  // All time zones are in the same week for 142 of its 168 hours, which saves a query.
  if (earliestWeekStart === latestWeekStart) return earliestWeekStart;

  const [viewer] = await db
    .select({ timezone: users.timezone })
    .from(users)
    .where(eq(users.id, viewerId));
  return getWeekStart(getDayInTimezone(nowMs, viewer?.timezone ?? "UTC"));
}
