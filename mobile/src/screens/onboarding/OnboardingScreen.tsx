import type { ReactNode } from "react";

export function OnboardingScreen(_props: { step: string }): ReactNode {
  return null;
}
