import { Button } from "@/components/common/Button";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { useRuntime } from "@/context/runtimeContext";
import { useConfirmation } from "@/hooks/common/useConfirmation";
import { useSessions } from "@/hooks/sessions/useSessions";
import { settingsText as text } from "@/i18n/settings";
import type { ReactNode } from "react";

export function AccountActions(): ReactNode {
  const { auth } = useRuntime();
  const { pendingCount } = useSessions();
  const signOut = useConfirmation(auth.signOut);
  const deletion = useConfirmation(auth.deleteAccount);

  return (
    <>
      <Button variant="dangerOutline" label={text.signOut} onPress={signOut.openDialog} />
      <Button variant="danger" label={text.deleteAccount} onPress={deletion.openDialog} />
      <ConfirmDialog
        title={text.signOutTitle}
        message={text.formatSignOutMessage(pendingCount)}
        confirmLabel={text.signOut}
        {...signOut.dialogProps}
      />
      <ConfirmDialog
        title={text.deleteTitle}
        message={text.deleteMessage}
        confirmLabel={text.deleteConfirm}
        {...deletion.dialogProps}
      />
    </>
  );
}
