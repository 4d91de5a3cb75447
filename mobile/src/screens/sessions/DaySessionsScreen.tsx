import { EmptyState } from "@/components/common/EmptyState";
import { ErrorState } from "@/components/common/ErrorState";
import { ListGroup } from "@/components/common/ListGroup";
import { Screen } from "@/components/common/Screen";
import { SessionRow } from "@/components/sessions/SessionRow";
import { useMonthSessions } from "@/hooks/sessions/useMonthSessions";
import { sessionText } from "@/i18n/sessions";
import type { MainScreenProps } from "@/navigation/routes";
import { formatDay } from "@/utils/format";
import { getMonth } from "@unlatch/core/progress/calendar";
import type { ReactNode } from "react";

export function DaySessionsScreen({
  navigation,
  route,
}: MainScreenProps<"DaySessions">): ReactNode {
  const { day } = route.params;
  const { sessions, isUnreadable, reloadSessions } = useMonthSessions(getMonth(day));
  const daySessions = sessions?.filter((session) => session.day === day);

  return (
    <Screen title={sessionText.daySessions} subtitle={formatDay(day)} onBack={navigation.goBack}>
      {isUnreadable && <ErrorState message={sessionText.unreadable} onRetry={reloadSessions} />}
      {daySessions?.length === 0 && (
        <EmptyState
          icon="calendar-outline"
          title={sessionText.emptyDayTitle}
          hint={sessionText.emptyDayHint}
        />
      )}
      {daySessions && daySessions.length > 0 && (
        <ListGroup>
          {daySessions.map((session) => (
            <SessionRow
              key={session.id}
              session={session}
              onPress={() => navigation.navigate("SessionDetail", { sessionId: session.id, day })}
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
