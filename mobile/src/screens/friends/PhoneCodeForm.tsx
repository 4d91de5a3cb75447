import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { ErrorText } from "@/components/common/ErrorText";
import { FormField } from "@/components/common/FormField";
import { useAction } from "@/hooks/common/useAction";
import { useValidatedForm } from "@/hooks/common/useValidatedForm";
import { usePhoneNumberActions } from "@/hooks/friends/usePhoneNumber";
import { phoneNumberText } from "@/i18n/friends";
import { phoneVerificationRequestSchema } from "@unlatch/core/contract/users";
import type { ReactNode } from "react";

const codeSchema = phoneVerificationRequestSchema.pick({ code: true });

type PhoneCodeFormProps = { phoneNumber: string; onVerified: () => void; onEditNumber: () => void };

export function PhoneCodeForm({
  phoneNumber,
  onVerified,
  onEditNumber,
}: PhoneCodeFormProps): ReactNode {
  const { sendCode, verifyCode } = usePhoneNumberActions();
  const resend = useAction(() => sendCode(phoneNumber).then(() => phoneNumberText.codeResent));
  const form = useValidatedForm({
    schema: codeSchema,
    defaultValues: { code: "" },
    onSubmit: ({ code }) => verifyCode(phoneNumber, code).then(onVerified),
  });

  return (
    <>
      <AppText tone="muted">{phoneNumberText.formatCodeIntro(phoneNumber)}</AppText>
      <FormField
        control={form.control}
        name="code"
        label={phoneNumberText.code}
        hint={resend.result}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <ErrorText message={form.errorMessage ?? resend.errorMessage} />
      <Button
        label={phoneNumberText.verify}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Button
        variant="outline"
        label={phoneNumberText.resendCode}
        isLoading={resend.isPending}
        onPress={resend.run}
      />
      <Button variant="link" label={phoneNumberText.editNumber} onPress={onEditNumber} />
    </>
  );
}
