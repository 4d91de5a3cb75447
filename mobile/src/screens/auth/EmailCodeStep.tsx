import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { ErrorText } from "@/components/common/ErrorText";
import { FormField } from "@/components/common/FormField";
import { Screen } from "@/components/common/Screen";
import { useRuntime } from "@/context/runtimeContext";
import { useAction } from "@/hooks/common/useAction";
import { useValidatedForm } from "@/hooks/common/useValidatedForm";
import { authText } from "@/i18n/auth";
import { newPasswordRequestSchema } from "@unlatch/core/contract/auth";
import type { ReactNode } from "react";

const codeSchema = newPasswordRequestSchema.pick({ code: true });

type EmailCodeStepProps = {
  email: string;
  submitLabel: string;
  onSubmit: (code: string) => Promise<void>;
  onBack: () => void;
};

export function EmailCodeStep({
  email,
  submitLabel,
  onSubmit,
  onBack,
}: EmailCodeStepProps): ReactNode {
  const { auth } = useRuntime();
  const resend = useAction(() => auth.requestEmailCode(email).then(() => authText.codeResent));
  const form = useValidatedForm({
    schema: codeSchema,
    defaultValues: { code: "" },
    onSubmit: ({ code }) => onSubmit(code),
  });

  return (
    <Screen title={authText.codeTitle} onBack={onBack}>
      <AppText tone="muted">{authText.formatCodeIntro(email)}</AppText>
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
    </Screen>
  );
}
