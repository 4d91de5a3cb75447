import { BrandMark } from "@/components/brand/BrandMark";
import { Icon } from "@/components/common/Icon";
import { useState, type ReactNode } from "react";
import { listBlockedAppIds } from "../../phone/shield";
import { INSTALLED_APPS, type InstalledApp } from "../installedApps";
import { usePhoneState, useSimulator, useSimulatorState } from "../simulatorContext";
import { AppIcon } from "./AppIcon";
import { OpenedApp } from "./OpenedApp";

export function HomeScreen(): ReactNode {
  const { openUnlatch } = useSimulator();
  const timeMs = useSimulatorState((state) => state.timeMs);
  const blockedAppIds = listBlockedAppIds(usePhoneState(), timeMs);
  const [openedApp, setOpenedApp] = useState<InstalledApp | null>(null);

  if (openedApp) {
    const isBlocked = blockedAppIds.includes(openedApp.id);
    return <OpenedApp app={openedApp} isBlocked={isBlocked} onClose={() => setOpenedApp(null)} />;
  }

  return (
    <div className="home-screen">
      <button onClick={openUnlatch}>
        <span className="app-icon unlatch-icon">
          <BrandMark size={40} />
        </span>
        Unlatch
      </button>
      {INSTALLED_APPS.map((app) => {
        const isBlocked = blockedAppIds.includes(app.id);
        return (
          <button key={app.id} data-blocked={isBlocked} onClick={() => setOpenedApp(app)}>
            <AppIcon app={app} size={60} />
            <span>
              {isBlocked && <Icon name="hourglass" size={10} />} {app.name}
            </span>
          </button>
        );
      })}
    </div>
  );
}
