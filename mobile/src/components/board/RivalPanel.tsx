import { CharacterArt } from "@/components/characters/CharacterArt";
import { AppText } from "@/components/common/AppText";
import { IconTile } from "@/components/common/IconTile";
import { ProgressBar } from "@/components/common/ProgressBar";
import { colors, radii, spacing } from "@/config/theme";
import { boardText } from "@/i18n/board";
import type { Standing } from "@unlatch/core/social/standing";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type RivalPanelProps = { standing: Exclude<Standing, { kind: "noFriends" }> };

function describeStanding(standing: RivalPanelProps["standing"]): { title: string; hint: string } {
  if (standing.kind === "noXp") return { title: boardText.noXp, hint: boardText.noXpHint };
  const { kind, gapXp, rival } = standing;
  if (gapXp === 0) {
    const hint = kind === "leading" ? boardText.tieWonHint : boardText.tieLostHint;
    return { title: boardText.formatTied(rival.displayName), hint };
  }
  return kind === "leading"
    ? { title: boardText.formatAhead(gapXp, rival.displayName), hint: boardText.aheadHint }
    : { title: boardText.formatBehind(gapXp, rival.displayName), hint: boardText.behindHint };
}

export function RivalPanel({ standing }: RivalPanelProps): ReactNode {
  const { title, hint } = describeStanding(standing);
  return (
    <View style={styles.panel}>
      <View accessible style={styles.row}>
        {standing.kind === "chasing" ? (
          <CharacterArt characterId={standing.rival.characterId} size={40} />
        ) : (
          <IconTile icon="trophy-outline" tone="amber" />
        )}
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" tone="muted">
            {hint}
          </AppText>
        </View>
      </View>
      {standing.kind === "chasing" && (
        <ProgressBar
          height={6}
          fraction={standing.entry.xp / standing.rival.xp}
          label={boardText.formatChaseProgress(standing.rival.displayName)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.field,
  },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
