import { CharacterArt } from "@/components/characters/CharacterArt";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { IconButton } from "@/components/common/IconButton";
import { IconTile } from "@/components/common/IconTile";
import { getTintStyle } from "@/components/common/tint";
import { spacing } from "@/config/theme";
import { homeText } from "@/i18n/home";
import { profileText } from "@/i18n/profile";
import { formatXp } from "@/utils/format";
import type { Reward } from "@/utils/rewards";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";

const text = homeText.reward;
const ICON_SIZE = 32;

function RewardLine({ icon, label }: { icon: ReactNode; label: string }): ReactNode {
  return (
    <View style={styles.row}>
      {icon}
      <AppText variant="captionStrong" style={styles.fill}>
        {label}
      </AppText>
    </View>
  );
}

type RewardCardProps = {
  reward: Reward;
  isFromOneSession: boolean;
  characterId: string;
  onDismiss: () => void;
};

export function RewardCard({
  reward,
  isFromOneSession,
  characterId,
  onDismiss,
}: RewardCardProps): ReactNode {
  return (
    <Animated.View entering={FadeInUp}>
      <Card aria-live="polite" style={getTintStyle("green")}>
        <View style={styles.row}>
          <CharacterArt characterId={characterId} size={56} />
          <View style={styles.fill}>
            <AppText variant="label" tone="green">
              {isFromOneSession ? text.title : text.combinedTitle}
            </AppText>
            <AppText variant="title">+{formatXp(reward.xp)}</AppText>
          </View>
          <IconButton icon="close" label={text.dismiss} onPress={onDismiss} />
        </View>
        {reward.level !== null && (
          <RewardLine
            icon={<IconTile icon="trending-up" size={ICON_SIZE} />}
            label={text.formatLevel(reward.level)}
          />
        )}
        {reward.achievements.map((achievement) => (
          <RewardLine
            key={achievement.code}
            icon={<IconTile icon="ribbon-outline" tone="amber" size={ICON_SIZE} />}
            label={text.formatAchievement(profileText.formatAchievement(achievement))}
          />
        ))}
        {reward.characters.map(({ id, name }) => (
          <RewardLine
            key={id}
            icon={<CharacterArt characterId={id} size={ICON_SIZE} />}
            label={text.formatCharacter(name)}
          />
        ))}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  fill: { flex: 1 },
});
