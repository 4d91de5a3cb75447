import { useAccount } from "@/context/accountContext";
import { useAction } from "@/hooks/common/useAction";
import {
  ONBOARDING_STEPS,
  useOnboardingStep,
  type OnboardingStep,
} from "@/hooks/onboarding/useOnboardingStep";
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
  const { tracking } = useAccount();
  const { saveValue: saveStep } = useOnboardingStep();
  const { run: moveStep, errorMessage } = useAction((offset: 1 | -1) => {
    // The system picker lists no apps without authorization.
    const isAuthorized = tracking.store.getState().authorization.status === "approved";
    const steps = ONBOARDING_STEPS.filter(
      (name) => name !== "apps" || name === step || isAuthorized,
    );
    return saveStep(steps[steps.indexOf(step) + offset] ?? null);
  });

  useEffect(() => {
    if (Platform.OS !== "android" || step === "profile") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      moveStep(-1);
      return true;
    });
    return () => subscription.remove();
  }, [moveStep, step]);

  const Step = STEP_COMPONENTS[step];
  return (
    <Step onNext={() => moveStep(1)} onBack={() => moveStep(-1)} errorMessage={errorMessage} />
  );
}
