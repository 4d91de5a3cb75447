import { useAction } from "@/hooks/common/useAction";
import { useTracking } from "@/hooks/lock/useTracking";
import { useOnboardingStep, type OnboardingStep } from "@/hooks/onboarding/useOnboardingStep";
import { useEffect, type ReactNode } from "react";
import { BackHandler, Platform } from "react-native";
import { AppsStep } from "./AppsStep";
import { HomeStep } from "./HomeStep";
import { ProfileStep } from "./ProfileStep";
import { ScreenTimeStep } from "./ScreenTimeStep";

const STEP_COMPONENTS = {
  profile: ProfileStep,
  screenTime: ScreenTimeStep,
  apps: AppsStep,
  home: HomeStep,
};

export function OnboardingScreen({ step }: { step: OnboardingStep }): ReactNode {
  const { run: goToStep, errorMessage } = useAction(useOnboardingStep().saveValue);
  // The system picker lists no apps without authorization.
  const isAuthorized = useTracking().authorization.status === "approved";
  const steps: OnboardingStep[] =
    isAuthorized || step === "apps"
      ? ["profile", "screenTime", "apps", "home"]
      : ["profile", "screenTime", "home"];
  const previousStep = steps[steps.indexOf(step) - 1] ?? null;
  const nextStep = steps[steps.indexOf(step) + 1] ?? null;

  useEffect(() => {
    if (Platform.OS !== "android" || previousStep === null) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      goToStep(previousStep);
      return true;
    });
    return () => subscription.remove();
  }, [goToStep, previousStep]);

  const Step = STEP_COMPONENTS[step];
  return (
    <Step
      onNext={() => goToStep(nextStep)}
      onBack={() => goToStep(previousStep)}
      errorMessage={errorMessage}
    />
  );
}
