import { CharacterArt } from "@/components/characters/CharacterArt";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Chip } from "@/components/common/Chip";
import { ErrorText } from "@/components/common/ErrorText";
import { Sheet } from "@/components/common/Sheet";
import { spacing } from "@/config/theme";
import { useAccount } from "@/context/accountContext";
import { useAction } from "@/hooks/common/useAction";
import { useCloseScreen } from "@/hooks/common/useCloseScreen";
import { useOwnedCharacterIds } from "@/hooks/profile/useOwnedCharacterIds";
import { useProfile } from "@/hooks/profile/useProfile";
import { useSessions } from "@/hooks/sessions/useSessions";
import { profileText as text } from "@/i18n/profile";
import type { MainScreenProps } from "@/navigation/routes";
import { getCharacter, type Character } from "@unlatch/core/catalog/characters";
import { PRODUCT_NAMES } from "@unlatch/core/catalog/products";
import { getLevelThresholdXp } from "@unlatch/core/progress/level";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

function describeUnlock(character: Character): string {
  if (character.unlockType === "purchase")
    return text.formatPackSource(PRODUCT_NAMES[character.productId]);
  return character.unlockLevel === 0
    ? text.starterSource
    : text.formatLevelSource(character.unlockLevel);
}

export function CharacterScreen({ navigation, route }: MainScreenProps<"Character">): ReactNode {
  const closeScreen = useCloseScreen();
  const character = getCharacter(route.params.characterId);
  const { updateProfile } = useAccount().profile;
  const { totalXp } = useSessions().progress;
  const isWorn = useProfile().characterId === character.id;
  const isOwned = useOwnedCharacterIds().has(character.id);
  const wear = useAction(() => updateProfile({ characterId: character.id }).then(closeScreen));

  return (
    <Sheet title={character.name} onClose={navigation.goBack}>
      <View style={styles.portrait}>
        <CharacterArt characterId={character.id} size={168} />
        <AppText tone="muted" isCentered>
          {describeUnlock(character)}
        </AppText>
        {isWorn && <Chip icon="checkmark" tone="green" label={text.wearing} />}
        {!isOwned && character.unlockType === "level" && (
          <Chip
            icon="lock-closed"
            tone="muted"
            label={text.formatNextLevel(
              getLevelThresholdXp(character.unlockLevel) - totalXp,
              character.unlockLevel,
            )}
          />
        )}
      </View>
      <ErrorText message={wear.errorMessage} />
      {isOwned && !isWorn && (
        <Button
          label={text.formatWear(character.name)}
          isLoading={wear.isPending}
          onPress={wear.run}
        />
      )}
      {!isOwned && character.unlockType === "purchase" && (
        <Button
          variant="premium"
          label={text.formatOpenPack(PRODUCT_NAMES[character.productId])}
          onPress={() => navigation.replace("Store", { productId: character.productId })}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ portrait: { alignItems: "center", gap: spacing.md } });
