import type { ShieldPlan } from "@unlatch/core/lock/shieldPlan";
import type { Action, DateComponents, DeviceActivitySchedule } from "react-native-device-activity";

// DeviceActivity rejects an interval shorter than 15 minutes.
const INTERVAL_MS = 16 * 60_000;
// Without it, a start callback that comes slightly early is skipped until the interval ends.
const EARLY_CALLBACK_TOLERANCE_MS = 2000;

type Transition = ShieldPlan["transitions"][number];

/** An interval that starts at a transition. Its end is the fallback for a missed start callback. */
export type Monitor = {
  activityName: string;
  schedule: DeviceActivitySchedule;
  startActions: Action[];
  endActions: Action[];
};

/** The explicit offset keeps the instant fixed across a change of time zone or daylight saving. */
function toDateComponents(timeMs: number, utcOffsetSeconds: number): DateComponents {
  const localTime = new Date(timeMs + utcOffsetSeconds * 1000);
  return {
    year: localTime.getUTCFullYear(),
    month: localTime.getUTCMonth() + 1,
    day: localTime.getUTCDate(),
    hour: localTime.getUTCHours(),
    minute: localTime.getUTCMinutes(),
    second: localTime.getUTCSeconds(),
    timeZoneOffsetInSeconds: utcOffsetSeconds,
  };
}

function toAction({ atMs, isShielded }: Transition, selectionId: string): Action {
  const neverTriggerBefore = new Date(atMs - EARLY_CALLBACK_TOLERANCE_MS);
  return isShielded
    ? { type: "blockSelection", familyActivitySelectionId: selectionId, neverTriggerBefore }
    : { type: "resetBlocks", neverTriggerBefore };
}

/**
 * Returns the actions of the transition in effect at `callbackMs` and of all later ones. The
 * extension runs the due actions in order, so a late callback cannot undo a later transition.
 */
function createActions(plan: ShieldPlan, callbackMs: number, selectionId: string): Action[] {
  const dueCount = plan.transitions.filter(({ atMs }) => atMs <= callbackMs).length;
  return plan.transitions
    .slice(dueCount - 1)
    .map((transition) => toAction(transition, selectionId));
}

/** Returns one monitor per transition. Equal transition times give equal activity names. */
export function createMonitors(plan: ShieldPlan, selectionId: string): Monitor[] {
  return plan.transitions.map(({ atMs }) => {
    const startMs = Math.ceil(atMs / 1000) * 1000;
    const endMs = startMs + INTERVAL_MS;
    const utcOffsetSeconds = -60 * new Date(startMs).getTimezoneOffset();
    return {
      // The library splits its storage keys at underscores, so the name has none.
      activityName: `transition-${startMs}`,
      schedule: {
        intervalStart: toDateComponents(startMs, utcOffsetSeconds),
        intervalEnd: toDateComponents(endMs, utcOffsetSeconds),
        repeats: false,
      },
      startActions: createActions(plan, startMs, selectionId),
      endActions: createActions(plan, endMs, selectionId),
    };
  });
}
