import { AppText } from "@/components/common/AppText";
import { Touchable } from "@/components/common/Touchable";
import { colors, MIN_TOUCH_SIZE, radii, spacing } from "@/config/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type SegmentedTabsProps<Value extends string> = {
  values: readonly Value[];
  labels: Record<Value, string>;
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

export function SegmentedTabs<Value extends string>({
  values,
  labels,
  selectedValue,
  onSelect,
}: SegmentedTabsProps<Value>): ReactNode {
  return (
    <View role="tablist" style={styles.tabs}>
      {values.map((value) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === selectedValue}
          onPress={() => onSelect(value)}
          style={[styles.tab, value === selectedValue && styles.selectedTab]}
        >
          <AppText
            variant="captionStrong"
            tone={value === selectedValue ? "primary" : "muted"}
            isCentered
          >
            {labels[value]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: "row",
    padding: 2,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    justifyContent: "center",
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
  },
  selectedTab: { backgroundColor: colors.activePatch },
});
