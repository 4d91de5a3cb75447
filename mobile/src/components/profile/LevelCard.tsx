import { CharacterArt } from "@/components/characters/CharacterArt";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Chip } from "@/components/common/Chip";
import { ProgressBar } from "@/components/common/ProgressBar";
import { spacing } from "@/config/theme";
import { profileText } from "@/i18n/profile";
import { formatXp } from "@/utils/format";
import type { Profile } from "@unlatch/core/contract/users";
import { getLevelThresholdXp } from "@unlatch/core/progress/level";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type LevelCardProps = { profile: Profile; level: number; totalXp: number };

export function LevelCard({ profile, level, totalXp }: LevelCardProps): ReactNode {
  const levelStartXp = getLevelThresholdXp(level);
  const nextLevelXp = getLevelThresholdXp(level + 1);
  const nextLevelLabel = profileText.formatNextLevel(nextLevelXp - totalXp, level + 1);
  return (
    <Card isLead>
      <View style={styles.identity}>
        <CharacterArt characterId={profile.characterId} size={88} />
        <View style={styles.names}>
          <AppText variant="heading" numberOfLines={2}>
            {profile.displayName}
          </AppText>
          <AppText variant="caption" tone="muted" numberOfLines={1}>
            @{profile.username}
          </AppText>
          <View style={styles.chips}>
            <Chip label={profileText.formatLevel(level)} />
            {profile.pro && <Chip icon="sparkles" tone="amber" label={profileText.pro} />}
          </View>
        </View>
      </View>
      <ProgressBar
        fraction={(totalXp - levelStartXp) / (nextLevelXp - levelStartXp)}
        label={nextLevelLabel}
      />
      <View style={styles.totals}>
        <AppText variant="captionStrong">{formatXp(totalXp)}</AppText>
        <AppText variant="caption" tone="muted">
          {nextLevelLabel}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  names: { flex: 1 },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, paddingTop: spacing.sm },
  totals: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
