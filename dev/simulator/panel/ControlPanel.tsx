import { useState, type ReactNode } from "react";
import { DEMO_ACCOUNT } from "../../demo/demoAccount";
import { signInAndSetUp } from "../scenarios";
import { useSimulator, useSimulatorState } from "../simulatorContext";
import { AccountCard } from "./AccountCard";
import { ActionButton } from "./controls";
import { FriendsCard } from "./FriendsCard";
import { LocationCard } from "./LocationCard";
import { MailboxCard } from "./MailboxCard";
import { NotificationsCard } from "./NotificationsCard";
import "./panel.css";
import { PermissionsCard } from "./PermissionsCard";
import { PhoneCard } from "./PhoneCard";
import { StoreCard } from "./StoreCard";
import { TimeCard } from "./TimeCard";

const UNREACHABLE_MESSAGE = "The dev backend does not answer. Is npm run dev still running?";

export function ControlPanel(): ReactNode {
  const simulator = useSimulator();
  const isBusy = useSimulatorState((state) => state.pendingActionCount > 0);
  const errorMessage = useSimulatorState((state) =>
    state.isBackendReachable ? state.actionError : UNREACHABLE_MESSAGE,
  );
  // Has an effect only in a narrow window, where the panel covers the phone.
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <aside aria-label="Simulator" aria-busy={isBusy} className="simulator-ui">
      <button
        className="panel-handle"
        aria-expanded={isExpanded}
        onClick={() => setIsExpanded(!isExpanded)}
      >
        <span>{isExpanded ? "Hide simulator" : "Simulator"}</span>
      </button>
      <div className="panel" data-expanded={isExpanded}>
        <header className="panel-header">
          <div>
            <h1>Phone simulator</h1>
            <p className="muted">Sign in, go 400 m away, skip 45 minutes, then come home.</p>
          </div>
          <ActionButton
            isPrimary
            label="Use the demo account"
            action={() => signInAndSetUp(simulator, DEMO_ACCOUNT.username)}
          />
        </header>
        {errorMessage && (
          <p role="alert" className="panel-error">
            {errorMessage}
          </p>
        )}
        <div className="panel-columns">
          <div>
            <LocationCard />
            <TimeCard />
            <PhoneCard />
            <PermissionsCard />
          </div>
          <div>
            <MailboxCard />
            <FriendsCard />
            <NotificationsCard />
            <StoreCard />
            <AccountCard />
          </div>
        </div>
      </div>
    </aside>
  );
}
