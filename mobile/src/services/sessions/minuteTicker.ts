import type { Ports } from "@/ports/ports";
import type { Unsubscribe } from "@/ports/subscription";
import { millisecondsInMinute } from "date-fns/constants";

/**
 * Calls `onTick` on entering the foreground and at the start of each minute spent there. A single
 * timer set for midnight would miss a change of clock or time zone, for which there is no event.
 */
export function startMinuteTicker(
  { clock, lifecycle }: Pick<Ports, "clock" | "lifecycle">,
  onTick: () => void,
): Unsubscribe {
  let cancelTimer: Unsubscribe | undefined;

  function scheduleTick(): void {
    const delayMs = millisecondsInMinute - (clock.getTimeMs() % millisecondsInMinute);
    cancelTimer = clock.startTimer(delayMs, runTick);
  }

  function runTick(): void {
    scheduleTick();
    onTick();
  }

  if (lifecycle.isForeground()) scheduleTick();
  const unsubscribe = lifecycle.subscribe((isForeground) => {
    cancelTimer?.();
    if (isForeground) runTick();
  });

  return () => {
    cancelTimer?.();
    unsubscribe();
  };
}
