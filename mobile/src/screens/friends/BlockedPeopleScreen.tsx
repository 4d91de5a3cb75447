import type { ReactNode } from "react";

export function BlockedPeopleScreen(): ReactNode {
  return null;
}
