import { AppSelectionCard } from "@/components/lock/AppSelectionCard";
import { LockIllustration } from "@/components/onboarding/LockIllustration";
import { OnboardingFrame } from "@/components/onboarding/OnboardingFrame";
import { useTracking } from "@/hooks/lock/useTracking";
import { lockText } from "@/i18n/lock";
import { onboardingText } from "@/i18n/onboarding";
import { AppPickerModal } from "@/screens/lock/AppPickerModal";
import { useState, type ReactNode } from "react";
import type { StepProps } from "./stepProps";

export function AppsStep({ onNext, onBack, errorMessage }: StepProps): ReactNode {
  const { appCount } = useTracking();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);
  const hasApps = appCount > 0;

  return (
    <OnboardingFrame
      stepNumber={3}
      icon="lock-closed-outline"
      {...onboardingText.apps}
      errorMessage={errorMessage}
      primaryButton={
        hasApps
          ? { label: onboardingText.next, onPress: onNext }
          : { label: lockText.apps.choose, onPress: openPicker }
      }
      secondaryButton={hasApps ? undefined : { label: onboardingText.skip, onPress: onNext }}
      onBack={onBack}
    >
      <AppSelectionCard appCount={appCount} onEdit={openPicker} />
      {isPickerOpen && <AppPickerModal onClose={() => setIsPickerOpen(false)} />}
      <LockIllustration />
    </OnboardingFrame>
  );
}
