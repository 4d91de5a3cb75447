import { BrandMark } from "@/components/brand/BrandMark";
import type { ReactNode } from "react";
import type { InstalledApp } from "../installedApps";
import { AppIcon } from "./AppIcon";

type OpenedAppProps = { app: InstalledApp; isBlocked: boolean; onClose: () => void };

export function OpenedApp({ app, isBlocked, onClose }: OpenedAppProps): ReactNode {
  if (isBlocked) {
    return (
      <section aria-label="Shield" className="opened-app shield">
        <BrandMark size={88} />
        <h2>{app.name} is locked</h2>
        <p className="muted">Leave home to train and it opens by itself.</p>
        <button onClick={onClose}>Close</button>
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
