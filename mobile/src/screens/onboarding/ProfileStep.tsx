import { FormField } from "@/components/common/FormField";
import { OnboardingFrame } from "@/components/onboarding/OnboardingFrame";
import { StarterPicker } from "@/components/onboarding/StarterPicker";
import { useAccount } from "@/context/accountContext";
import { useRuntime } from "@/context/runtimeContext";
import { useAction } from "@/hooks/common/useAction";
import { useValidatedForm } from "@/hooks/common/useValidatedForm";
import { useOnboardingStep } from "@/hooks/onboarding/useOnboardingStep";
import { useProfile } from "@/hooks/profile/useProfile";
import { authText } from "@/i18n/auth";
import { onboardingText } from "@/i18n/onboarding";
import { suggestUsername } from "@/utils/username";
import { profileUpdateSchema } from "@unlatch/core/contract/users";
import { useState, type ReactNode } from "react";
import { Controller } from "react-hook-form";
import type { StepProps } from "./stepProps";

const text = onboardingText.profile;
const formSchema = profileUpdateSchema
  .pick({ displayName: true, username: true, characterId: true })
  .required();

export function ProfileStep({ onNext, errorMessage }: StepProps): ReactNode {
  const { auth } = useRuntime();
  const account = useAccount();
  const { onboarded, displayName, username, characterId } = useProfile();
  const step = useOnboardingStep();
  const signOut = useAction(auth.signOut);
  const [isUsernameEdited, setIsUsernameEdited] = useState(onboarded);
  const suggestedName = auth.getSuggestedName(account.userId) ?? "";
  const form = useValidatedForm({
    schema: formSchema,
    defaultValues: onboarded
      ? { displayName, username, characterId }
      : { displayName: suggestedName, username: suggestUsername(suggestedName), characterId },
    async onSubmit(values) {
      // The update marks the account as onboarded, so the step is stored first to stay resumable.
      await step.saveValue("profile");
      await account.profile.updateProfile(values);
      onNext();
    },
  });

  function updateSuggestedUsername(name: string): void {
    if (!isUsernameEdited) form.setValue("username", suggestUsername(name));
  }

  return (
    <OnboardingFrame
      stepNumber={1}
      icon="person-outline"
      title={text.title}
      intro={text.intro}
      errorMessage={form.errorMessage ?? errorMessage ?? signOut.errorMessage}
      secondaryButton={{
        label: authText.signOut,
        isLoading: signOut.isPending,
        onPress: signOut.run,
      }}
      primaryButton={{
        label: onboardingText.next,
        isLoading: form.isSubmitting,
        onPress: form.submitForm,
      }}
    >
      <FormField
        control={form.control}
        name="displayName"
        label={text.displayName}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={updateSuggestedUsername}
        onSubmitEditing={() => form.setFocus("username")}
      />
      <FormField
        control={form.control}
        name="username"
        label={text.username}
        hint={text.usernameHint}
        autoComplete="off"
        returnKeyType="done"
        onChangeText={() => setIsUsernameEdited(true)}
      />
      <Controller
        control={form.control}
        name="characterId"
        render={({ field }) => <StarterPicker selectedId={field.value} onSelect={field.onChange} />}
      />
    </OnboardingFrame>
  );
}
