import { CharacterArt } from "@/components/characters/CharacterArt";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Chip } from "@/components/common/Chip";
import { spacing } from "@/config/theme";
import { friendsText } from "@/i18n/friends";
import { getCharacter } from "@unlatch/core/catalog/characters";
import type { Friend } from "@unlatch/core/contract/friends";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type FriendCardProps = { friend: Friend; children: ReactNode };

export function FriendCard({ friend, children }: FriendCardProps): ReactNode {
  return (
    <Card isLead style={styles.card}>
      <View style={styles.identity}>
        <CharacterArt characterId={friend.characterId} size={72} />
        <View style={styles.names}>
          <AppText role="heading" aria-level={2} variant="title">
            {friend.displayName}
          </AppText>
          <AppText variant="caption" tone="muted">
            {friendsText.formatUsername(friend.username)}
          </AppText>
        </View>
      </View>
      <View style={styles.chips}>
        <Chip label={friendsText.formatLevel(friend.level)} />
        <Chip tone="blue" icon="happy-outline" label={getCharacter(friend.characterId).name} />
        {friend.isTraining && <Chip tone="green" icon="barbell" label={friendsText.trainingNow} />}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.gutter },
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  names: { flex: 1 },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
