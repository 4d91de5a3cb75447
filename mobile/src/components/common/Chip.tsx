import { radii, spacing, type Tone } from "@/config/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { getTintStyle } from "./tint";

type ChipProps = { label: string; tone?: Tone; icon?: IconName };

export function Chip({ label, tone = "accent", icon }: ChipProps): ReactNode {
  return (
    <View style={[styles.chip, getTintStyle(tone)]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText variant="captionStrong" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, fontVariant: ["tabular-nums"] },
});
