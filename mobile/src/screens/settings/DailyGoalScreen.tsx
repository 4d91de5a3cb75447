import type { ReactNode } from "react";

export function DailyGoalScreen(): ReactNode {
  return null;
}
