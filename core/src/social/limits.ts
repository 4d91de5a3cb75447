import { millisecondsInHour } from "date-fns/constants";

export const MAX_FRIENDS = 200;
export const MAX_OUTGOING_REQUESTS = 20;
export const NUDGE_COOLDOWN_MS = 12 * millisecondsInHour;

/** A friend's profile shows the session days of this many weeks, the current one included. */
export const RECENT_WEEK_COUNT = 4;
