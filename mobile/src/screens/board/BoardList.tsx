import { BoardRow } from "@/components/board/BoardRow";
import { RankHero } from "@/components/board/RankHero";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { Section } from "@/components/common/Section";
import { GROUPED_LIST_PROPS, GroupedRow } from "@/components/friends/GroupedRow";
import { StaleDataBanner } from "@/components/friends/StaleDataBanner";
import { spacing } from "@/config/theme";
import { useLastUpdatedText } from "@/hooks/board/useLastUpdatedText";
import { useIsOnline } from "@/hooks/common/useIsOnline";
import type { PullToRefreshProps } from "@/hooks/friends/usePullToRefresh";
import { boardText } from "@/i18n/board";
import { friendsText } from "@/i18n/friends";
import type { CachedBoard } from "@/services/board/boardService";
import { getStanding } from "@unlatch/core/social/standing";
import type { ReactNode } from "react";
import { FlatList, RefreshControl, StyleSheet, View } from "react-native";

type BoardListProps = {
  board: CachedBoard;
  viewerId: string;
  hasRefreshFailed: boolean;
  refreshProps: PullToRefreshProps;
  onOpenProfile: (userId: string) => void;
  onAddFriend: () => void;
};

export function BoardList({
  board: { entries, updatedAtMs },
  viewerId,
  hasRefreshFailed,
  refreshProps,
  onOpenProfile,
  onAddFriend,
}: BoardListProps): ReactNode {
  const isOnline = useIsOnline();
  const lastUpdatedText = useLastUpdatedText(updatedAtMs);
  const standing = getStanding(entries, viewerId);
  const hasFriends = standing?.kind !== "noFriends";
  const isStale = hasRefreshFailed || !isOnline;

  return (
    <FlatList
      {...GROUPED_LIST_PROPS}
      data={hasFriends ? entries : []}
      keyExtractor={(entry) => entry.userId}
      refreshControl={<RefreshControl {...refreshProps} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {isStale && (
            <StaleDataBanner
              isOnline={isOnline}
              message={lastUpdatedText}
              isRetrying={refreshProps.refreshing}
              onRetry={refreshProps.onRefresh}
            />
          )}
          {standing && <RankHero standing={standing} memberCount={entries.length} />}
          {hasFriends ? (
            <Section title={boardText.ranking} detail={isStale ? undefined : lastUpdatedText} />
          ) : (
            <EmptyState
              icon="podium-outline"
              title={boardText.noFriends}
              hint={boardText.noFriendsHint}
              action={
                <Button
                  icon="person-add-outline"
                  label={friendsText.addFriend}
                  onPress={onAddFriend}
                />
              }
            />
          )}
        </View>
      }
      renderItem={({ item: entry, index }) => (
        <GroupedRow index={index} rowCount={entries.length}>
          <BoardRow
            entry={entry}
            isViewer={entry.userId === viewerId}
            onPress={() => onOpenProfile(entry.userId)}
          />
        </GroupedRow>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.section, marginBottom: spacing.sm } });
