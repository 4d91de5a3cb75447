import { Button } from "@/components/common/Button";
import { IconButton } from "@/components/common/IconButton";
import { BlockDialog } from "@/components/friends/BlockDialog";
import { PersonRow } from "@/components/friends/PersonRow";
import { spacing } from "@/config/theme";
import { useAction } from "@/hooks/common/useAction";
import { useConfirmation } from "@/hooks/common/useConfirmation";
import { useFriendActions } from "@/hooks/friends/useFriendActions";
import { blockText, friendsText } from "@/i18n/friends";
import type { FriendRequest } from "@unlatch/core/contract/friends";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export function IncomingRequestRow({ request }: { request: FriendRequest }): ReactNode {
  const { person } = request;
  const { acceptRequest, declineRequest, blockPerson } = useFriendActions();
  const accept = useAction(() => acceptRequest(request));
  const decline = useAction(() => declineRequest(request));
  const block = useConfirmation(() => blockPerson(person.id));

  return (
    <PersonRow
      person={person}
      errorMessage={accept.errorMessage ?? decline.errorMessage}
      trailing={
        <IconButton
          icon="ban-outline"
          tone="muted"
          label={blockText.formatBlock(person.displayName)}
          onPress={block.openDialog}
        />
      }
    >
      <View style={styles.actions}>
        <Button
          variant="outline"
          isCompact
          label={friendsText.decline}
          accessibilityLabel={friendsText.formatDecline(person.displayName)}
          isLoading={decline.isPending}
          isDisabled={accept.isPending}
          onPress={decline.run}
          style={styles.action}
        />
        <Button
          isCompact
          label={friendsText.accept}
          accessibilityLabel={friendsText.formatAccept(person.displayName)}
          isLoading={accept.isPending}
          isDisabled={decline.isPending}
          onPress={accept.run}
          style={styles.action}
        />
      </View>
      <BlockDialog name={person.displayName} {...block.dialogProps} />
    </PersonRow>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: spacing.sm },
  action: { flex: 1 },
});
