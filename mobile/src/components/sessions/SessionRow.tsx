import { Chip } from "@/components/common/Chip";
import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { sessionText } from "@/i18n/sessions";
import type { SessionView } from "@/services/sessions/types";
import { formatClockTime, formatMinutes, formatShortDay, formatXp } from "@/utils/format";
import type { ReactNode } from "react";

function getOutcome(session: SessionView) {
  if (session.status === "live") return { tone: "green", label: sessionText.live } as const;
  if (session.counted) return { tone: "accent", label: `+${formatXp(session.xp)}` } as const;
  return { tone: "muted", label: formatXp(0) } as const;
}

type SessionRowProps = { session: SessionView; onPress: () => void };

export function SessionRow({ session, onPress }: SessionRowProps): ReactNode {
  const isLive = session.status === "live";
  const outcome = getOutcome(session);
  const details = [`${formatShortDay(session.day)} · ${formatClockTime(session.startMs)}`];
  if (!isLive && !session.counted) details.push(sessionText.notCounted);
  if (session.syncStatus !== "synced") details.push(sessionText.syncStatus[session.syncStatus]);

  return (
    <ListRow
      title={isLive ? sessionText.liveSession : formatMinutes(session.durationMin)}
      subtitle={details.join("\n")}
      leading={<IconTile icon={isLive ? "walk-outline" : "barbell-outline"} tone={outcome.tone} />}
      trailing={<Chip {...outcome} />}
      onPress={onPress}
    />
  );
}
