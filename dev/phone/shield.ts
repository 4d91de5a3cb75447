import type { Clock } from "@/ports/clock";
import type { ScreenTime, ScreenTimeAuthorization } from "@/ports/screenTime";
import type { ShieldPlan } from "@unlatch/core/lock/shieldPlan";
import type { SimulatedPermissions } from "./permissions";
import type { PhoneState, PhoneStore } from "./phoneState";

/** The native side of blocking, which carries out a plan whether or not the app runs. */
export type SimulatedShield = {
  port: ScreenTime;
  isShielded(): boolean;
  selectApps(userId: string, appIds: string[]): void;
  /** While refused, `applyPlan` applies the current state and rejects if there are transitions. */
  setSchedulingRefused(isRefused: boolean): void;
  /** Sets the result of `getBlockedUsageMs`, which is null at first, as on iOS. */
  setBlockedUsageMs(usageMs: number | null): void;
  /** Makes past transitions permanent, so that setting the clock back does not undo them. */
  commitDueTransitions(): void;
};

function advancePlan({ isShielded, transitions }: ShieldPlan, timeMs: number): ShieldPlan {
  return {
    isShielded: transitions.findLast(({ atMs }) => atMs <= timeMs)?.isShielded ?? isShielded,
    transitions: transitions.filter(({ atMs }) => atMs > timeMs),
  };
}

function isShieldedAt({ shield, permissions }: PhoneState, timeMs: number): boolean {
  if (shield === null || permissions.screenTime !== "approved") return false;
  return advancePlan(shield.plan, timeMs).isShielded;
}

export function listBlockedAppIds(state: PhoneState, timeMs: number): string[] {
  if (state.shield === null || !isShieldedAt(state, timeMs)) return [];
  return state.selectedAppIdsByUser[state.shield.userId] ?? [];
}

export function createShield(
  store: PhoneStore,
  clock: Clock,
  permissions: SimulatedPermissions,
): SimulatedShield {
  let isSchedulingRefused = false;
  let blockedUsageMs: number | null = null;

  function getAuthorization(): ScreenTimeAuthorization {
    const status = store.getState().permissions.screenTime;
    return { status, missingPermissions: status === "approved" ? [] : ["screenTime"] };
  }

  function selectApps(userId: string, appIds: string[]): void {
    const { selectedAppIdsByUser } = store.getState();
    store.setState({ selectedAppIdsByUser: { ...selectedAppIdsByUser, [userId]: appIds } });
  }

  return {
    port: {
      getAuthorization: async () => getAuthorization(),
      async requestAuthorization() {
        await permissions.requestPermission("screenTime");
        return getAuthorization();
      },
      async applyPlan(userId, plan) {
        if (isSchedulingRefused && plan.transitions.length > 0) {
          store.setState({ shield: { userId, plan: { ...plan, transitions: [] } } });
          throw new Error("The system refused to schedule a shield transition");
        }
        store.setState({ shield: { userId, plan } });
      },
      removePlan: async () => store.setState({ shield: null }),
      getBlockedUsageMs: async () => blockedUsageMs,
      deleteSelection: async (userId) => selectApps(userId, []),
    },
    selectApps,
    isShielded: () => isShieldedAt(store.getState(), clock.getTimeMs()),
    setSchedulingRefused(isRefused) {
      isSchedulingRefused = isRefused;
    },
    setBlockedUsageMs(usageMs) {
      blockedUsageMs = usageMs;
    },
    commitDueTransitions() {
      const { shield } = store.getState();
      if (shield === null) return;
      store.setState({ shield: { ...shield, plan: advancePlan(shield.plan, clock.getTimeMs()) } });
    },
  };
}
