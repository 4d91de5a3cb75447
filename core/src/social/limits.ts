import { millisecondsInHour } from "date-fns/constants";

export const MAX_FRIENDS = 200;
export const MAX_OUTGOING_REQUESTS = 20;
export const NUDGE_COOLDOWN_MS = 12 * millisecondsInHour;
