import { millisecondsInMinute } from "date-fns/constants";
import type { ReactNode } from "react";
import { PhoneTime } from "../PhoneTime";
import { useSimulator } from "../simulatorContext";
import { ActionButton, PanelCard } from "./controls";
import { TIME_SKIPS } from "./timeSkips";

export function TimeCard(): ReactNode {
  const { skipTime } = useSimulator();
  return (
    <PanelCard
      title="Skip time"
      icon="time-outline"
      status={<PhoneTime pattern="EEE d MMM, HH:mm:ss" />}
    >
      <div className="button-row">
        {TIME_SKIPS.map(({ label, durationMin }) => (
          <ActionButton
            key={label}
            label={label}
            action={() => skipTime(durationMin * millisecondsInMinute)}
          />
        ))}
      </div>
    </PanelCard>
  );
}
