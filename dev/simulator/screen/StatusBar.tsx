import { Icon } from "@/components/common/Icon";
import type { ReactNode } from "react";
import { PhoneTime } from "../PhoneTime";
import { usePhoneState } from "../simulatorContext";

export function StatusBar(): ReactNode {
  const { isAirplaneMode, areUpdatesRunning } = usePhoneState();
  return (
    <div className="status-bar" aria-hidden>
      <div>
        <PhoneTime pattern="H:mm" />
        {areUpdatesRunning && <Icon name="navigate" size={13} />}
      </div>
      <div>
        {!isAirplaneMode && <Icon name="cellular" size={16} />}
        <Icon name={isAirplaneMode ? "airplane" : "wifi"} size={17} />
        <Icon name="battery-full" size={23} />
      </div>
    </div>
  );
}
