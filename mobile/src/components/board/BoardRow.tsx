import { CharacterArt } from "@/components/characters/CharacterArt";
import { AppText } from "@/components/common/AppText";
import { Chip } from "@/components/common/Chip";
import { Touchable } from "@/components/common/Touchable";
import { colors, spacing } from "@/config/theme";
import { boardText } from "@/i18n/board";
import { formatXp } from "@/utils/format";
import type { BoardEntry } from "@unlatch/core/contract/board";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

type BoardRowProps = { entry: BoardEntry; isViewer: boolean; onPress: () => void };

export function BoardRow({ entry, isViewer, onPress }: BoardRowProps): ReactNode {
  const { rank, xp } = entry;
  const name = isViewer ? boardText.you : entry.displayName;
  const isLeader = rank === 1 && xp > 0;
  const xpTone = xp > 0 ? "accent" : "muted";
  return (
    <Touchable
      aria-label={boardText.formatRowLabel(rank, name, xp)}
      onPress={() => onPress()}
      style={[styles.row, isViewer && styles.viewerRow]}
    >
      <AppText
        variant="captionStrong"
        tone={isLeader ? "amber" : "muted"}
        isCentered
        style={styles.rank}
      >
        {rank}
      </AppText>
      <CharacterArt characterId={entry.characterId} size={40} />
      <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      <Chip label={formatXp(xp)} tone={isLeader ? "amber" : xpTone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.sm,
  },
  viewerRow: { backgroundColor: colors.activePatch },
  rank: { minWidth: 26, fontVariant: ["tabular-nums"] },
  name: { flex: 1, marginLeft: spacing.xs },
});
