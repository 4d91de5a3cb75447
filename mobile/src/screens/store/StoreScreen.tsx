import type { ReactNode } from "react";

export function StoreScreen(): ReactNode {
  return null;
}
