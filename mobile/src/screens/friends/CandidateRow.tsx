import { Button } from "@/components/common/Button";
import { Chip } from "@/components/common/Chip";
import { PersonRow } from "@/components/friends/PersonRow";
import { useAction } from "@/hooks/common/useAction";
import { useFriendActions } from "@/hooks/friends/useFriendActions";
import { addFriendText, friendsText } from "@/i18n/friends";
import type { FriendList, Person } from "@unlatch/core/contract/friends";
import { getRelationship } from "@unlatch/core/social/relationship";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

type CandidateRowProps = { person: Person; friendList: FriendList | undefined };

/** A search result or contact match, with the button that adds them. */
export function CandidateRow({ person, friendList }: CandidateRowProps): ReactNode {
  const { sendRequest } = useFriendActions();
  // A request that crosses an incoming one accepts it, so both buttons run the same action.
  const add = useAction(() => sendRequest({ username: person.username }));
  const buttonProps = {
    isCompact: true,
    isLoading: add.isPending,
    onPress: add.run,
    style: styles.button,
  };

  const controls = {
    none: (
      <Button
        {...buttonProps}
        label={addFriendText.add}
        accessibilityLabel={addFriendText.formatAdd(person.displayName)}
      />
    ),
    incoming: (
      <Button
        {...buttonProps}
        label={friendsText.accept}
        accessibilityLabel={friendsText.formatAccept(person.displayName)}
      />
    ),
    outgoing: <Chip tone="muted" icon="checkmark" label={addFriendText.requested} />,
    friend: <Chip tone="green" label={addFriendText.alreadyFriends} />,
  };
  const relationship = friendList ? getRelationship(friendList, person.id) : "none";
  return (
    <PersonRow person={person} trailing={controls[relationship]} errorMessage={add.errorMessage} />
  );
}

const styles = StyleSheet.create({ button: { minWidth: 68 } });
