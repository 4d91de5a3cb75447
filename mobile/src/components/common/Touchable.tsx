import type { ReactNode } from "react";
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

type TouchableProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** A `Pressable` with the button role and the pressed and disabled appearance. */
export function Touchable({
  role = "button",
  style,
  disabled,
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      // iOS has no trait for the tab role, so VoiceOver would not announce a control.
      role={role === "tab" && Platform.OS === "ios" ? "button" : role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.55 } });
