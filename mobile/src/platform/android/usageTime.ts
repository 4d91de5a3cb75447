import type { UsageChange } from "../../../modules/app-shield/appShieldModule";

/** Returns the time in use from `startMs` to `endMs`. `changes` can begin before `startMs`. */
export function sumUsageMs(changes: UsageChange[], startMs: number, endMs: number): number {
  let totalMs = 0;
  for (const [index, change] of changes.entries()) {
    if (!change.isInUse) continue;
    const intervalStartMs = Math.max(change.atMs, startMs);
    const intervalEndMs = Math.min(changes[index + 1]?.atMs ?? endMs, endMs);
    totalMs += Math.max(0, intervalEndMs - intervalStartMs);
  }
  return totalMs;
}
