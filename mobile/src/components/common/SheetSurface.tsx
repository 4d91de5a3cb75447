import { colors, DIAGONAL, gradients, radii } from "@/config/theme";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** The background of sheets and dialogs. Fills its parent. */
export function SheetSurface(): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.surface]}>
      <LinearGradient colors={gradients.sheetWash} {...DIAGONAL} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.ink,
    overflow: "hidden",
    pointerEvents: "none",
  },
});
