import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { blockText } from "@/i18n/friends";
import type { ComponentProps, ReactNode } from "react";

type BlockDialogProps = Omit<
  ComponentProps<typeof ConfirmDialog>,
  "title" | "message" | "confirmLabel"
> & { name: string };

export function BlockDialog({ name, ...dialogProps }: BlockDialogProps): ReactNode {
  return (
    <ConfirmDialog
      title={blockText.formatConfirmTitle(name)}
      message={blockText.confirmMessage}
      confirmLabel={blockText.block}
      {...dialogProps}
    />
  );
}
