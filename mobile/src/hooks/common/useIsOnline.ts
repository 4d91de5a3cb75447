import { useRuntime } from "@/context/runtimeContext";
import { useStore } from "zustand";

export function useIsOnline(): boolean {
  return useStore(useRuntime().connectivity, (state) => state.isOnline);
}
