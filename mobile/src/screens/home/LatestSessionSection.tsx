import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { ErrorText } from "@/components/common/ErrorText";
import { IconTile } from "@/components/common/IconTile";
import { ListGroup } from "@/components/common/ListGroup";
import { ListRow } from "@/components/common/ListRow";
import { Section } from "@/components/common/Section";
import { SessionRow } from "@/components/sessions/SessionRow";
import { useAccount } from "@/context/accountContext";
import { useAction } from "@/hooks/common/useAction";
import { useIsOnline } from "@/hooks/common/useIsOnline";
import { useTracking } from "@/hooks/lock/useTracking";
import { useSessions } from "@/hooks/sessions/useSessions";
import { homeText } from "@/i18n/home";
import type { SessionView } from "@/services/sessions/types";
import type { ReactNode } from "react";

export function LatestSessionSection({
  onOpen,
}: {
  onOpen: (session: SessionView) => void;
}): ReactNode {
  const { latestSession, pendingCount, refusedCount } = useSessions();
  const { canStartSession } = useTracking();
  const isOnline = useIsOnline();
  const start = useAction(useAccount().tracking.startSession);

  return (
    <Section
      title={latestSession?.status === "live" ? homeText.currentSession : homeText.lastSession}
    >
      <ListGroup>
        {latestSession ? (
          <SessionRow session={latestSession} onPress={() => onOpen(latestSession)} />
        ) : (
          <ListRow
            title={homeText.noSessionsTitle}
            subtitle={homeText.noSessionsHint}
            leading={<IconTile icon="walk-outline" />}
          />
        )}
      </ListGroup>
      {canStartSession && (
        <Button
          icon="play"
          label={homeText.startSession}
          isLoading={start.isPending}
          onPress={start.run}
        />
      )}
      <ErrorText message={start.errorMessage} />
      {pendingCount > 0 && !isOnline && (
        <Banner
          icon="cloud-upload-outline"
          tone="blue"
          title={homeText.formatPending(pendingCount)}
          message={homeText.pendingMessage}
        />
      )}
      {refusedCount > 0 && (
        <Banner
          icon="alert-circle-outline"
          tone="red"
          title={homeText.formatRefused(refusedCount)}
          message={homeText.refusedMessage}
        />
      )}
    </Section>
  );
}
