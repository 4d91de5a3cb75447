import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { Screen } from "@/components/common/Screen";
import { QueryFallback } from "@/components/friends/QueryFallback";
import { StaleDataBanner } from "@/components/friends/StaleDataBanner";
import { useIsOnline } from "@/hooks/common/useIsOnline";
import { isNotFriendError, useFriendProfile } from "@/hooks/friends/useFriendProfile";
import { friendProfileText } from "@/i18n/friends";
import type { MainScreenProps } from "@/navigation/routes";
import type { ReactNode } from "react";
import { FriendDetails } from "./FriendDetails";

export function FriendProfileScreen({
  navigation,
  route,
}: MainScreenProps<"FriendProfile">): ReactNode {
  const query = useFriendProfile(route.params.userId);
  const isOnline = useIsOnline();

  function renderContent(): ReactNode {
    if (isNotFriendError(query.error)) {
      return (
        <EmptyState
          icon="person-remove-outline"
          tone="muted"
          title={friendProfileText.notFriends}
          hint={query.error.message}
          action={
            <Button
              variant="outline"
              isCompact
              label={friendProfileText.goBack}
              onPress={navigation.goBack}
            />
          }
        />
      );
    }
    if (!query.data) {
      return (
        <QueryFallback
          query={query}
          loadingLabel={friendProfileText.loading}
          errorTitle={friendProfileText.loadFailed}
        />
      );
    }
    return (
      <>
        {(query.isError || !isOnline) && (
          <StaleDataBanner
            isOnline={isOnline}
            isRetrying={query.isFetching}
            onRetry={() => void query.refetch()}
          />
        )}
        <FriendDetails friend={query.data} onFriendshipEnded={navigation.goBack} />
      </>
    );
  }

  return (
    <Screen title={friendProfileText.title} onBack={navigation.goBack}>
      {renderContent()}
    </Screen>
  );
}
