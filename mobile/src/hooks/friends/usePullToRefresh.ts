import { tones } from "@/config/theme";
import { useAccount } from "@/context/accountContext";
import { useState } from "react";
import type { RefreshControlProps } from "react-native";
import { useRunInBackground } from "./useRunInBackground";

export type PullToRefreshProps = RefreshControlProps & { onRefresh: () => void };

/** Returns the props of a `RefreshControl` that runs `refresh` and also fetches nudges. */
export function usePullToRefresh(refresh: () => Promise<unknown>): PullToRefreshProps {
  const { nudges } = useAccount();
  const runInBackground = useRunInBackground();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshAll(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([refresh(), nudges.showUndeliveredNudges()].map(runInBackground));
    setIsRefreshing(false);
  }

  return { refreshing: isRefreshing, onRefresh: () => void refreshAll(), tintColor: tones.accent };
}
