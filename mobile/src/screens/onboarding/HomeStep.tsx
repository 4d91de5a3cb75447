import { OnboardingFrame } from "@/components/onboarding/OnboardingFrame";
import { useHomeZoneButton } from "@/hooks/lock/useHomeZoneButton";
import { useHomeZoneDraft } from "@/hooks/lock/useHomeZoneDraft";
import { useTracking } from "@/hooks/lock/useTracking";
import { onboardingText } from "@/i18n/onboarding";
import { HomeZoneEditor } from "@/screens/lock/HomeZoneEditor";
import type { ReactNode } from "react";
import type { StepProps } from "./stepProps";

const text = onboardingText.home;

export function HomeStep({ onNext, onBack, errorMessage }: StepProps): ReactNode {
  const draft = useHomeZoneDraft();
  const isLocationDenied = useTracking().locationAccess.permission === "denied";
  const { buttonProps, errorMessage: zoneErrorMessage } = useHomeZoneButton(draft, onNext);

  return (
    <OnboardingFrame
      stepNumber={4}
      icon="home-outline"
      title={text.title}
      intro={text.intro}
      errorMessage={zoneErrorMessage ?? errorMessage}
      primaryButton={
        isLocationDenied ? { label: text.finishWithoutLocation, onPress: onNext } : buttonProps
      }
      secondaryButton={isLocationDenied ? undefined : { label: text.notAtHome, onPress: onNext }}
      onBack={onBack}
    >
      <HomeZoneEditor draft={draft} />
    </OnboardingFrame>
  );
}
