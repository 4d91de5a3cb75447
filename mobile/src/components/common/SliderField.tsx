import { colors, MIN_TOUCH_SIZE, spacing, tones } from "@/config/theme";
import { commonText } from "@/i18n/common";
import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

type SliderFieldProps = {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
};

export function SliderField({
  label,
  value,
  valueText,
  min,
  max,
  step,
  onChange,
}: SliderFieldProps): ReactNode {
  const addSteps = (stepCount: number) =>
    onChange(Math.min(max, Math.max(min, value + stepCount * step)));
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <AppText variant="bodyStrong" style={styles.fill}>
          {label}
        </AppText>
        <AppText variant="heading" tone="accent">
          {valueText}
        </AppText>
      </View>
      <View style={styles.row}>
        <IconButton
          icon="remove"
          label={commonText.formatDecrease(label)}
          isDisabled={value <= min}
          onPress={() => addSteps(-1)}
        />
        {/* The native slider announces a percentage. This wrapper announces `valueText`. */}
        <View
          accessible
          // iOS derives no adjustable trait from role="slider".
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={valueText}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            addSteps(nativeEvent.actionName === "increment" ? 1 : -1)
          }
          style={styles.fill}
        >
          <View aria-hidden>
            <Slider
              value={value}
              minimumValue={min}
              maximumValue={max}
              step={step}
              minimumTrackTintColor={tones.accent}
              maximumTrackTintColor={colors.outline}
              thumbTintColor={tones.primary}
              onValueChange={onChange}
              style={styles.slider}
            />
          </View>
        </View>
        <IconButton
          icon="add"
          label={commonText.formatIncrease(label)}
          isDisabled={value >= max}
          onPress={() => addSteps(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  fill: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE, userSelect: "none" },
});
