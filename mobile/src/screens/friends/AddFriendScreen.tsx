import type { ReactNode } from "react";

export function AddFriendScreen(): ReactNode {
  return null;
}
