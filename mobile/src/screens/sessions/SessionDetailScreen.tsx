import { EmptyState } from "@/components/common/EmptyState";
import { ErrorState } from "@/components/common/ErrorState";
import { Screen } from "@/components/common/Screen";
import { SessionSummary } from "@/components/sessions/SessionSummary";
import { useMonthSessions } from "@/hooks/sessions/useMonthSessions";
import { sessionText } from "@/i18n/sessions";
import type { MainScreenProps } from "@/navigation/routes";
import { formatDay } from "@/utils/format";
import { getMonth } from "@unlatch/core/progress/calendar";
import type { ReactNode } from "react";
import { DeleteSessionButton } from "./DeleteSessionButton";
import { LiveSessionCard } from "./LiveSessionCard";

export function SessionDetailScreen({
  navigation,
  route,
}: MainScreenProps<"SessionDetail">): ReactNode {
  const { sessionId, day } = route.params;
  const { sessions, isUnreadable, reloadSessions } = useMonthSessions(getMonth(day));
  const session = sessions?.find(({ id }) => id === sessionId);

  return (
    <Screen title={sessionText.session} subtitle={formatDay(day)} onBack={navigation.goBack}>
      {isUnreadable && <ErrorState message={sessionText.unreadable} onRetry={reloadSessions} />}
      {sessions && !session && (
        <EmptyState
          icon="trash-outline"
          tone="muted"
          title={sessionText.missingTitle}
          hint={sessionText.missingHint}
        />
      )}
      {session?.status === "live" && <LiveSessionCard session={session} />}
      {session && <SessionSummary session={session} />}
      {session?.status === "ended" && (
        <DeleteSessionButton session={session} onDeleted={navigation.goBack} />
      )}
    </Screen>
  );
}
