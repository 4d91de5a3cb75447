import { useAccount } from "@/context/accountContext";
import type { TrackingView } from "@/services/tracking/types";
import { useStore } from "zustand";

export function useTracking(): TrackingView {
  return useStore(useAccount().tracking.store);
}
