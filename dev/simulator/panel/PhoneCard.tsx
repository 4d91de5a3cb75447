import type { ReactNode } from "react";
import { useStore } from "zustand";
import type { AppStatus } from "../../phone/appHost";
import type { DeviceAction } from "../../phone/device";
import { useAppStatus, usePhoneState, useSimulator } from "../simulatorContext";
import { ActionButton, PanelCard, SwitchRow } from "./controls";

const STATUS_LABELS: Record<AppStatus, string> = {
  foreground: "Unlatch is open",
  background: "Unlatch is in the background",
  headless: "The system woke Unlatch",
  killed: "Unlatch is killed",
};

function describeAction({ kind, value }: DeviceAction): string {
  const descriptions = {
    copy: `Copied: ${value}`,
    share: `Shared: ${value}`,
    haptic: "The phone vibrated.",
    openSettings: "Unlatch opened Settings. Change a permission below.",
    openUrl: `Opened ${value}`,
  };
  return descriptions[kind];
}

export function PhoneCard(): ReactNode {
  const { phone, openUnlatch } = useSimulator();
  const { isAirplaneMode } = usePhoneState();
  const status = useAppStatus();
  const lastAction = useStore(phone.device.actionStore, ({ actions }) => actions.at(-1));

  function reinstallApp(): void {
    phone.reinstallApp();
    openUnlatch();
  }

  return (
    <PanelCard title="Phone" icon="phone-portrait-outline" status={STATUS_LABELS[status]}>
      <div className="button-grid">
        <ActionButton
          label="Home screen"
          hint="Open a blocked app there to see the shield"
          action={() => phone.app.setForeground(false)}
        />
        <ActionButton label="Open Unlatch" action={openUnlatch} />
        <ActionButton
          label="Kill Unlatch"
          hint="Leaving and coming home still work"
          action={phone.app.kill}
        />
        <ActionButton
          label="Reinstall"
          hint="Deletes the app’s data and permissions"
          action={reinstallApp}
        />
      </div>
      <SwitchRow
        label="Airplane mode"
        isOn={isAirplaneMode}
        onChange={phone.network.setAirplaneMode}
      />
      {lastAction && <p className="muted">{describeAction(lastAction)}</p>}
    </PanelCard>
  );
}
