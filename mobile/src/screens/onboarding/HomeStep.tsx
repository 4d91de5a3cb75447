import { OnboardingFrame } from "@/components/onboarding/OnboardingFrame";
import { useAction } from "@/hooks/common/useAction";
import { useHomeZoneDraft } from "@/hooks/lock/useHomeZoneDraft";
import { useTracking } from "@/hooks/lock/useTracking";
import { commonText } from "@/i18n/common";
import { onboardingText } from "@/i18n/onboarding";
import { HomeZoneEditor } from "@/screens/lock/HomeZoneEditor";
import type { ReactNode } from "react";
import type { StepProps } from "./stepProps";

const text = onboardingText.home;

export function HomeStep({ onNext, onBack, errorMessage }: StepProps): ReactNode {
  const draft = useHomeZoneDraft();
  const isLocationDenied = useTracking().locationAccess.permission === "denied";
  const save = useAction(() => draft.saveZone().then(onNext));

  return (
    <OnboardingFrame
      stepNumber={4}
      icon="home-outline"
      title={text.title}
      intro={text.intro}
      errorMessage={save.errorMessage ?? errorMessage}
      primaryButton={{
        label: commonText.save,
        isDisabled: draft.center === null,
        isLoading: save.isPending,
        onPress: save.run,
      }}
      skipButton={{
        label: isLocationDenied ? text.finishWithoutLocation : text.notAtHome,
        onPress: onNext,
      }}
      onBack={onBack}
    >
      <HomeZoneEditor draft={draft} />
    </OnboardingFrame>
  );
}
