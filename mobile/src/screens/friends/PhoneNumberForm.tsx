import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { ErrorText } from "@/components/common/ErrorText";
import { FormField } from "@/components/common/FormField";
import { usePhoneNumberForm } from "@/hooks/friends/usePhoneNumber";
import { phoneNumberText } from "@/i18n/friends";
import { useState, type ReactNode } from "react";
import { PhoneCodeForm } from "./PhoneCodeForm";

/** Takes a phone number, and then the code that was sent to it. */
export function PhoneNumberForm({ onVerified }: { onVerified: () => void }): ReactNode {
  const [pendingNumber, setPendingNumber] = useState<string | null>(null);
  const form = usePhoneNumberForm(setPendingNumber);

  if (pendingNumber !== null) {
    return (
      <PhoneCodeForm
        phoneNumber={pendingNumber}
        onVerified={onVerified}
        onEditNumber={() => setPendingNumber(null)}
      />
    );
  }
  return (
    <>
      <AppText tone="muted">{phoneNumberText.intro}</AppText>
      <FormField
        control={form.control}
        name="phoneNumber"
        label={phoneNumberText.number}
        hint={phoneNumberText.numberHint}
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
      <ErrorText message={form.errorMessage} />
      <Button
        label={phoneNumberText.sendCode}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
