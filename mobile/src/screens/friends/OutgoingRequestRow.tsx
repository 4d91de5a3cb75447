import { Button } from "@/components/common/Button";
import { PersonRow } from "@/components/friends/PersonRow";
import { useAction } from "@/hooks/common/useAction";
import { useFriendActions } from "@/hooks/friends/useFriendActions";
import { commonText } from "@/i18n/common";
import { friendsText } from "@/i18n/friends";
import type { FriendRequest } from "@unlatch/core/contract/friends";
import type { ReactNode } from "react";

export function OutgoingRequestRow({ request }: { request: FriendRequest }): ReactNode {
  const { cancelRequest } = useFriendActions();
  const cancel = useAction(() => cancelRequest(request));
  return (
    <PersonRow
      person={request.person}
      errorMessage={cancel.errorMessage}
      trailing={
        <Button
          variant="outline"
          isCompact
          label={commonText.cancel}
          accessibilityLabel={friendsText.formatCancel(request.person.displayName)}
          isLoading={cancel.isPending}
          onPress={cancel.run}
        />
      }
    />
  );
}
