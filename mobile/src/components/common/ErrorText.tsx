import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import { AppText } from "./AppText";

/** Renders nothing without a `message`. */
export function ErrorText({ message }: { message: string | null | undefined }): ReactNode {
  // Neither platform announces a Text that appears.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <AppText role="alert" variant="caption" tone="red">
      {message}
    </AppText>
  );
}
