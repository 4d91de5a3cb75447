import type { Clock } from "@/ports/clock";

export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`The platform did not respond in ${timeoutMs} ms`);
  }
}

/** Settles as `call` does, or rejects with `TimeoutError`. It does not cancel the call. */
export function waitWithTimeout<Result>(
  clock: Clock,
  call: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(timeoutMs, () => reject(new TimeoutError(timeoutMs)));
    call.then(resolve, reject).finally(cancelTimer);
  });
}
