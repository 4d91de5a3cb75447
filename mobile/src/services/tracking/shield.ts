import type { AccountContext } from "@/services/types";
import { getLockStatus } from "@unlatch/core/lock/lockStatus";
import { getShieldPlan, type ShieldPlan } from "@unlatch/core/lock/shieldPlan";
import type { TrackingState } from "@unlatch/core/lock/trackingState";

/** The only caller of `screenTime.applyPlan` and `screenTime.removePlan`. */
export type Shield = {
  /** Rejects when a transition cannot be scheduled. */
  applyFullPlan(state: TrackingState): Promise<void>;
  /** When a transition cannot be scheduled, applies the present lock without transitions. */
  applyPlanWithFallback(state: TrackingState): Promise<void>;
  /** Makes the next call reach the platform even if the plan is unchanged. */
  invalidatePlan(): void;
  removePlan(): Promise<void>;
};

export function createShield({ ports, userId }: AccountContext): Shield {
  // Location updates arrive every second, and each plan restarts native monitors.
  let appliedPlanJson: string | null = null;

  async function applyPlan(plan: ShieldPlan | null): Promise<void> {
    const planJson = JSON.stringify(plan);
    if (planJson === appliedPlanJson) return;
    appliedPlanJson = planJson;
    try {
      await (plan ? ports.screenTime.applyPlan(userId, plan) : ports.screenTime.removePlan());
    } catch (error) {
      appliedPlanJson = null;
      throw error;
    }
  }

  return {
    applyFullPlan: (state) => applyPlan(getShieldPlan(state, ports.clock.getTimeMs())),
    async applyPlanWithFallback(state) {
      if (getLockStatus(state).state === "off") return applyPlan(null);
      const plan = getShieldPlan(state, ports.clock.getTimeMs());
      try {
        await applyPlan(plan);
      } catch (error) {
        ports.reportError(error);
        await applyPlan({ ...plan, transitions: [] });
      }
    },
    invalidatePlan() {
      appliedPlanJson = null;
    },
    removePlan: () => applyPlan(null),
  };
}
