import { Button } from "@/components/common/Button";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { useRuntime } from "@/context/runtimeContext";
import { useConfirmation } from "@/hooks/common/useConfirmation";
import { authText } from "@/i18n/auth";
import type { ReactNode } from "react";

export function EraseDataButton(): ReactNode {
  const { openDialog, dialogProps } = useConfirmation(useRuntime().auth.eraseDeviceData);
  return (
    <>
      <Button variant="dangerOutline" isCompact label={authText.erase} onPress={openDialog} />
      <ConfirmDialog {...authText.eraseDialog} {...dialogProps} />
    </>
  );
}
