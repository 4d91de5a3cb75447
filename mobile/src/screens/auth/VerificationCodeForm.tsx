import { Button } from "@/components/common/Button";
import { ErrorText } from "@/components/common/ErrorText";
import { FormField } from "@/components/common/FormField";
import { AppText } from "@/components/common/AppText";
import { useAction } from "@/hooks/common/useAction";
import { useValidatedForm } from "@/hooks/common/useValidatedForm";
import { authText } from "@/i18n/auth";
import { verificationCodeSchema } from "@unlatch/core/contract/fields";
import type { ReactNode } from "react";
import { z } from "zod";

const formSchema = z.object({ code: verificationCodeSchema });

type VerificationCodeFormProps = {
  /** The email address or phone number that received the code. */
  recipient: string;
  submitLabel: string;
  onSubmit: (code: string) => Promise<unknown>;
  onResend: (recipient: string) => Promise<unknown>;
};

export function VerificationCodeForm({
  recipient,
  submitLabel,
  onSubmit,
  onResend,
}: VerificationCodeFormProps): ReactNode {
  const resend = useAction(() => onResend(recipient).then(() => authText.codeResent));
  const form = useValidatedForm({
    schema: formSchema,
    defaultValues: { code: "" },
    onSubmit: ({ code }) => onSubmit(code),
  });

  return (
    <>
      <AppText tone="muted">{authText.formatCodeIntro(recipient)}</AppText>
      <FormField
        control={form.control}
        name="code"
        label={authText.code}
        hint={resend.result}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <ErrorText message={form.errorMessage ?? resend.errorMessage} />
      <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
      <Button
        variant="link"
        label={authText.resendCode}
        isLoading={resend.isPending}
        onPress={resend.run}
      />
    </>
  );
}
