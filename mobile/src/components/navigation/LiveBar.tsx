import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { LiveDot } from "@/components/common/LiveDot";
import { getTintStyle } from "@/components/common/tint";
import { Touchable } from "@/components/common/Touchable";
import { MIN_TOUCH_SIZE, radii, spacing } from "@/config/theme";
import { sessionText } from "@/i18n/sessions";
import { formatTimer } from "@/utils/format";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

type LiveBarProps = { elapsedMs: number; onPress: () => void };

export function LiveBar({ elapsedMs, onPress }: LiveBarProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={[styles.bar, getTintStyle("green")]}>
      <LiveDot />
      <AppText variant="captionStrong" style={styles.label}>
        {sessionText.inProgress}
      </AppText>
      <AppText variant="bodyStrong" tone="green" style={styles.timer}>
        {formatTimer(elapsedMs)}
      </AppText>
      <Icon name="chevron-forward" size={16} tone="green" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  label: { flex: 1 },
  timer: { fontVariant: ["tabular-nums"] },
});
