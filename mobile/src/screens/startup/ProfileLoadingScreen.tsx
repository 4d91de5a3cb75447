import { Button } from "@/components/common/Button";
import { ErrorState } from "@/components/common/ErrorState";
import { ErrorText } from "@/components/common/ErrorText";
import { LoadingState } from "@/components/common/LoadingState";
import { Screen } from "@/components/common/Screen";
import { useAccount } from "@/context/accountContext";
import { useRuntime } from "@/context/runtimeContext";
import { useAction } from "@/hooks/common/useAction";
import { authText } from "@/i18n/auth";
import { getErrorMessage } from "@/utils/errorMessage";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

/** Shown after the first sign-in on a device, until the profile has arrived. */
export function ProfileLoadingScreen(): ReactNode {
  const { error, refetch } = useQuery({
    queryKey: ["initialProfile"],
    queryFn: useAccount().profile.refreshProfile,
  });
  const signOut = useAction(useRuntime().auth.signOut);
  return (
    <Screen title={authText.appName}>
      {error ? (
        <>
          <ErrorState
            title={authText.accountLoadFailed}
            message={getErrorMessage(error)}
            onRetry={refetch}
          />
          <Button
            variant="link"
            label={authText.signOut}
            isLoading={signOut.isPending}
            onPress={signOut.run}
          />
          <ErrorText message={signOut.errorMessage} />
        </>
      ) : (
        <LoadingState label={authText.loadingAccount} />
      )}
    </Screen>
  );
}
