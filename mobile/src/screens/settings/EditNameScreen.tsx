import { Button } from "@/components/common/Button";
import { ErrorText } from "@/components/common/ErrorText";
import { FormField } from "@/components/common/FormField";
import { Screen } from "@/components/common/Screen";
import { useAccount } from "@/context/accountContext";
import { useValidatedForm } from "@/hooks/common/useValidatedForm";
import { useCloseScreen } from "@/hooks/common/useCloseScreen";
import { useProfile } from "@/hooks/profile/useProfile";
import { commonText } from "@/i18n/common";
import { onboardingText } from "@/i18n/onboarding";
import { settingsText } from "@/i18n/settings";
import type { MainScreenProps } from "@/navigation/routes";
import { profileUpdateSchema } from "@unlatch/core/contract/users";
import type { ReactNode } from "react";

const text = onboardingText.profile;
const formSchema = profileUpdateSchema.pick({ displayName: true, username: true }).required();

export function EditNameScreen({ navigation }: MainScreenProps<"EditName">): ReactNode {
  const closeScreen = useCloseScreen();
  const { updateProfile } = useAccount().profile;
  const { displayName, username } = useProfile();
  const form = useValidatedForm({
    schema: formSchema,
    defaultValues: { displayName, username },
    onSubmit: (values) => updateProfile(values).then(closeScreen),
  });

  return (
    <Screen title={settingsText.editName} onBack={navigation.goBack}>
      <FormField
        control={form.control}
        name="displayName"
        label={text.displayName}
        autoCapitalize="words"
      />
      <FormField
        control={form.control}
        name="username"
        label={text.username}
        hint={text.usernameHint}
        onSubmitEditing={form.submitForm}
      />
      <ErrorText message={form.errorMessage} />
      <Button label={commonText.save} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </Screen>
  );
}
