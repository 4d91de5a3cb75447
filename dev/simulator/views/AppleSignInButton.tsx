import { Icon } from "@/components/common/Icon";
import type { ReactNode } from "react";
import "./views.css";

export function AppleSignInButton({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <button className="apple-button" onClick={() => onPress()}>
      <Icon name="logo-apple" color="black" />
      Sign in with Apple
    </button>
  );
}
