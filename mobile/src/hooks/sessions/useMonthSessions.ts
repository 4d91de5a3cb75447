import { useAccount } from "@/context/accountContext";
import type { SessionView } from "@/services/sessions/types";
import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

type MonthSessions = {
  sessions: SessionView[] | undefined;
  isUnreadable: boolean;
  reloadSessions: () => void;
};

export function useMonthSessions(month: string): MonthSessions {
  const service = useAccount().sessions;
  const { isError, refetch } = useQuery({
    queryKey: ["sessionMonth", month],
    queryFn: () => service.loadMonth(month).then(() => month),
    staleTime: Infinity,
  });
  const sessions = useStore(service.store, (state) => state.sessionsByMonth[month]);
  return { sessions, isUnreadable: isError, reloadSessions: () => void refetch() };
}
