import { tz } from "@date-fns/tz";
import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { usePhoneState, useSimulatorState } from "./simulatorContext";

export function PhoneTime({ pattern }: { pattern: string }): ReactNode {
  const timeMs = useSimulatorState((state) => state.timeMs);
  const { timezone } = usePhoneState();
  return (
    <time dateTime={new Date(timeMs).toISOString()}>
      {format(timeMs, pattern, { in: tz(timezone) })}
    </time>
  );
}
