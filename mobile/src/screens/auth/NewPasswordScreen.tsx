import { EmailField } from "@/components/auth/EmailField";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { ErrorText } from "@/components/common/ErrorText";
import { FormField } from "@/components/common/FormField";
import { Screen } from "@/components/common/Screen";
import { useRuntime } from "@/context/runtimeContext";
import { useValidatedForm } from "@/hooks/common/useValidatedForm";
import { authText } from "@/i18n/auth";
import type { AuthScreenProps } from "@/navigation/routes";
import { usePreventRemove } from "@react-navigation/native";
import { newPasswordRequestSchema, type LoginRequest } from "@unlatch/core/contract/auth";
import { useState, type ReactNode } from "react";
import { VerificationCodeForm } from "./VerificationCodeForm";

const credentialsSchema = newPasswordRequestSchema.omit({ code: true });

/** Registration and password reset: both set a password and confirm it with an emailed code. */
export function NewPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<"NewPassword">): ReactNode {
  const { purpose, email = "" } = route.params;
  const { auth } = useRuntime();
  const [credentials, setCredentials] = useState<LoginRequest | null>(null);
  const form = useValidatedForm({
    schema: credentialsSchema,
    defaultValues: { email, password: "" },
    async onSubmit(values) {
      await auth.requestEmailCode(values.email);
      setCredentials(values);
    },
  });
  usePreventRemove(credentials !== null, () => setCredentials(null));
  const text = authText[purpose];

  if (credentials) {
    const submitRequest = purpose === "register" ? auth.registerAccount : auth.resetPassword;
    return (
      <Screen title={authText.codeTitle} onBack={navigation.goBack}>
        <VerificationCodeForm
          recipient={credentials.email}
          submitLabel={text.submit}
          onSubmit={(code) => submitRequest({ ...credentials, code })}
          onResend={auth.requestEmailCode}
        />
      </Screen>
    );
  }

  return (
    <Screen title={text.title} onBack={navigation.goBack}>
      <AppText tone="muted">{text.intro}</AppText>
      <EmailField form={form} />
      <FormField
        control={form.control}
        name="password"
        label={text.passwordLabel}
        hint={authText.passwordHint}
        secureTextEntry
        autoComplete="new-password"
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
      <ErrorText message={form.errorMessage} />
      <Button label={authText.sendCode} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </Screen>
  );
}
