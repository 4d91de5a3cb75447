import { tones, typography, type Tone } from "@/config/theme";
import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

type AppTextProps = TextProps & {
  variant?: keyof typeof typography;
  tone?: Tone;
  isCentered?: boolean;
};

export function AppText({
  variant = "body",
  tone = "primary",
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color: tones[tone] }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: "center" } });
