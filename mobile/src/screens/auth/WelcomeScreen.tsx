import { BenefitsCard } from "@/components/auth/BenefitsCard";
import { WelcomeHero } from "@/components/auth/WelcomeHero";
import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { ErrorText } from "@/components/common/ErrorText";
import { Screen } from "@/components/common/Screen";
import { useRuntime } from "@/context/runtimeContext";
import { useAction } from "@/hooks/common/useAction";
import { useOpenPrivacyPolicy } from "@/hooks/common/useOpenPrivacyPolicy";
import { authText } from "@/i18n/auth";
import { commonText } from "@/i18n/common";
import type { AuthScreenProps } from "@/navigation/routes";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { EraseDataButton } from "./EraseDataButton";

export function WelcomeScreen({ navigation }: AuthScreenProps<"Welcome">): ReactNode {
  const { auth, ports, views } = useRuntime();
  const isTokenExpired = useStore(auth.store, (state) => state.status === "tokenExpired");
  const appleSignIn = useAction(auth.signInWithApple);
  const openPrivacyPolicy = useOpenPrivacyPolicy();

  const footer = (
    <>
      <ErrorText message={appleSignIn.errorMessage} />
      {ports.appleSignIn && <views.AppleSignInButton onPress={() => appleSignIn.run()} />}
      <Button
        label={authText.createAccount}
        onPress={() => navigation.navigate("NewPassword", { purpose: "register" })}
      />
      <Button
        variant="outline"
        label={authText.signIn}
        onPress={() => navigation.navigate("SignIn")}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <WelcomeHero />
      {isTokenExpired ? (
        <Banner
          icon="key-outline"
          title={authText.expired.title}
          message={authText.expired.message}
          action={<EraseDataButton />}
        />
      ) : (
        <BenefitsCard />
      )}
      <Button
        variant="link"
        isCompact
        label={commonText.privacyPolicy}
        onPress={openPrivacyPolicy}
      />
    </Screen>
  );
}
