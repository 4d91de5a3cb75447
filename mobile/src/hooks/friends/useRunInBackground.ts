import { useAccount } from "@/context/accountContext";
import { useCallback } from "react";

/** Returns a function that awaits `task` and never rejects. A failed request is expected offline. */
export function useRunInBackground(): (task: Promise<unknown>) => Promise<void> {
  const { reportUnexpectedError } = useAccount();
  return useCallback(
    async (task) => {
      try {
        await task;
      } catch (error) {
        reportUnexpectedError(error);
      }
    },
    [reportUnexpectedError],
  );
}
