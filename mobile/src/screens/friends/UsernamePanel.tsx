import { EmptyState } from "@/components/common/EmptyState";
import { TextField } from "@/components/common/TextField";
import { GROUPED_LIST_PROPS, GroupedRow } from "@/components/friends/GroupedRow";
import { QueryFallback } from "@/components/friends/QueryFallback";
import { spacing } from "@/config/theme";
import { usePeopleSearch } from "@/hooks/friends/usePeopleSearch";
import { useProfile } from "@/hooks/profile/useProfile";
import { addFriendText } from "@/i18n/friends";
import { usernameSchema } from "@unlatch/core/contract/fields";
import type { FriendList } from "@unlatch/core/contract/friends";
import { useState, type ReactElement, type ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";
import { CandidateRow } from "./CandidateRow";

export function UsernamePanel({ friendList }: { friendList: FriendList | undefined }): ReactNode {
  const { username } = useProfile();
  const [text, setText] = useState("");
  const prefix = usernameSchema.safeParse(text);
  const search = usePeopleSearch(prefix.data);
  const people = search.data ?? [];
  // A prefix that is too short is not a mistake: the user is still typing.
  const inputIssue = prefix.error?.issues.find(({ code }) => code !== "too_small");

  function renderEmptyState(): ReactElement {
    if (!prefix.success) {
      return (
        <EmptyState
          icon="search-outline"
          title={addFriendText.searchPrompt}
          hint={addFriendText.searchPromptHint}
        />
      );
    }
    if (!search.isSuccess) {
      return (
        <QueryFallback
          query={search}
          loadingLabel={addFriendText.searching}
          errorTitle={addFriendText.searchFailed}
        />
      );
    }
    return (
      <EmptyState
        icon="search-outline"
        tone="muted"
        title={addFriendText.noResults}
        hint={addFriendText.noResultsHint}
      />
    );
  }

  return (
    <FlatList
      {...GROUPED_LIST_PROPS}
      data={people}
      keyExtractor={(person) => person.id}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <TextField
          label={addFriendText.searchLabel}
          hint={addFriendText.formatSearchHint(username)}
          errorMessage={inputIssue?.message}
          autoComplete="off"
          returnKeyType="search"
          value={text}
          onChangeText={setText}
        />
      }
      ListEmptyComponent={renderEmptyState()}
      renderItem={({ item: person, index }) => (
        <GroupedRow index={index} rowCount={people.length}>
          <CandidateRow person={person} friendList={friendList} />
        </GroupedRow>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { marginBottom: spacing.section } });
