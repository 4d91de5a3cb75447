import { CharacterArt } from "@/components/characters/CharacterArt";
import { AppText } from "@/components/common/AppText";
import { Touchable } from "@/components/common/Touchable";
import { colors, radii, spacing, tones } from "@/config/theme";
import { onboardingText } from "@/i18n/onboarding";
import { listLevelCharacters } from "@unlatch/core/catalog/characters";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type StarterPickerProps = { selectedId: string; onSelect: (characterId: string) => void };

export function StarterPicker({ selectedId, onSelect }: StarterPickerProps): ReactNode {
  return (
    <View style={styles.picker}>
      <AppText variant="captionStrong">{onboardingText.profile.character}</AppText>
      <View role="radiogroup" aria-label={onboardingText.profile.character} style={styles.options}>
        {listLevelCharacters(0).map(({ id, name }) => (
          <Touchable
            key={id}
            role="radio"
            aria-checked={id === selectedId}
            onPress={() => onSelect(id)}
            style={[styles.option, id === selectedId && styles.selected]}
          >
            <CharacterArt characterId={id} size={68} />
            <AppText variant="captionStrong" tone={id === selectedId ? "accent" : "muted"}>
              {name}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 6 },
  options: { flexDirection: "row", gap: spacing.sm },
  option: {
    flex: 1,
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { borderColor: tones.accent },
});
