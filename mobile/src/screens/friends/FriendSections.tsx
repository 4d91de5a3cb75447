import { Button } from "@/components/common/Button";
import { Section } from "@/components/common/Section";
import { FriendRow } from "@/components/friends/FriendRow";
import { GROUPED_LIST_PROPS, GroupedRow } from "@/components/friends/GroupedRow";
import { StaleDataBanner } from "@/components/friends/StaleDataBanner";
import { spacing } from "@/config/theme";
import { useIsOnline } from "@/hooks/common/useIsOnline";
import type { PullToRefreshProps } from "@/hooks/friends/usePullToRefresh";
import { friendsText } from "@/i18n/friends";
import type { Friend, FriendList, FriendRequest } from "@unlatch/core/contract/friends";
import { useState, type ReactElement, type ReactNode } from "react";
import { RefreshControl, SectionList, StyleSheet, View } from "react-native";
import { IncomingRequestRow } from "./IncomingRequestRow";
import { OutgoingRequestRow } from "./OutgoingRequestRow";

// With more friends than this, the requests below them are off screen and get a shortcut.
const MAX_VISIBLE_FRIENDS = 6;

type ListSection = {
  key: "trainingNow" | "otherFriends" | "incoming" | "outgoing";
  data: (Friend | FriendRequest)[];
};

type FriendSectionsProps = {
  list: FriendList;
  hasRefreshFailed: boolean;
  refreshProps: PullToRefreshProps;
  emptyState: ReactElement;
  onOpenProfile: (userId: string) => void;
};

function listSections({ friends, incoming, outgoing }: FriendList): ListSection[] {
  const sections: ListSection[] = [
    { key: "trainingNow", data: friends.filter((friend) => friend.isTraining) },
    { key: "otherFriends", data: friends.filter((friend) => !friend.isTraining) },
    { key: "incoming", data: incoming },
    { key: "outgoing", data: outgoing },
  ];
  return sections.filter((section) => section.data.length > 0);
}

export function FriendSections({
  list,
  hasRefreshFailed,
  refreshProps,
  emptyState,
  onOpenProfile,
}: FriendSectionsProps): ReactNode {
  const isOnline = useIsOnline();
  const [areFriendsHidden, setAreFriendsHidden] = useState(false);
  const hasShortcut = list.incoming.length > 0 && list.friends.length > MAX_VISIBLE_FRIENDS;
  if (areFriendsHidden && !hasShortcut) setAreFriendsHidden(false);

  function renderRow(item: Friend | FriendRequest, section: ListSection): ReactNode {
    if (!("person" in item))
      return <FriendRow friend={item} onPress={() => onOpenProfile(item.id)} />;
    if (section.key === "incoming") return <IncomingRequestRow request={item} />;
    return <OutgoingRequestRow request={item} />;
  }

  return (
    <SectionList
      {...GROUPED_LIST_PROPS}
      sections={listSections(areFriendsHidden ? { ...list, friends: [] } : list)}
      keyExtractor={(item) => item.id}
      stickySectionHeadersEnabled={false}
      refreshControl={<RefreshControl {...refreshProps} />}
      ListEmptyComponent={emptyState}
      ListHeaderComponent={
        <View>
          {(hasRefreshFailed || !isOnline) && (
            <View style={styles.sectionEnd}>
              <StaleDataBanner
                isOnline={isOnline}
                isRetrying={refreshProps.refreshing}
                onRetry={refreshProps.onRefresh}
              />
            </View>
          )}
          {hasShortcut && (
            <Button
              variant="outline"
              isCompact
              icon={areFriendsHidden ? "people-outline" : "mail-unread-outline"}
              label={
                areFriendsHidden
                  ? friendsText.showEveryone
                  : friendsText.formatShowRequests(list.incoming.length)
              }
              onPress={() => setAreFriendsHidden(!areFriendsHidden)}
              style={styles.sectionEnd}
            />
          )}
        </View>
      }
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <Section title={friendsText[section.key]} />
        </View>
      )}
      renderSectionFooter={() => <View style={styles.sectionEnd} />}
      renderItem={({ item, index, section }) => (
        <GroupedRow index={index} rowCount={section.data.length}>
          {renderRow(item, section)}
        </GroupedRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { marginBottom: spacing.sm },
  sectionEnd: { marginBottom: spacing.section },
});
