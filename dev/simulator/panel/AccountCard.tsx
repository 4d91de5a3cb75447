import { useState, type ReactNode } from "react";
import { signInAndSetUp } from "../scenarios";
import { useSimulator } from "../simulatorContext";
import { ActionButton, PanelCard } from "./controls";

export function AccountCard(): ReactNode {
  const simulator = useSimulator();
  const [username, setUsername] = useState("");
  return (
    <PanelCard title="Any account" icon="person-outline" status="No password needed">
      <form className="button-row" onSubmit={(event) => event.preventDefault()}>
        <input
          type="text"
          aria-label="Account to switch to"
          placeholder="username"
          value={username}
          onChange={(event) => setUsername(event.target.value)}
        />
        <ActionButton label="Switch account" action={() => signInAndSetUp(simulator, username)} />
      </form>
    </PanelCard>
  );
}
