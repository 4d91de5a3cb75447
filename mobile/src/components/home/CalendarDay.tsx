import { AppText } from "@/components/common/AppText";
import { Touchable } from "@/components/common/Touchable";
import { colors, MIN_TOUCH_SIZE, radii, tones } from "@/config/theme";
import { homeText } from "@/i18n/home";
import { formatDay } from "@/utils/format";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { DateData } from "react-native-calendars";

type CalendarDayProps = {
  date?: DateData;
  state?: string;
  /** `selected` marks a day with a counted session. */
  marking?: { selected?: boolean; today?: boolean };
  onPress?: (date?: DateData) => void;
};

export function CalendarDay({ date, state, marking, onPress }: CalendarDayProps): ReactNode {
  if (!date) return null;
  const isTrained = marking?.selected === true;
  const label = formatDay(date.dateString);
  return (
    <Touchable
      aria-label={isTrained ? homeText.formatTrainedDay(label) : label}
      disabled={state === "disabled" && !marking}
      onPress={() => onPress?.(date)}
      style={styles.target}
    >
      <View
        style={[styles.cell, isTrained && styles.trainedCell, marking?.today && styles.todayCell]}
      >
        <AppText
          variant={isTrained ? "captionStrong" : "caption"}
          maxFontSizeMultiplier={1.4}
          style={isTrained && styles.trainedText}
        >
          {date.day}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: "stretch", height: MIN_TOUCH_SIZE, padding: 3 },
  cell: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
    backgroundColor: colors.card,
  },
  trainedCell: { backgroundColor: tones.accent },
  todayCell: { borderWidth: 2, borderColor: tones.primary },
  trainedText: { color: colors.ink },
});
