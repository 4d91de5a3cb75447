import { useAccount } from "@/context/accountContext";
import type { SessionsState } from "@/services/sessions/types";
import { useStore } from "zustand";

export function useSessions(): SessionsState {
  return useStore(useAccount().sessions.store);
}
