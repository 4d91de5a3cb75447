import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { useAccount } from "@/context/accountContext";
import { useConfirmation } from "@/hooks/common/useConfirmation";
import { useCurrentTimeMs } from "@/hooks/common/useCurrentTimeMs";
import { useTracking } from "@/hooks/lock/useTracking";
import { sessionText } from "@/i18n/sessions";
import type { SessionView } from "@/services/sessions/types";
import { formatTimer } from "@/utils/format";
import { getDurationMin } from "@unlatch/core/sessions/duration";
import { MIN_COUNTED_MIN } from "@unlatch/core/sessions/limits";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

export function LiveSessionCard({ session }: { session: SessionView }): ReactNode {
  const { tracking, sessions } = useAccount();
  const isFromThisDevice = useTracking().liveSession?.id === session.id;
  const nowMs = useCurrentTimeMs(1000);
  const ending = useConfirmation(() =>
    isFromThisDevice
      ? tracking.endSession()
      : sessions.recordSession({ ...session, status: "ended", endMs: nowMs }),
  );
  const wouldCount = getDurationMin({ ...session, endMs: nowMs }) >= MIN_COUNTED_MIN;

  return (
    <Card isLead>
      <AppText variant="label" tone="green" isCentered>
        {sessionText.inProgress}
      </AppText>
      <AppText role="timer" variant="display" isCentered style={styles.timer}>
        {formatTimer(nowMs - session.startMs)}
      </AppText>
      <AppText variant="caption" tone="muted" isCentered>
        {isFromThisDevice ? sessionText.liveHint : sessionText.otherPhoneHint}
      </AppText>
      <Button
        variant="outline"
        icon="stop"
        label={sessionText.endSession}
        onPress={ending.openDialog}
      />
      <ConfirmDialog
        title={sessionText.endTitle}
        message={wouldCount ? sessionText.endMessage : sessionText.endTooShortMessage}
        confirmLabel={sessionText.endConfirm}
        {...ending.dialogProps}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ timer: { fontVariant: ["tabular-nums"] } });
