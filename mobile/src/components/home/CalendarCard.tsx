import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { IconButton } from "@/components/common/IconButton";
import { spacing } from "@/config/theme";
import { homeText } from "@/i18n/home";
import type { SessionView } from "@/services/sessions/types";
import { formatMonth } from "@/utils/format";
import { addMonths } from "@unlatch/core/progress/calendar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar } from "react-native-calendars";
import { CalendarDay } from "./CalendarDay";

const MONDAY = 1;
const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };

function WeekdayHeader(): ReactNode {
  return (
    <View aria-hidden style={styles.row}>
      {homeText.weekdays.map((weekday) => (
        <AppText
          key={weekday}
          variant="small"
          tone="muted"
          maxFontSizeMultiplier={1.3}
          isCentered
          style={styles.fill}
        >
          {weekday}
        </AppText>
      ))}
    </View>
  );
}

type CalendarCardProps = {
  month: string;
  today: string;
  sessions: SessionView[];
  onMonthChange: (month: string) => void;
  onDayPress: (day: string) => void;
};

export function CalendarCard({
  month,
  today,
  sessions,
  onMonthChange,
  onDayPress,
}: CalendarCardProps): ReactNode {
  const markedDates: Record<string, { selected?: boolean; today?: boolean }> = {
    [today]: { today: true },
  };
  for (const { day, counted } of sessions) {
    markedDates[day] = { today: day === today, selected: counted || markedDates[day]?.selected };
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label={homeText.previousMonth}
          onPress={() => onMonthChange(addMonths(month, -1))}
        />
        <AppText role="heading" aria-level={2} variant="bodyStrong" isCentered style={styles.fill}>
          {formatMonth(month)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={homeText.nextMonth}
          onPress={() => onMonthChange(addMonths(month, 1))}
        />
      </View>
      <Calendar
        key={month}
        initialDate={`${month}-01`}
        maxDate={today}
        firstDay={MONDAY}
        hideExtraDays
        allowSelectionOutOfRange
        markedDates={markedDates}
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        onDayPress={(date) => onDayPress(date.dateString)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", paddingBottom: spacing.xs },
  fill: { flex: 1 },
});
