import type { ReactNode } from "react";
import { AppText } from "./AppText";

/** Renders nothing without a `message`. */
export function ErrorText({ message }: { message: string | null | undefined }): ReactNode {
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="caption" tone="red">
      {message}
    </AppText>
  );
}
