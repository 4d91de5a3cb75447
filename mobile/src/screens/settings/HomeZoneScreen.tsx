import type { ReactNode } from "react";

export function HomeZoneScreen(): ReactNode {
  return null;
}
