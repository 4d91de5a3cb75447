import { ErrorText } from "@/components/common/ErrorText";
import { ProblemBanner } from "@/components/lock/ProblemBanner";
import { useAccount } from "@/context/accountContext";
import { useAction } from "@/hooks/common/useAction";
import { usePermissionFix } from "@/hooks/lock/usePermissionFix";
import { useTracking } from "@/hooks/lock/useTracking";
import { useOnboardingStep } from "@/hooks/onboarding/useOnboardingStep";
import { listSetupProblems, type SetupProblem } from "@/utils/setupProblems";
import type { ReactNode } from "react";

type SetupBannersProps = { onNavigate: (route: "BlockedApps" | "HomeZone") => void };

export function SetupBanners({ onNavigate }: SetupBannersProps): ReactNode {
  const { tracking } = useAccount();
  const problems = listSetupProblems(useTracking());
  const onboardingStep = useOnboardingStep();
  const permissionFix = usePermissionFix();
  const fix = useAction(async (problem: SetupProblem) => {
    switch (problem) {
      case "newPhone":
        return onboardingStep.saveValue("screenTime");
      case "noApps":
        return onNavigate("BlockedApps");
      case "noHome":
        return onNavigate("HomeZone");
      case "switchedOff":
        return tracking.setLockEnabled(true);
      default:
        return permissionFix.run(problem);
    }
  });

  return (
    <>
      {problems.map((problem) => (
        <ProblemBanner key={problem} problem={problem} onFix={fix.run} />
      ))}
      <ErrorText message={fix.errorMessage ?? permissionFix.errorMessage} />
    </>
  );
}
