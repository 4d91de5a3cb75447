import type { TrackingView } from "@/services/tracking/types";
import type { LocationAccess } from "@unlatch/core/presence/types";

type BlockingProblem = "notAuthorized" | "noApps" | "switchedOff";
type LocationProblem = "servicesOff" | "locationDenied" | "imprecise" | "whileUsing";

export type SetupProblem = "newPhone" | "noHome" | BlockingProblem | LocationProblem;

/** Empty while the permission is undetermined: the user has refused nothing yet. */
export function listLocationProblems(access: LocationAccess): LocationProblem[] {
  if (!access.areServicesEnabled) return ["servicesOff"];
  if (access.permission === "denied") return ["locationDenied"];
  if (access.permission === "undetermined") return [];
  const problems: LocationProblem[] = [];
  if (access.permission === "whileUsing") problems.push("whileUsing");
  if (!access.isPrecise) problems.push("imprecise");
  return problems;
}

function listBlockingProblems(view: TrackingView): BlockingProblem[] {
  if (view.authorization.status !== "approved") return ["notAuthorized"];
  if (view.appCount === 0) return ["noApps"];
  return view.isLockEnabled ? [] : ["switchedOff"];
}

/** Lists what keeps the lock from working on its own, in the order to fix it. */
export function listSetupProblems(view: TrackingView): SetupProblem[] {
  const { homeZone, appCount, authorization, locationAccess } = view;
  const hasRefused = authorization.status === "denied" || locationAccess.permission === "denied";
  if (homeZone === null && appCount === 0 && !hasRefused) return ["newPhone"];

  const problems: SetupProblem[] = [
    ...listBlockingProblems(view),
    ...listLocationProblems(locationAccess),
  ];
  if (homeZone === null && locationAccess.permission !== "denied") problems.push("noHome");
  if (homeZone !== null && locationAccess.permission === "undetermined")
    problems.push("locationDenied");
  return problems;
}
