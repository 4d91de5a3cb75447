import { commonText } from "@/i18n/common";
import type { ReactNode } from "react";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { ErrorText } from "./ErrorText";

type ConfirmDialogProps = {
  title: string;
  message: string;
  confirmLabel: string;
  isVisible: boolean;
  isPending: boolean;
  errorMessage: string | null;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Confirms a destructive action. `useConfirmation` provides the state props. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isVisible,
  isPending,
  errorMessage,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  if (!isVisible) return null;
  return (
    <Dialog label={title} onDismiss={onCancel}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText tone="muted">{message}</AppText>
      <ErrorText message={errorMessage} />
      <Button variant="danger" label={confirmLabel} isLoading={isPending} onPress={onConfirm} />
      <Button
        variant="outline"
        label={commonText.cancel}
        isDisabled={isPending}
        onPress={onCancel}
      />
    </Dialog>
  );
}
