import { useAccount } from "@/context/accountContext";
import { useRuntime } from "@/context/runtimeContext";
import { useAction, type Action } from "@/hooks/common/useAction";
import type { SetupProblem } from "@/utils/setupProblems";

/** Shows the system prompt for a missing permission, or opens Settings where none can appear. */
export function usePermissionFix(): Action<SetupProblem> {
  const { tracking } = useAccount();
  const { device } = useRuntime().ports;
  return useAction((problem: SetupProblem) => {
    if (problem === "notAuthorized") return tracking.requestAuthorization();
    if (problem === "servicesOff") return device.openSystemSettings("locationServices");
    const canPrompt = tracking.store.getState().locationAccess.permission === "undetermined";
    return canPrompt ? tracking.requestLocationAccess() : device.openSystemSettings("app");
  });
}
