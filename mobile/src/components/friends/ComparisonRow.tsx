import { AppText } from "@/components/common/AppText";
import { colors, radii, spacing, tones } from "@/config/theme";
import { friendProfileText } from "@/i18n/friends";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type ComparisonRowProps = {
  label: string;
  friendName: string;
  ownValue: number;
  friendValue: number;
  formatValue: (value: number) => string;
};

/** Two values above one bar that is split in their ratio. */
export function ComparisonRow({
  label,
  friendName,
  ownValue,
  friendValue,
  formatValue,
}: ComparisonRowProps): ReactNode {
  const ownText = formatValue(ownValue);
  const friendText = formatValue(friendValue);
  return (
    <View
      accessible
      role="group"
      aria-label={friendProfileText.formatComparison(label, ownText, friendName, friendText)}
      style={styles.container}
    >
      <View style={styles.values}>
        <AppText variant="bodyStrong" style={styles.value}>
          {ownText}
        </AppText>
        <AppText variant="small" tone="muted" isCentered style={styles.label}>
          {label}
        </AppText>
        <AppText variant="bodyStrong" style={[styles.value, styles.friendValue]}>
          {friendText}
        </AppText>
      </View>
      <View style={styles.bar}>
        <View style={{ flexGrow: ownValue, backgroundColor: tones.accent }} />
        <View style={{ flexGrow: friendValue, backgroundColor: tones.amber }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  values: { flexDirection: "row", alignItems: "center" },
  value: { flex: 1 },
  friendValue: { textAlign: "right" },
  label: { maxWidth: "40%" },
  bar: {
    flexDirection: "row",
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
    overflow: "hidden",
  },
});
