import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { ErrorState } from "@/components/common/ErrorState";
import { LoadingState } from "@/components/common/LoadingState";
import { Section } from "@/components/common/Section";
import { GROUPED_LIST_PROPS, GroupedRow } from "@/components/friends/GroupedRow";
import { OwnNumberCard } from "@/components/friends/OwnNumberCard";
import { spacing } from "@/config/theme";
import { useRuntime } from "@/context/runtimeContext";
import { useContactMatching } from "@/hooks/friends/useContactMatching";
import { useProfile } from "@/hooks/profile/useProfile";
import { commonText } from "@/i18n/common";
import { addFriendText } from "@/i18n/friends";
import type { FriendList } from "@unlatch/core/contract/friends";
import type { ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { CandidateRow } from "./CandidateRow";

type ContactsPanelProps = { friendList: FriendList | undefined; onOpenPhoneNumber: () => void };

export function ContactsPanel({ friendList, onOpenPhoneNumber }: ContactsPanelProps): ReactNode {
  const { device, reportError } = useRuntime().ports;
  const { hasPhoneNumber } = useProfile();
  const matching = useContactMatching();
  const access = matching.result?.access;
  const matches = matching.result?.matches ?? [];
  const openSettings = () => void device.openSystemSettings("app").catch(reportError);

  function renderStatus(): ReactNode {
    if (matching.isPending) return <LoadingState label={addFriendText.matching} />;
    if (matching.errorMessage) {
      return (
        <ErrorState
          title={addFriendText.matchFailed}
          message={matching.errorMessage}
          onRetry={matching.run}
        />
      );
    }
    if (matches.length > 0) return <Section title={addFriendText.matches} />;
    const hasMatched = access === "granted" || access === "limited";
    return (
      <EmptyState
        icon="book-outline"
        title={hasMatched ? addFriendText.noMatches : addFriendText.contactsTitle}
        hint={hasMatched ? addFriendText.noMatchesHint : addFriendText.contactsHint}
        action={<Button label={addFriendText.matchContacts} onPress={matching.run} />}
      />
    );
  }

  return (
    <FlatList
      {...GROUPED_LIST_PROPS}
      data={matches}
      keyExtractor={({ person }) => person.id}
      ListHeaderComponent={
        <View style={styles.header}>
          <OwnNumberCard hasPhoneNumber={hasPhoneNumber} onPress={onOpenPhoneNumber} />
          {(access === "denied" || access === "limited") && (
            <Banner
              icon="lock-closed-outline"
              {...addFriendText.contactsAccess[access]}
              action={
                <Button
                  variant="outline"
                  isCompact
                  label={commonText.openSettings}
                  onPress={openSettings}
                />
              }
            />
          )}
          {renderStatus()}
        </View>
      }
      renderItem={({ item: { person, contactName }, index }) => (
        <GroupedRow index={index} rowCount={matches.length}>
          <CandidateRow person={{ ...person, displayName: contactName }} friendList={friendList} />
        </GroupedRow>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.section, marginBottom: spacing.sm } });
