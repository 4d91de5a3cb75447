import type { ReactNode } from "react";
import { usePhoneState, useSimulatorState } from "../simulatorContext";
import { PanelCard } from "./controls";

const VISIBLE_ITEM_COUNT = 3;

export function NotificationsCard(): ReactNode {
  const { notifications } = usePhoneState();
  const sentPushes = useSimulatorState((state) => state.sentPushes);
  return (
    <PanelCard title="Notifications and pushes" icon="notifications-outline">
      {notifications.length + sentPushes.length === 0 && <p className="muted">None yet.</p>}
      {notifications.slice(-VISIBLE_ITEM_COUNT).map(({ id, title, body }) => (
        <p key={id}>
          <strong>{title}</strong> <span className="muted">{body}</span>
        </p>
      ))}
      {sentPushes.slice(0, VISIBLE_ITEM_COUNT).map(({ id, senderName, recipientName }) => (
        <p key={id} className="muted">
          Push from {senderName} to {recipientName}
        </p>
      ))}
    </PanelCard>
  );
}
