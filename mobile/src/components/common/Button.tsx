import {
  applyOpacity,
  colors,
  gradients,
  HORIZONTAL,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  tones,
} from "@/config/theme";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type ButtonAppearance = { color: string; fill?: readonly [string, string]; borderColor?: string };

const APPEARANCES = {
  primary: { color: colors.ink, fill: gradients.accent },
  premium: { color: colors.ink, fill: gradients.amber },
  danger: { color: colors.ink, fill: gradients.red },
  outline: { color: tones.primary, borderColor: colors.outline },
  dangerOutline: { color: tones.red, borderColor: applyOpacity(tones.red, 0.5) },
  link: { color: tones.accent },
} satisfies Record<string, ButtonAppearance>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof APPEARANCES;
  icon?: IconName;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  accessibilityLabel,
  isCompact,
  isLoading,
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const { color, fill, borderColor }: ButtonAppearance = APPEARANCES[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        borderColor !== undefined && { borderWidth: 1, borderColor },
        style,
      ]}
    >
      {fill && <LinearGradient colors={fill} {...HORIZONTAL} style={StyleSheet.absoluteFill} />}
      <View style={styles.content}>
        {isLoading && <ActivityIndicator aria-hidden size="small" color={color} />}
        {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
        <AppText
          variant={isCompact ? "captionStrong" : "bodyStrong"}
          isCentered
          style={[styles.label, { color }]}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    overflow: "hidden",
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
