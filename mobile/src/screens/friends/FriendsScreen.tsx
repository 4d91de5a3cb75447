import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { IconButton } from "@/components/common/IconButton";
import { Screen } from "@/components/common/Screen";
import { QueryFallback } from "@/components/friends/QueryFallback";
import { useFriendList } from "@/hooks/friends/useFriendList";
import { useNudgeNotifications } from "@/hooks/friends/useNudgeNotifications";
import { usePullToRefresh } from "@/hooks/friends/usePullToRefresh";
import { friendsText } from "@/i18n/friends";
import type { TabScreenProps } from "@/navigation/routes";
import type { ReactNode } from "react";
import { FriendSections } from "./FriendSections";

export function FriendsScreen({ navigation }: TabScreenProps<"Friends">): ReactNode {
  const query = useFriendList();
  const refreshProps = usePullToRefresh(query.refetch);
  const list = query.data;
  useNudgeNotifications(list !== undefined && list.friends.length > 0);
  const openAddFriend = () => navigation.navigate("AddFriend");

  return (
    <Screen
      isTab
      isScrollable={!list}
      title={friendsText.title}
      subtitle={list && friendsText.formatSummary(list.friends.length, list.incoming.length)}
      headerAction={
        <IconButton
          icon="person-add-outline"
          tone="accent"
          label={friendsText.addFriend}
          onPress={openAddFriend}
        />
      }
    >
      {list ? (
        <FriendSections
          list={list}
          hasRefreshFailed={query.isError}
          refreshProps={refreshProps}
          onOpenProfile={(userId) => navigation.navigate("FriendProfile", { userId })}
          emptyState={
            <EmptyState
              icon="people-outline"
              title={friendsText.empty}
              hint={friendsText.emptyHint}
              action={
                <Button
                  icon="person-add-outline"
                  label={friendsText.addFirstFriend}
                  onPress={openAddFriend}
                />
              }
            />
          }
        />
      ) : (
        <QueryFallback
          query={query}
          loadingLabel={friendsText.loading}
          errorTitle={friendsText.loadFailed}
        />
      )}
    </Screen>
  );
}
