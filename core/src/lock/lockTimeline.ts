import { z } from "zod";
import { advanceTracking, getNextDeadlineMs } from "./deadlines";
import { getLockStatus, lockStatusSchema } from "./lockStatus";
import type { TrackingState } from "./trackingState";

const MAX_HISTORY_LENGTH = 10;

export const lockEntrySchema = z.object({ atMs: z.number(), lock: lockStatusSchema });
export type LockEntry = z.infer<typeof lockEntrySchema>;

/** Returns the lock after each coming deadline of `state`, oldest first, assuming no input. */
export function forecastLock(state: TrackingState): LockEntry[] {
  const atMs = getNextDeadlineMs(state);
  if (atMs === Infinity) return [];
  const advanced = advanceTracking(state, atMs);
  return [{ atMs, lock: getLockStatus(advanced) }, ...forecastLock(advanced)];
}

/** Returns the lock at each deadline between two consecutive states, then the lock of `next`. */
export function getLockEntries(previous: TrackingState, next: TrackingState): LockEntry[] {
  const elapsedEntries = forecastLock(previous).filter(({ atMs }) => atMs <= next.updatedAtMs);
  return [...elapsedEntries, { atMs: next.updatedAtMs, lock: getLockStatus(next) }];
}

/** `history` is newest first. Returns it unchanged when `entry` repeats the latest reason. */
export function addLockEntry(history: LockEntry[], entry: LockEntry): LockEntry[] {
  if (history[0]?.lock.reason === entry.lock.reason) return history;
  return [entry, ...history].slice(0, MAX_HISTORY_LENGTH);
}
