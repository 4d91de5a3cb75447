import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Section } from "@/components/common/Section";
import { colors, spacing, tones } from "@/config/theme";
import { friendProfileText } from "@/i18n/friends";
import { listRecentWeeks, RECENT_WEEK_COUNT } from "@unlatch/core/social/recentWeeks";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type RecentDaysCardProps = { weekStart: string; today: string; trainedDays: string[] };

export function RecentDaysCard({ weekStart, today, trainedDays }: RecentDaysCardProps): ReactNode {
  return (
    <Section
      title={friendProfileText.recentDays}
      detail={friendProfileText.formatRecentSummary(trainedDays.length, RECENT_WEEK_COUNT)}
    >
      <Card
        accessible
        role="img"
        aria-label={friendProfileText.formatRecentDays(trainedDays)}
        style={styles.card}
      >
        <View style={styles.week}>
          {friendProfileText.weekdayInitials.map((initial, index) => (
            <AppText key={index} variant="small" tone="muted" isCentered style={styles.weekday}>
              {initial}
            </AppText>
          ))}
        </View>
        {listRecentWeeks(weekStart).map((days) => (
          <View key={days[0]} style={styles.week}>
            {days.map((day) => (
              <DayCell
                key={day}
                day={day}
                isToday={day === today}
                isTrained={trainedDays.includes(day)}
              />
            ))}
          </View>
        ))}
      </Card>
    </Section>
  );
}

type DayCellProps = { day: string; isToday: boolean; isTrained: boolean };

function DayCell({ day, isToday, isTrained }: DayCellProps): ReactNode {
  return (
    <View style={[styles.day, isTrained && styles.trainedDay, isToday && styles.today]}>
      <AppText
        variant={isTrained ? "captionStrong" : "caption"}
        tone="muted"
        maxFontSizeMultiplier={1.4}
        style={isTrained && styles.trainedText}
      >
        {parseISO(day).getDate()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: spacing.md },
  week: { flexDirection: "row", gap: 6 },
  weekday: { flex: 1 },
  day: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: 34,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  trainedDay: { backgroundColor: tones.accent },
  today: { borderColor: tones.primary },
  trainedText: { color: colors.ink },
});
