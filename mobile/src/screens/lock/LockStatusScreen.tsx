import type { ReactNode } from "react";

export function LockStatusScreen(): ReactNode {
  return null;
}
