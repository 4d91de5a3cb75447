import { AppText } from "@/components/common/AppText";
import type { IconName } from "@/components/common/Icon";
import { IconTile } from "@/components/common/IconTile";
import { ProgressBar } from "@/components/common/ProgressBar";
import { spacing } from "@/config/theme";
import type { AchievementProgress } from "@/hooks/profile/useAchievements";
import { profileText } from "@/i18n/profile";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TileGrid } from "./TileGrid";

const METRIC_ICONS: Record<AchievementProgress["metric"], IconName> = {
  countedSessionCount: "barbell",
  bestStreak: "flame",
  level: "star",
  totalHours: "time",
  goalDayCount: "flag",
  activeWeekCount: "calendar",
};

function AchievementTile({ achievement }: { achievement: AchievementProgress }): ReactNode {
  const { metric, value, target, isEarned } = achievement;
  const name = profileText.formatAchievement(achievement);
  const status = isEarned ? profileText.earned : profileText.formatFraction(value, target);
  const tone = isEarned ? "amber" : "muted";
  return (
    <View accessible role="group" aria-label={`${name}: ${status}`} style={styles.tile}>
      <IconTile icon={METRIC_ICONS[metric]} tone={tone} size={42} />
      <AppText variant="captionStrong" isCentered>
        {name}
      </AppText>
      <AppText variant="small" tone={tone}>
        {status}
      </AppText>
      {!isEarned && (
        <View style={styles.progress}>
          <ProgressBar fraction={value / target} label={name} height={4} />
        </View>
      )}
    </View>
  );
}

export function AchievementGrid({
  achievements,
}: {
  achievements: AchievementProgress[];
}): ReactNode {
  return (
    <TileGrid>
      {achievements.map((achievement) => (
        <AchievementTile key={achievement.code} achievement={achievement} />
      ))}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", gap: spacing.xs },
  progress: { width: 56 },
});
