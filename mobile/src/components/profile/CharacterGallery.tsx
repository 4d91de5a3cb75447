import { CharacterArt } from "@/components/characters/CharacterArt";
import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { Touchable } from "@/components/common/Touchable";
import { colors, radii, spacing, type Tone } from "@/config/theme";
import { profileText } from "@/i18n/profile";
import { CHARACTERS, type Character, type CharacterId } from "@unlatch/core/catalog/characters";
import { PRODUCT_NAMES } from "@unlatch/core/catalog/products";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TileGrid } from "./TileGrid";

function getStatus(
  character: Character,
  isOwned: boolean,
  isWorn: boolean,
): { label: string; tone: Tone } {
  if (isWorn) return { label: profileText.wearing, tone: "green" };
  if (isOwned) return { label: profileText.owned, tone: "accent" };
  return character.unlockType === "level"
    ? { label: profileText.formatLevel(character.unlockLevel), tone: "muted" }
    : { label: PRODUCT_NAMES[character.productId], tone: "amber" };
}

type CharacterGalleryProps = {
  ownedIds: Set<string>;
  wornId: string;
  onOpen: (characterId: CharacterId) => void;
};

export function CharacterGallery({ ownedIds, wornId, onOpen }: CharacterGalleryProps): ReactNode {
  return (
    <TileGrid>
      {CHARACTERS.map((character) => {
        const isOwned = ownedIds.has(character.id);
        const { label, tone } = getStatus(character, isOwned, character.id === wornId);
        return (
          <Touchable
            key={character.id}
            aria-label={`${character.name}: ${label}`}
            onPress={() => onOpen(character.id)}
            style={styles.tile}
          >
            <View>
              <View style={!isOwned && styles.lockedArt}>
                <CharacterArt characterId={character.id} size={72} />
              </View>
              {!isOwned && (
                <View style={styles.lockBadge}>
                  <Icon name="lock-closed" size={12} tone={tone} />
                </View>
              )}
            </View>
            <AppText variant="captionStrong">{character.name}</AppText>
            <AppText variant="small" tone={tone} isCentered>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", gap: spacing.xs },
  lockedArt: { opacity: 0.55 },
  lockBadge: {
    position: "absolute",
    right: -4,
    bottom: -2,
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.ink,
  },
});
