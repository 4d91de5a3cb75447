import { createCredentialStore } from "@/services/auth/credentialStore";
import { useState, type ReactNode } from "react";
import { SIMULATED_FRIEND } from "../../friends/demoPeople";
import { FRIEND_ACTIONS, type FriendAction } from "../../friends/contract";
import { useSimulator } from "../simulatorContext";
import { ActionButton, PanelCard } from "./controls";

const ACTION_LABELS: Record<FriendAction, string> = {
  train: "Train or stop",
  nudge: "Nudge me",
  request: "New request",
};

export function FriendsCard(): ReactNode {
  const { phone, friendControls } = useSimulator();
  const [message, setMessage] = useState(`${SIMULATED_FRIEND.displayName} acts as your friend.`);

  async function runFriendAction(action: FriendAction): Promise<void> {
    const account = await createCredentialStore(phone.app.getSystemPorts()).activeAccount.read();
    setMessage(account ? await friendControls.runAction(action, account.userId) : "Sign in first.");
  }

  return (
    <PanelCard title="Other people" icon="people-outline">
      <div className="button-row">
        {FRIEND_ACTIONS.map((action) => (
          <ActionButton
            key={action}
            label={ACTION_LABELS[action]}
            action={() => runFriendAction(action)}
          />
        ))}
      </div>
      <p role="status" className="muted">
        {message}
      </p>
    </PanelCard>
  );
}
