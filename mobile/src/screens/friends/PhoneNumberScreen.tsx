import { Button } from "@/components/common/Button";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { EmptyState } from "@/components/common/EmptyState";
import { Screen } from "@/components/common/Screen";
import { useConfirmation } from "@/hooks/common/useConfirmation";
import { usePhoneNumberActions } from "@/hooks/friends/usePhoneNumber";
import { useProfile } from "@/hooks/profile/useProfile";
import { phoneNumberText } from "@/i18n/friends";
import type { MainScreenProps } from "@/navigation/routes";
import { useState, type ReactNode } from "react";
import { PhoneNumberForm } from "./PhoneNumberForm";

export function PhoneNumberScreen({ navigation }: MainScreenProps<"PhoneNumber">): ReactNode {
  const { hasPhoneNumber } = useProfile();
  const [isReplacingNumber, setIsReplacingNumber] = useState(false);
  const removal = useConfirmation(usePhoneNumberActions().removeNumber);

  return (
    <Screen title={phoneNumberText.title} onBack={navigation.goBack}>
      {hasPhoneNumber && !isReplacingNumber ? (
        <>
          <EmptyState
            icon="checkmark-circle-outline"
            tone="green"
            title={phoneNumberText.verified}
            hint={phoneNumberText.verifiedHint}
          />
          <Button
            variant="outline"
            label={phoneNumberText.editNumber}
            onPress={() => setIsReplacingNumber(true)}
          />
          <Button
            variant="dangerOutline"
            label={phoneNumberText.remove}
            onPress={removal.openDialog}
          />
        </>
      ) : (
        <PhoneNumberForm onVerified={() => setIsReplacingNumber(false)} />
      )}
      <ConfirmDialog
        title={phoneNumberText.removeTitle}
        message={phoneNumberText.removeMessage}
        confirmLabel={phoneNumberText.confirmRemove}
        {...removal.dialogProps}
      />
    </Screen>
  );
}
