import { ApiError } from "@/api/apiError";
import { useRuntime } from "@/context/runtimeContext";
import { useCallback } from "react";

/** Returns a function that awaits `task` and never rejects. A failed request is expected offline. */
export function useRunInBackground(): (task: Promise<unknown>) => Promise<void> {
  const { reportError } = useRuntime().ports;
  return useCallback(
    async (task) => {
      try {
        await task;
      } catch (error) {
        if (!(error instanceof ApiError)) reportError(error);
      }
    },
    [reportError],
  );
}
