import { CharacterArt } from "@/components/characters/CharacterArt";
import { Chip } from "@/components/common/Chip";
import { ListRow } from "@/components/common/ListRow";
import { LiveDot } from "@/components/common/LiveDot";
import { applyOpacity, colors, radii, tones } from "@/config/theme";
import { friendsText } from "@/i18n/friends";
import { formatNumber } from "@/utils/format";
import type { Friend } from "@unlatch/core/contract/friends";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type FriendRowProps = { friend: Friend; onPress: () => void };

export function FriendRow({ friend, onPress }: FriendRowProps): ReactNode {
  const { displayName, characterId, level, currentStreak, isTraining } = friend;
  const status = isTraining ? friendsText.trainingNow : friendsText.formatLevel(level);
  return (
    <ListRow
      title={displayName}
      subtitle={status}
      accessibilityLabel={[displayName, status, friendsText.formatStreak(currentStreak)].join(", ")}
      leading={
        <View>
          <CharacterArt characterId={characterId} size={40} />
          {isTraining && (
            <View style={styles.liveBadge}>
              <LiveDot />
            </View>
          )}
        </View>
      }
      trailing={
        currentStreak > 0 && <Chip icon="flame" tone="amber" label={formatNumber(currentStreak)} />
      }
      onPress={onPress}
      style={isTraining && styles.trainingRow}
    />
  );
}

const styles = StyleSheet.create({
  trainingRow: { backgroundColor: applyOpacity(tones.green, 0.08) },
  liveBadge: {
    position: "absolute",
    right: -3,
    bottom: -3,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.navy,
  },
});
