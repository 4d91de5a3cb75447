import { AppText } from "@/components/common/AppText";
import { Icon, type IconName } from "@/components/common/Icon";
import { Touchable } from "@/components/common/Touchable";
import { colors, radii } from "@/config/theme";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

type TabButtonProps = {
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  isSelected: boolean;
  onPress: () => void;
};

export function TabButton({
  label,
  icon,
  selectedIcon,
  isSelected,
  onPress,
}: TabButtonProps): ReactNode {
  const tone = isSelected ? "accent" : "muted";
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selected]}
    >
      <Icon name={isSelected ? selectedIcon : icon} size={22} tone={tone} />
      <AppText variant="small" tone={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    minHeight: 52,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.activePatch },
});
