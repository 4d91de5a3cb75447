import { Button } from "@/components/common/Button";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { BlockDialog } from "@/components/friends/BlockDialog";
import { ComparisonCard } from "@/components/friends/ComparisonCard";
import { FriendCard } from "@/components/friends/FriendCard";
import { NudgeButton } from "@/components/friends/NudgeButton";
import { RecentDaysCard } from "@/components/friends/RecentDaysCard";
import { spacing } from "@/config/theme";
import { useConfirmation } from "@/hooks/common/useConfirmation";
import { useFriendActions } from "@/hooks/friends/useFriendActions";
import type { ReceivedFriendProfile } from "@/hooks/friends/useFriendProfile";
import { useNudge } from "@/hooks/friends/useNudge";
import { useSessions } from "@/hooks/sessions/useSessions";
import { blockText, friendProfileText } from "@/i18n/friends";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type FriendDetailsProps = { friend: ReceivedFriendProfile; onFriendshipEnded: () => void };

export function FriendDetails({ friend, onFriendshipEnded }: FriendDetailsProps): ReactNode {
  const { progress, today } = useSessions();
  const nudge = useNudge(friend);
  const { removeFriend, blockPerson } = useFriendActions();
  const removal = useConfirmation(() => removeFriend(friend.id).then(onFriendshipEnded));
  const block = useConfirmation(() => blockPerson(friend.id).then(onFriendshipEnded));

  return (
    <>
      <FriendCard friend={friend}>
        <NudgeButton isFriendTraining={friend.isTraining} {...nudge} />
      </FriendCard>
      <ComparisonCard own={progress} friend={friend} />
      <RecentDaysCard weekStart={friend.weekStart} today={today} trainedDays={friend.recentDays} />
      <View style={styles.actions}>
        <Button
          variant="outline"
          icon="person-remove-outline"
          label={friendProfileText.remove}
          onPress={removal.openDialog}
        />
        <Button
          variant="dangerOutline"
          icon="ban-outline"
          label={blockText.block}
          accessibilityLabel={blockText.formatBlock(friend.displayName)}
          onPress={block.openDialog}
        />
      </View>
      <ConfirmDialog
        title={friendProfileText.formatRemoveTitle(friend.displayName)}
        message={friendProfileText.removeMessage}
        confirmLabel={friendProfileText.confirmRemove}
        {...removal.dialogProps}
      />
      <BlockDialog name={friend.displayName} {...block.dialogProps} />
    </>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
