import { IconTile } from "@/components/common/IconTile";
import { ListGroup } from "@/components/common/ListGroup";
import { ListRow } from "@/components/common/ListRow";
import { lockText } from "@/i18n/lock";
import type { ReactNode } from "react";

type AppSelectionCardProps = { appCount: number; onEdit: () => void };

export function AppSelectionCard({ appCount, onEdit }: AppSelectionCardProps): ReactNode {
  const title = lockText.apps.formatCount(appCount);
  return (
    <ListGroup>
      <ListRow
        title={title}
        subtitle={lockText.apps.privacy}
        accessibilityLabel={`${title}. ${lockText.apps.change}`}
        leading={<IconTile icon="apps-outline" />}
        onPress={onEdit}
      />
    </ListGroup>
  );
}
