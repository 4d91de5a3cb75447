import { useRuntime } from "@/context/runtimeContext";
import { useSessions } from "@/hooks/sessions/useSessions";
import { boardText } from "@/i18n/board";

export function useLastUpdatedText(updatedAtMs: number): string {
  const { today } = useSessions();
  const day = useRuntime().ports.clock.getLocalDay(updatedAtMs);
  return day === today
    ? boardText.formatUpdatedToday(updatedAtMs)
    : boardText.formatUpdatedEarlier(day, updatedAtMs);
}
