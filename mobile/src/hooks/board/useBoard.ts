import { useAccount } from "@/context/accountContext";
import { useRunInBackground } from "@/hooks/friends/useRunInBackground";
import type { BoardState } from "@/services/board/boardService";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";

/** Returns the cached board. Refreshes it on focus, and when an upload changes the user's XP. */
export function useBoard(): BoardState & { refreshBoard: () => Promise<void> } {
  const { board, sessions } = useAccount();
  const runInBackground = useRunInBackground();
  const isFocused = useIsFocused();
  const pendingUploadCount = useStore(sessions.store, (state) => state.pendingCount);

  useEffect(() => {
    if (isFocused) void runInBackground(board.refreshBoard());
  }, [board, isFocused, pendingUploadCount, runInBackground]);

  return { ...useStore(board.store), refreshBoard: board.refreshBoard };
}
