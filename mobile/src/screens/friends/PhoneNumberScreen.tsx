import type { ReactNode } from "react";

export function PhoneNumberScreen(): ReactNode {
  return null;
}
