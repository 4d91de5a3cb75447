import { IconTile } from "@/components/common/IconTile";
import { ListGroup } from "@/components/common/ListGroup";
import { ListRow } from "@/components/common/ListRow";
import { authText } from "@/i18n/auth";
import type { ReactNode } from "react";

const BENEFITS = [
  { icon: "lock-closed-outline", tone: "accent", ...authText.benefits.lock },
  { icon: "barbell-outline", tone: "green", ...authText.benefits.unlock },
  { icon: "flame-outline", tone: "amber", ...authText.benefits.compete },
] as const;

export function BenefitsCard(): ReactNode {
  return (
    <ListGroup>
      {BENEFITS.map(({ icon, tone, title, detail }) => (
        <ListRow
          key={icon}
          title={title}
          subtitle={detail}
          leading={<IconTile icon={icon} tone={tone} />}
        />
      ))}
    </ListGroup>
  );
}
