import { commonText } from "@/i18n/common";
import type { ReactNode } from "react";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

type ErrorStateProps = {
  title?: string;
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
};

export function ErrorState({
  title = commonText.loadFailed,
  message,
  onRetry,
  isRetrying,
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="amber"
      title={title}
      hint={message}
      action={
        <Button
          variant="outline"
          isCompact
          icon="refresh"
          label={commonText.tryAgain}
          isLoading={isRetrying}
          onPress={onRetry}
        />
      }
    />
  );
}
