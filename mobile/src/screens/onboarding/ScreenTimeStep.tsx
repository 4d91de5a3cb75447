import { Banner } from "@/components/common/Banner";
import { IconTile } from "@/components/common/IconTile";
import { ListGroup } from "@/components/common/ListGroup";
import { ListRow } from "@/components/common/ListRow";
import { LockIllustration } from "@/components/onboarding/LockIllustration";
import { OnboardingFrame } from "@/components/onboarding/OnboardingFrame";
import { useAccount } from "@/context/accountContext";
import { useAction } from "@/hooks/common/useAction";
import { useTracking } from "@/hooks/lock/useTracking";
import { lockText } from "@/i18n/lock";
import { onboardingText } from "@/i18n/onboarding";
import type { ReactNode } from "react";
import type { StepProps } from "./stepProps";

const text = onboardingText.screenTime;
const refusalText = lockText.problems.notAuthorized;

export function ScreenTimeStep({ onNext, onBack, errorMessage }: StepProps): ReactNode {
  const { tracking } = useAccount();
  const { missingPermissions } = useTracking().authorization;
  const [nextPermission] = missingPermissions;
  const request = useAction(async () => {
    await tracking.requestAuthorization();
    if (tracking.store.getState().authorization.status === "approved") onNext();
    return nextPermission;
  });
  const wasRefused = nextPermission !== undefined && request.result === nextPermission;
  const primaryButton = nextPermission
    ? {
        label: wasRefused ? refusalText.action : lockText.permissions[nextPermission].action,
        isLoading: request.isPending,
        onPress: request.run,
      }
    : { label: onboardingText.next, onPress: onNext };

  return (
    <OnboardingFrame
      stepNumber={2}
      icon="hourglass-outline"
      title={text.title}
      intro={text.intro}
      errorMessage={request.errorMessage ?? errorMessage}
      primaryButton={primaryButton}
      secondaryButton={nextPermission && { label: text.skip, onPress: onNext }}
      onBack={onBack}
    >
      {wasRefused && (
        <Banner
          icon="alert-circle-outline"
          title={refusalText.title}
          message={refusalText.message}
        />
      )}
      {nextPermission ? (
        <ListGroup>
          {missingPermissions.map((permission) => (
            <ListRow
              key={permission}
              title={lockText.permissions[permission].title}
              subtitle={lockText.permissions[permission].detail}
              leading={<IconTile icon="shield-checkmark-outline" />}
            />
          ))}
        </ListGroup>
      ) : (
        <Banner icon="checkmark-circle" tone="green" title={lockText.authorized} />
      )}
      {!wasRefused && <LockIllustration />}
    </OnboardingFrame>
  );
}
