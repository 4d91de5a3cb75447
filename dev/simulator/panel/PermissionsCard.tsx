import type { ReactNode } from "react";
import type { PermissionName } from "../../phone/permissions";
import { PERMISSION_TEXTS } from "../permissionTexts";
import { usePhoneState, useSimulator } from "../simulatorContext";
import { ActionButton, PanelCard, SwitchRow } from "./controls";

const PERMISSION_NAMES = Object.keys(PERMISSION_TEXTS) as PermissionName[];

export function PermissionsCard(): ReactNode {
  const { phone } = useSimulator();
  const { permissions, isPrecise, areLocationServicesEnabled } = usePhoneState();

  /** A phone sends no event for a changed permission: the app notices on its return from Settings. */
  function visitSettings(changeSetting: () => void): void {
    const wasForeground = phone.app.isForeground();
    phone.app.setForeground(false);
    changeSetting();
    phone.app.setForeground(wasForeground);
  }

  return (
    <PanelCard title="Permissions" icon="shield-checkmark-outline">
      {PERMISSION_NAMES.map((name) => (
        <div key={name} className="setting-row">
          {PERMISSION_TEXTS[name].label}
          <div role="group" aria-label={PERMISSION_TEXTS[name].label} className="segments">
            {PERMISSION_TEXTS[name].options.map(({ value, label }) => (
              <ActionButton
                key={value}
                label={label}
                isSelected={permissions[name] === value}
                action={() => visitSettings(() => phone.permissions.setPermission(name, value))}
              />
            ))}
          </div>
        </div>
      ))}
      <SwitchRow
        label="Precise location"
        isOn={isPrecise}
        onChange={(isOn) => visitSettings(() => phone.location.setPrecise(isOn))}
      />
      <SwitchRow
        label="Location services"
        isOn={areLocationServicesEnabled}
        onChange={(isOn) => visitSettings(() => phone.location.setServicesEnabled(isOn))}
      />
    </PanelCard>
  );
}
