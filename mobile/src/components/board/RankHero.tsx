import { CharacterArt } from "@/components/characters/CharacterArt";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { spacing } from "@/config/theme";
import { boardText } from "@/i18n/board";
import { formatXp } from "@/utils/format";
import type { Standing } from "@unlatch/core/social/standing";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RivalPanel } from "./RivalPanel";

type RankHeroProps = { standing: Standing; memberCount: number };

export function RankHero({ standing, memberCount }: RankHeroProps): ReactNode {
  const { characterId, rank, xp } = standing.entry;
  return (
    <Card isLead role="region" aria-label={boardText.yourRank} style={styles.card}>
      <View style={styles.summary}>
        <CharacterArt characterId={characterId} size={72} />
        <View style={styles.figures}>
          <View accessible>
            <AppText variant="label" tone="muted">
              {boardText.yourRank}
            </AppText>
            <AppText variant="display">
              {boardText.formatRank(rank)}{" "}
              <AppText variant="captionStrong" tone="muted" style={styles.memberCount}>
                {boardText.formatMemberCount(memberCount)}
              </AppText>
            </AppText>
          </View>
          <View accessible style={styles.weeklyXp}>
            <AppText variant="label" tone="muted">
              {boardText.thisWeek}
            </AppText>
            <AppText variant="title" tone="accent">
              {formatXp(xp)}
            </AppText>
          </View>
        </View>
      </View>
      {standing.kind !== "noFriends" && <RivalPanel standing={standing} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingTop: spacing.gutter },
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  figures: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  memberCount: { letterSpacing: 0 },
  weeklyXp: { justifyContent: "space-between", paddingBottom: 1 },
});
