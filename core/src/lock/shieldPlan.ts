import { advanceTracking } from "./deadlines";
import { getLockStatus } from "./lockStatus";
import { forecastLock } from "./lockTimeline";
import type { TrackingState } from "./trackingState";

/** Whether apps are shielded now, and the changes to apply if the app does not run again. */
export type ShieldPlan = {
  isShielded: boolean;
  /** In ascending order of `atMs`, all in the future. */
  transitions: { atMs: number; isShielded: boolean }[];
};

export function getShieldPlan(state: TrackingState, nowMs: number): ShieldPlan {
  const current = advanceTracking(state, nowMs);
  const plan: ShieldPlan = {
    isShielded: getLockStatus(current).state === "locked",
    transitions: [],
  };
  for (const { atMs, lock } of forecastLock(current)) {
    const wasShielded = (plan.transitions.at(-1) ?? plan).isShielded;
    const isShielded = lock.state === "locked";
    if (isShielded !== wasShielded) plan.transitions.push({ atMs, isShielded });
  }
  return plan;
}
