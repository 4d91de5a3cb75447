import { AppText } from "@/components/common/AppText";
import { Banner } from "@/components/common/Banner";
import { Card } from "@/components/common/Card";
import { IconTile } from "@/components/common/IconTile";
import { ListGroup } from "@/components/common/ListGroup";
import { ListRow } from "@/components/common/ListRow";
import { Section } from "@/components/common/Section";
import { StatTiles } from "@/components/common/StatTiles";
import { spacing } from "@/config/theme";
import { profileText } from "@/i18n/profile";
import { sessionText } from "@/i18n/sessions";
import type { SessionView } from "@/services/sessions/types";
import { formatClockTime, formatMinutes, formatXp } from "@/utils/format";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const XP_SOURCES = ["minuteXp", "goalBonusXp", "streakBonusXp"] as const;

function XpCard({ session }: { session: SessionView }): ReactNode {
  return (
    <Card isLead>
      <View>
        <AppText variant="label" tone="muted" isCentered>
          {session.counted ? sessionText.xpEarned : sessionText.notCounted}
        </AppText>
        <AppText variant="display" tone={session.counted ? "accent" : "primary"} isCentered>
          {formatXp(session.xp)}
        </AppText>
      </View>
      {XP_SOURCES.filter((source) => session.xpBreakdown[source] > 0).map((source) => (
        <View key={source} style={styles.xpRow}>
          <AppText tone="muted">{sessionText.xpSources[source]}</AppText>
          <AppText variant="bodyStrong">+{session.xpBreakdown[source]}</AppText>
        </View>
      ))}
      {session.notCountedReason && (
        <AppText variant="caption" tone="muted" isCentered>
          {sessionText.notCountedReason[session.notCountedReason]}
        </AppText>
      )}
    </Card>
  );
}

export function SessionSummary({ session }: { session: SessionView }): ReactNode {
  const { startMs, endMs, durationMin, focusMin, recordKinds, syncStatus } = session;
  return (
    <>
      {endMs !== null && <XpCard session={session} />}
      {syncStatus !== "synced" && (
        <Banner
          icon="cloud-offline-outline"
          tone={syncStatus === "refused" ? "red" : "blue"}
          title={sessionText.syncStatus[syncStatus]}
          message={sessionText.syncExplanation[syncStatus]}
        />
      )}
      <View style={styles.stats}>
        <StatTiles
          stats={[
            {
              icon: "walk-outline",
              tone: "green",
              label: sessionText.start,
              value: formatClockTime(startMs),
            },
            {
              icon: "home-outline",
              tone: "accent",
              label: sessionText.end,
              value: endMs === null ? sessionText.noValue : formatClockTime(endMs),
            },
          ]}
        />
        {endMs !== null && (
          <StatTiles
            stats={[
              {
                icon: "time-outline",
                tone: "blue",
                label: sessionText.duration,
                value: formatMinutes(durationMin),
              },
              {
                icon: "eye-outline",
                tone: "amber",
                label: sessionText.focusTime,
                value: formatMinutes(focusMin ?? durationMin),
              },
            ]}
          />
        )}
      </View>
      {recordKinds.length > 0 && (
        <Section title={sessionText.recordsSet}>
          <ListGroup>
            {recordKinds.map((kind) => (
              <ListRow
                key={kind}
                title={profileText.recordKinds[kind].name}
                leading={<IconTile icon="trophy-outline" tone="amber" />}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  xpRow: { flexDirection: "row", justifyContent: "space-between" },
  stats: { gap: spacing.sm },
});
