import type { ReactNode } from "react";

export function BlockedAppsScreen(): ReactNode {
  return null;
}
