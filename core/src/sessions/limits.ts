import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

export const MAX_SESSION_MS = 8 * millisecondsInHour;

export const MIN_COUNTED_MIN = 20;

/** How far a phone's clock may run ahead of the backend's. */
export const MAX_CLOCK_SKEW_MS = 5 * millisecondsInMinute;
