import { colors, DIAGONAL, gradients, HORIZONTAL, radii, spacing } from "@/config/theme";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

type CardProps = ViewProps & {
  /** Adds the accent bar that marks a screen's main card. */
  isLead?: boolean;
};

export function Card({ isLead, style, children, ...viewProps }: CardProps): ReactNode {
  return (
    <View style={[styles.card, style]} {...viewProps}>
      <LinearGradient colors={gradients.cardSheen} {...DIAGONAL} style={StyleSheet.absoluteFill} />
      {isLead && (
        <LinearGradient colors={gradients.accent} {...HORIZONTAL} style={styles.leadBar} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    overflow: "hidden",
  },
  leadBar: { position: "absolute", top: 0, left: "26%", right: "26%", height: 3, borderRadius: 2 },
});
