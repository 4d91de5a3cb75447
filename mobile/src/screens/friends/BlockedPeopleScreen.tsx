import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { Screen } from "@/components/common/Screen";
import { GROUPED_LIST_PROPS, GroupedRow } from "@/components/friends/GroupedRow";
import { PersonRow } from "@/components/friends/PersonRow";
import { QueryFallback } from "@/components/friends/QueryFallback";
import { spacing } from "@/config/theme";
import { useBlockedPeople, useUnblock } from "@/hooks/friends/useBlockedPeople";
import { blockText } from "@/i18n/friends";
import type { MainScreenProps } from "@/navigation/routes";
import type { Person } from "@unlatch/core/contract/friends";
import type { ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";

export function BlockedPeopleScreen({ navigation }: MainScreenProps<"BlockedPeople">): ReactNode {
  const query = useBlockedPeople();
  const people = query.data ?? [];
  return (
    <Screen isScrollable={false} title={blockText.title} onBack={navigation.goBack}>
      <FlatList
        {...GROUPED_LIST_PROPS}
        data={people}
        keyExtractor={(person) => person.id}
        ListEmptyComponent={
          query.isSuccess ? (
            <EmptyState icon="ban-outline" title={blockText.empty} hint={blockText.emptyHint} />
          ) : (
            <QueryFallback query={query} errorTitle={blockText.loadFailed} />
          )
        }
        ListFooterComponent={
          people.length > 0 ? (
            <AppText variant="caption" tone="muted" style={styles.hint}>
              {blockText.listHint}
            </AppText>
          ) : null
        }
        renderItem={({ item: person, index }) => (
          <GroupedRow index={index} rowCount={people.length}>
            <BlockedPersonRow person={person} />
          </GroupedRow>
        )}
      />
    </Screen>
  );
}

function BlockedPersonRow({ person }: { person: Person }): ReactNode {
  const unblock = useUnblock(person.id);
  return (
    <PersonRow
      person={person}
      errorMessage={unblock.errorMessage}
      trailing={
        <Button
          variant="outline"
          isCompact
          label={blockText.unblock}
          accessibilityLabel={blockText.formatUnblock(person.displayName)}
          isLoading={unblock.isPending}
          onPress={unblock.run}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: spacing.md, paddingHorizontal: spacing.xs },
});
