import { useRuntime } from "@/context/runtimeContext";
import { useEffect, useState } from "react";

/** Returns the current time and updates it every `intervalMs`. Null stops the updates. */
export function useCurrentTimeMs(intervalMs: number | null): number {
  const { clock } = useRuntime().ports;
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    if (intervalMs === null) return;
    const updateTime = () => {
      setTimeMs(clock.getTimeMs());
      cancelTimer = clock.startTimer(intervalMs, updateTime);
    };
    let cancelTimer = clock.startTimer(0, updateTime);
    return () => cancelTimer();
  }, [clock, intervalMs]);

  return timeMs;
}
