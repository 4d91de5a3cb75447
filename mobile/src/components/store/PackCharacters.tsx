import { CharacterArt } from "@/components/characters/CharacterArt";
import { AppText } from "@/components/common/AppText";
import { spacing } from "@/config/theme";
import type { Character } from "@unlatch/core/catalog/characters";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export function PackCharacters({ characters }: { characters: Character[] }): ReactNode {
  return (
    <View style={styles.row}>
      {characters.map(({ id, name }) => (
        <View key={id} style={styles.character}>
          <CharacterArt characterId={id} size={72} />
          <AppText variant="captionStrong" isCentered>
            {name}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-evenly", gap: spacing.sm },
  character: { alignItems: "center", gap: spacing.xs },
});
