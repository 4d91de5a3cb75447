import { colors, gradients, HORIZONTAL, radii } from "@/config/theme";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type ProgressBarProps = { fraction: number; label: string; height?: number };

export function ProgressBar({ fraction, label, height = 8 }: ProgressBarProps): ReactNode {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height }]}
    >
      <LinearGradient
        colors={gradients.accent}
        {...HORIZONTAL}
        style={[styles.fill, { width: `${percent}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: "stretch",
    borderRadius: radii.pill,
    backgroundColor: colors.track,
    overflow: "hidden",
  },
  fill: { height: "100%", borderRadius: radii.pill },
});
