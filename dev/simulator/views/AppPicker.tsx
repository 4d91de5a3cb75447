import type { AppPickerProps } from "@/ports/screenTime";
import { useState, type ReactNode } from "react";
import { INSTALLED_APPS } from "../installedApps";
import { AppIcon } from "../screen/AppIcon";
import { usePhoneState, useSimulator } from "../simulatorContext";
import "./views.css";

export function AppPicker({
  userId,
  onSave,
  onCancel,
}: AppPickerProps & { userId: string }): ReactNode {
  const { phone } = useSimulator();
  const { selectedAppIdsByUser } = usePhoneState();
  const [appIds, setAppIds] = useState(selectedAppIdsByUser[userId] ?? []);

  function toggleApp(appId: string): void {
    setAppIds(appIds.includes(appId) ? appIds.filter((id) => id !== appId) : [...appIds, appId]);
  }

  function saveSelection(): void {
    phone.shield.selectApps(userId, appIds);
    onSave(appIds.length);
  }

  return (
    <div className="simulator-ui app-picker">
      <div className="app-picker-bar">
        <button onClick={() => onCancel()}>Cancel</button>
        <h2>Choose Activities</h2>
        <button onClick={saveSelection}>Done</button>
      </div>
      <div className="app-picker-list">
        {INSTALLED_APPS.map((app) => (
          <label key={app.id}>
            <AppIcon app={app} size={32} />
            {app.name}
            <input
              type="checkbox"
              checked={appIds.includes(app.id)}
              onChange={() => toggleApp(app.id)}
            />
          </label>
        ))}
      </div>
    </div>
  );
}
