import type { ReactNode } from "react";

export function DaySessionsScreen(): ReactNode {
  return null;
}
