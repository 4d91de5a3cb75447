import { Icon } from "@/components/common/Icon";
import { blockingText } from "@/i18n/blocking";
import type { ReactNode } from "react";
import type { InstalledApp } from "../installedApps";
import { AppIcon } from "./AppIcon";

type OpenedAppProps = { app: InstalledApp; isBlocked: boolean; onClose: () => void };

export function OpenedApp({ app, isBlocked, onClose }: OpenedAppProps): ReactNode {
  if (isBlocked) {
    return (
      <section aria-label="Shield" className="opened-app shield">
        <Icon name="lock-closed" size={72} tone="accent" />
        <h2>{blockingText.shield.title}</h2>
        <p className="muted">{blockingText.shield.message}</p>
        <button onClick={onClose}>{blockingText.shield.closeButton}</button>
      </section>
    );
  }

  return (
    <section aria-label={app.name} className="opened-app">
      <AppIcon app={app} size={88} />
      <h2>{app.name} is open</h2>
      <p className="muted">Nothing blocks this app right now.</p>
      <button onClick={onClose}>Close</button>
    </section>
  );
}
