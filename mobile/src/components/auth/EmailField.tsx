import { FormField } from "@/components/common/FormField";
import type { ValidatedForm } from "@/hooks/common/useValidatedForm";
import { authText } from "@/i18n/auth";
import type { LoginRequest } from "@unlatch/core/contract/auth";
import type { ReactNode } from "react";

export function EmailField({ form }: { form: ValidatedForm<LoginRequest> }): ReactNode {
  return (
    <FormField
      control={form.control}
      name="email"
      label={authText.email}
      inputMode="email"
      autoComplete="email"
      // Password managers match a saved login on this content type.
      textContentType="username"
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={() => form.setFocus("password")}
    />
  );
}
