import { colors, MIN_TOUCH_SIZE, radii, type Tone } from "@/config/theme";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  isDisabled?: boolean;
};

export function IconButton({ icon, label, onPress, tone, isDisabled }: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
});
