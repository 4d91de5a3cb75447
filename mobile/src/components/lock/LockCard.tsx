import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Chip } from "@/components/common/Chip";
import { Icon } from "@/components/common/Icon";
import { getTintStyle } from "@/components/common/tint";
import { Touchable } from "@/components/common/Touchable";
import { MIN_TOUCH_SIZE, radii, spacing } from "@/config/theme";
import { lockText } from "@/i18n/lock";
import type { TrackingView } from "@/services/tracking/types";
import { formatTimer } from "@/utils/format";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LOCK_APPEARANCE } from "./lockAppearance";

type LockCardProps = Pick<TrackingView, "lock" | "pendingCrossing"> & {
  nowMs: number;
  onExplain: () => void;
  onPause: () => void;
};

export function LockCard({
  lock,
  pendingCrossing,
  nowMs,
  onExplain,
  onPause,
}: LockCardProps): ReactNode {
  const { icon, tone } = LOCK_APPEARANCE[lock.state];
  const stateLabel = lockText.states[lock.state];
  return (
    <Card isLead>
      <View style={styles.row}>
        <Touchable
          aria-label={`${stateLabel}. ${lockText.questions[lock.state]}`}
          onPress={onExplain}
          style={[styles.chip, getTintStyle(tone)]}
        >
          <Icon name={icon} tone={tone} />
          <AppText variant="heading" tone={tone}>
            {stateLabel}
          </AppText>
          <Icon name="chevron-forward" size={14} tone={tone} />
        </Touchable>
        {lock.state === "locked" && (
          <Button variant="outline" isCompact label={lockText.pause.open} onPress={onPause} />
        )}
        {lock.state === "paused" && (
          <Chip
            icon="pause"
            tone="amber"
            label={lockText.formatTimeLeft(formatTimer(lock.untilMs - nowMs))}
          />
        )}
      </View>
      <AppText variant="caption" tone={pendingCrossing ? "amber" : "muted"}>
        {pendingCrossing
          ? lockText.pendingCrossing[pendingCrossing.side]
          : lockText.reasons[lock.reason]}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
  },
});
