import type { ReactNode } from "react";

export function CharacterScreen(): ReactNode {
  return null;
}
