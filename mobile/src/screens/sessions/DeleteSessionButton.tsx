import { Button } from "@/components/common/Button";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { ErrorText } from "@/components/common/ErrorText";
import { useAccount } from "@/context/accountContext";
import { useAction } from "@/hooks/common/useAction";
import { useConfirmation } from "@/hooks/common/useConfirmation";
import { useSessions } from "@/hooks/sessions/useSessions";
import { sessionText } from "@/i18n/sessions";
import type { SessionView } from "@/services/sessions/types";
import type { ReactNode } from "react";

type DeleteSessionButtonProps = { session: SessionView; onDeleted: () => void };

export function DeleteSessionButton({ session, onDeleted }: DeleteSessionButtonProps): ReactNode {
  const { sessions } = useAccount();
  const { currentStreak } = useSessions().progress;
  const deletion = useConfirmation(() => sessions.deleteSession(session).then(onDeleted));
  const preview = useAction(async () => {
    const { lostXp, streakAfter } = await sessions.previewDeletion(session);
    deletion.openDialog();
    return sessionText.formatDeletionLoss(lostXp, currentStreak, streakAfter);
  });

  return (
    <>
      <Button
        variant="dangerOutline"
        icon="trash-outline"
        label={sessionText.delete}
        isLoading={preview.isPending}
        onPress={preview.run}
      />
      <ErrorText message={preview.errorMessage} />
      {preview.result !== undefined && (
        <ConfirmDialog
          title={sessionText.deleteTitle}
          message={preview.result}
          confirmLabel={sessionText.deleteConfirm}
          {...deletion.dialogProps}
        />
      )}
    </>
  );
}
