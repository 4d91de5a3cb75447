import type { ReactNode } from "react";

export function PauseScreen(): ReactNode {
  return null;
}
