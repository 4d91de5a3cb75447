import { ErrorState } from "@/components/common/ErrorState";
import { LoadingState } from "@/components/common/LoadingState";
import { Screen } from "@/components/common/Screen";
import { useAccount } from "@/context/accountContext";
import { useBoard } from "@/hooks/board/useBoard";
import { usePullToRefresh } from "@/hooks/friends/usePullToRefresh";
import { boardText } from "@/i18n/board";
import type { TabScreenProps } from "@/navigation/routes";
import type { ReactNode } from "react";
import { BoardList } from "./BoardList";

export function BoardScreen({ navigation }: TabScreenProps<"Board">): ReactNode {
  const { userId: viewerId } = useAccount();
  const { board, hasRefreshFailed, refreshBoard } = useBoard();
  const refreshProps = usePullToRefresh(refreshBoard);

  function openProfile(userId: string): void {
    if (userId === viewerId) navigation.navigate("Profile");
    else navigation.navigate("FriendProfile", { userId });
  }

  if (board === null) {
    return (
      <Screen isTab title={boardText.title}>
        {hasRefreshFailed ? (
          <ErrorState
            title={boardText.loadFailed}
            message={boardText.loadFailedHint}
            isRetrying={refreshProps.refreshing}
            onRetry={refreshProps.onRefresh}
          />
        ) : (
          <LoadingState label={boardText.loading} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      isTab
      isScrollable={false}
      title={boardText.title}
      subtitle={boardText.formatWeek(board.weekStart)}
    >
      <BoardList
        board={board}
        viewerId={viewerId}
        hasRefreshFailed={hasRefreshFailed}
        refreshProps={refreshProps}
        onOpenProfile={openProfile}
        onAddFriend={() => navigation.navigate("AddFriend")}
      />
    </Screen>
  );
}
