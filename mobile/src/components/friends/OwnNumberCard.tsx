import { IconTile } from "@/components/common/IconTile";
import { ListGroup } from "@/components/common/ListGroup";
import { ListRow } from "@/components/common/ListRow";
import { addFriendText } from "@/i18n/friends";
import type { ReactNode } from "react";

type OwnNumberCardProps = { hasPhoneNumber: boolean; onPress: () => void };

export function OwnNumberCard({ hasPhoneNumber, onPress }: OwnNumberCardProps): ReactNode {
  return (
    <ListGroup>
      <ListRow
        title={hasPhoneNumber ? addFriendText.ownNumber : addFriendText.addOwnNumber}
        subtitle={hasPhoneNumber ? addFriendText.ownNumberHint : addFriendText.addOwnNumberHint}
        leading={<IconTile icon="call-outline" tone={hasPhoneNumber ? "green" : "accent"} />}
        onPress={onPress}
      />
    </ListGroup>
  );
}
