import { Chip } from "@/components/common/Chip";
import { IconTile } from "@/components/common/IconTile";
import { ListGroup } from "@/components/common/ListGroup";
import { ListRow } from "@/components/common/ListRow";
import { profileText } from "@/i18n/profile";
import { formatDate } from "@/utils/format";
import type { PersonalRecord } from "@unlatch/core/contract/users";
import type { ReactNode } from "react";

const RECORD_ROWS = [
  { kind: "longestSession", icon: "stopwatch-outline" },
  { kind: "mostWeeklyXp", icon: "flash-outline" },
  { kind: "longestStreak", icon: "flame-outline" },
] as const;

export function RecordList({ records }: { records: PersonalRecord[] }): ReactNode {
  return (
    <ListGroup>
      {RECORD_ROWS.map(({ kind, icon }) => {
        const { name, formatValue } = profileText.recordKinds[kind];
        const record = records.find((candidate) => candidate.kind === kind);
        return (
          <ListRow
            key={kind}
            title={name}
            subtitle={record ? formatDate(record.setAt) : profileText.noRecord}
            leading={<IconTile icon={icon} tone={record ? "amber" : "muted"} />}
            trailing={record && <Chip tone="amber" label={formatValue(record.value)} />}
          />
        );
      })}
    </ListGroup>
  );
}
