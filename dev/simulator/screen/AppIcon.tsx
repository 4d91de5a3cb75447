import { Icon } from "@/components/common/Icon";
import type { ReactNode } from "react";
import type { InstalledApp } from "../installedApps";

export function AppIcon({ app, size }: { app: InstalledApp; size: number }): ReactNode {
  return (
    <span className="app-icon" style={{ width: size, background: app.color }}>
      <Icon name={app.icon} size={size / 2} color="white" />
    </span>
  );
}
