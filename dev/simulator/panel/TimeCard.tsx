import { millisecondsInMinute } from "date-fns/constants";
import type { ReactNode } from "react";
import { PhoneTime } from "../PhoneTime";
import { useSimulator } from "../simulatorContext";
import { ActionButton, PanelCard } from "./controls";

const TIME_SKIPS = [
  { label: "+1 min", durationMin: 1 },
  { label: "+10 min", durationMin: 10 },
  { label: "+45 min", durationMin: 45 },
  { label: "+8 h", durationMin: 8 * 60 },
  { label: "+1 day", durationMin: 24 * 60 },
];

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
