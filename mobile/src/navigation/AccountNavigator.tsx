import { useAccount } from "@/context/accountContext";
import { useOnboardingStep } from "@/hooks/onboarding/useOnboardingStep";
import { OnboardingScreen } from "@/screens/onboarding/OnboardingScreen";
import { ProfileLoadingScreen } from "@/screens/startup/ProfileLoadingScreen";
import { StorageErrorScreen } from "@/screens/startup/StorageErrorScreen";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { MainNavigator } from "./MainNavigator";

export function AccountNavigator(): ReactNode {
  const isOnboarded = useStore(useAccount().profile.store, (state) => state.profile?.onboarded);
  const step = useOnboardingStep();

  if (isOnboarded === undefined) return <ProfileLoadingScreen />;
  if (step.isUnreadable) return <StorageErrorScreen onRetry={step.reloadValue} />;
  if (step.value === undefined) return null;
  if (isOnboarded && step.value === null) return <MainNavigator />;
  return <OnboardingScreen step={isOnboarded && step.value ? step.value : "profile"} />;
}
