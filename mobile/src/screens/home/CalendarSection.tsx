import { ErrorState } from "@/components/common/ErrorState";
import { StatTiles } from "@/components/common/StatTiles";
import { CalendarCard } from "@/components/home/CalendarCard";
import { useMonthSessions } from "@/hooks/sessions/useMonthSessions";
import { useSessions } from "@/hooks/sessions/useSessions";
import { homeText } from "@/i18n/home";
import { sessionText } from "@/i18n/sessions";
import { formatCount } from "@/utils/format";
import { getMonth } from "@unlatch/core/progress/calendar";
import { useState, type ReactNode } from "react";

export function CalendarSection({ onDayPress }: { onDayPress: (day: string) => void }): ReactNode {
  const { today, progress } = useSessions();
  // Null follows the current month across midnight.
  const [browsedMonth, setBrowsedMonth] = useState<string | null>(null);
  const currentMonth = getMonth(today);
  const month = browsedMonth ?? currentMonth;
  const { sessions = [], isUnreadable, reloadSessions } = useMonthSessions(month);
  const { sessions: currentSessions = [] } = useMonthSessions(currentMonth);
  const trainedDays = new Set(
    currentSessions.filter(({ counted }) => counted).map(({ day }) => day),
  );

  return (
    <>
      <StatTiles
        stats={[
          {
            icon: "flame",
            tone: "amber",
            label: homeText.streak,
            value: formatCount(progress.currentStreak, "day"),
          },
          {
            icon: "calendar-outline",
            tone: "accent",
            label: homeText.thisMonth,
            value: formatCount(trainedDays.size, "day"),
          },
          {
            icon: "trophy-outline",
            tone: "blue",
            label: homeText.bestStreak,
            value: formatCount(progress.bestStreak, "day"),
          },
        ]}
      />
      {isUnreadable && <ErrorState message={sessionText.unreadable} onRetry={reloadSessions} />}
      <CalendarCard
        month={month}
        today={today}
        sessions={sessions}
        onMonthChange={(nextMonth) =>
          setBrowsedMonth(nextMonth === currentMonth ? null : nextMonth)
        }
        onDayPress={onDayPress}
      />
    </>
  );
}
