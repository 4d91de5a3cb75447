import type { ReactNode } from "react";
import { useSimulatorState } from "../simulatorContext";
import { PanelCard } from "./controls";

const VISIBLE_MESSAGE_COUNT = 3;

export function MailboxCard(): ReactNode {
  const messages = useSimulatorState((state) => state.backend.messages);
  return (
    <PanelCard title="Mailbox" icon="mail-outline">
      {messages.length === 0 && <p className="muted">Codes sent by mail or SMS appear here.</p>}
      {messages.slice(0, VISIBLE_MESSAGE_COUNT).map(({ id, channel, recipient, subject, code }) => (
        <article key={id} className="setting-row">
          <span className="muted">
            {channel === "sms" ? "SMS" : "Mail"} to {recipient}
          </span>
          {code === null ? subject : <code>{code}</code>}
        </article>
      ))}
    </PanelCard>
  );
}
