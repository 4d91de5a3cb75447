import { CharacterArt } from "@/components/characters/CharacterArt";
import { AppText } from "@/components/common/AppText";
import { ErrorText } from "@/components/common/ErrorText";
import { MIN_TOUCH_SIZE, spacing } from "@/config/theme";
import { friendsText } from "@/i18n/friends";
import type { Person } from "@unlatch/core/contract/friends";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type PersonRowProps = {
  person: Person;
  /** A control beside the name. */
  trailing?: ReactNode;
  /** Controls below the name. */
  children?: ReactNode;
  errorMessage: string | null;
};

export function PersonRow({ person, trailing, children, errorMessage }: PersonRowProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <CharacterArt characterId={person.characterId} size={40} />
        <View accessible style={styles.names}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {person.displayName}
          </AppText>
          <AppText variant="caption" tone="muted">
            {friendsText.formatUsername(person.username)}
          </AppText>
        </View>
        {trailing}
      </View>
      {children}
      <ErrorText message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, padding: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, minHeight: MIN_TOUCH_SIZE },
  names: { flex: 1 },
});
