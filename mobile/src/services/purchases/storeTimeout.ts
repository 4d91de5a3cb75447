import type { Clock } from "@/ports/clock";
import { waitWithTimeout } from "@/services/timeout";
import { millisecondsInMinute } from "date-fns/constants";

const SILENT_CALL_TIMEOUT_MS = 30_000;
/** For a call that waits for the user to pay or to enter a password. */
export const PROMPT_TIMEOUT_MS = 3 * millisecondsInMinute;

export function waitForStore<Result>(
  clock: Clock,
  storeCall: Promise<Result>,
  timeoutMs = SILENT_CALL_TIMEOUT_MS,
): Promise<Result> {
  return waitWithTimeout(clock, storeCall, timeoutMs);
}
