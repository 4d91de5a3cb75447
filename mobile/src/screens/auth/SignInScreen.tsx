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
import { loginRequestSchema } from "@unlatch/core/contract/auth";
import type { ReactNode } from "react";

export function SignInScreen({ navigation }: AuthScreenProps<"SignIn">): ReactNode {
  const { auth } = useRuntime();
  const form = useValidatedForm({
    schema: loginRequestSchema,
    defaultValues: { email: "", password: "" },
    onSubmit: auth.signInWithPassword,
  });

  return (
    <Screen title={authText.signIn} onBack={navigation.goBack}>
      <AppText tone="muted">{authText.signInIntro}</AppText>
      <EmailField form={form} />
      <FormField
        control={form.control}
        name="password"
        label={authText.password}
        secureTextEntry
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
      <ErrorText message={form.errorMessage} />
      <Button label={authText.signIn} isLoading={form.isSubmitting} onPress={form.submitForm} />
      <Button
        variant="link"
        label={authText.forgotPassword}
        onPress={() =>
          navigation.navigate("NewPassword", { purpose: "reset", email: form.getValues("email") })
        }
      />
    </Screen>
  );
}
