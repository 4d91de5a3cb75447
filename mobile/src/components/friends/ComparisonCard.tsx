import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Section } from "@/components/common/Section";
import { spacing } from "@/config/theme";
import { friendProfileText } from "@/i18n/friends";
import { formatCount, formatXp } from "@/utils/format";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ComparisonRow } from "./ComparisonRow";

const formatDayCount = (dayCount: number) => formatCount(dayCount, "day");

const METRICS = [
  { key: "currentStreak", formatValue: formatDayCount },
  { key: "bestStreak", formatValue: formatDayCount },
  { key: "weeklyXp", formatValue: formatXp },
] as const;

type Metrics = Record<(typeof METRICS)[number]["key"], number>;

type ComparisonCardProps = { own: Metrics; friend: Metrics & { displayName: string } };

export function ComparisonCard({ own, friend }: ComparisonCardProps): ReactNode {
  return (
    <Section title={friendProfileText.comparison}>
      <Card style={styles.card}>
        <View aria-hidden style={styles.names}>
          <AppText variant="captionStrong" tone="accent">
            {friendProfileText.you}
          </AppText>
          <AppText variant="captionStrong" tone="amber" numberOfLines={1} style={styles.friendName}>
            {friend.displayName}
          </AppText>
        </View>
        {METRICS.map(({ key, formatValue }) => (
          <ComparisonRow
            key={key}
            label={friendProfileText[key]}
            friendName={friend.displayName}
            ownValue={own[key]}
            friendValue={friend[key]}
            formatValue={formatValue}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  names: { flexDirection: "row", gap: spacing.lg, marginBottom: -spacing.xs },
  friendName: { flex: 1, textAlign: "right" },
});
