import type { Clock } from "@/ports/clock";
import { millisecondsInMinute } from "date-fns/constants";

const SILENT_CALL_TIMEOUT_MS = 30_000;
/** For a call that waits for the user to pay or to enter a password. */
export const PROMPT_TIMEOUT_MS = 3 * millisecondsInMinute;

export class StoreTimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`The store did not respond in ${timeoutMs} ms`);
  }
}

/** Settles as `storeCall` does, or rejects with `StoreTimeoutError`. It does not cancel the call. */
export function waitForStore<Result>(
  clock: Clock,
  storeCall: Promise<Result>,
  timeoutMs = SILENT_CALL_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(timeoutMs, () => reject(new StoreTimeoutError(timeoutMs)));
    storeCall.then(resolve, reject).finally(cancelTimer);
  });
}
