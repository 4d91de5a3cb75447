import { ErrorState } from "@/components/common/ErrorState";
import { Screen } from "@/components/common/Screen";
import { authText } from "@/i18n/auth";
import { EraseDataButton } from "@/screens/auth/EraseDataButton";
import type { ReactNode } from "react";

export function StorageErrorScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <Screen title={authText.appName}>
      <ErrorState
        title={authText.storageErrorTitle}
        message={authText.storageErrorMessage}
        onRetry={onRetry}
      />
      <EraseDataButton />
    </Screen>
  );
}
