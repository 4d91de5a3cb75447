import { ApiError } from "@/api/apiError";
import { sendNudge } from "@/api/nudges";
import { useAccount } from "@/context/accountContext";
import { useRuntime } from "@/context/runtimeContext";
import { useCurrentTimeMs } from "@/hooks/common/useCurrentTimeMs";
import { getErrorMessage } from "@/utils/errorMessage";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { millisecondsInMinute } from "date-fns/constants";
import { getFriendProfileKey } from "./queryKeys";
import type { ReceivedFriendProfile } from "./useFriendProfile";
import { useRunInBackground } from "./useRunInBackground";

const COUNTDOWN_INTERVAL_MS = 20_000;

// The reloaded profile disables the button and says why, so these need no error message.
const REFUSAL_CODES = ["nudge_cooldown", "friend_training"];

type NudgeState = {
  /** The time until the next nudge is allowed, rounded up. */
  cooldownMin: number;
  isPending: boolean;
  errorMessage: string | null;
  onPress: () => void;
};

export function useNudge(friend: ReceivedFriendProfile): NudgeState {
  const { api } = useAccount();
  const { clock, device } = useRuntime().ports;
  const queryClient = useQueryClient();
  const runInBackground = useRunInBackground();
  const queryKey = getFriendProfileKey(friend.id);

  const { mutate, isPending, error } = useMutation({
    mutationFn: () => sendNudge(api, friend.id),
    async onSuccess({ nudgeCooldownMs }) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, {
        ...friend,
        nudgeCooldownMs,
        receivedAtMs: clock.getTimeMs(),
      });
      void runInBackground(device.playSuccessHaptic());
    },
    // A refusal means that the cooldown, the training state or the friendship has changed.
    onError: () => void queryClient.invalidateQueries({ queryKey }),
  });

  const nowMs = useCurrentTimeMs(friend.nudgeCooldownMs > 0 ? COUNTDOWN_INTERVAL_MS : null);
  const elapsedMs = Math.max(0, nowMs - friend.receivedAtMs);
  const remainingMs = Math.max(0, friend.nudgeCooldownMs - elapsedMs);
  const isRefusal = error instanceof ApiError && REFUSAL_CODES.includes(error.code);
  return {
    cooldownMin: Math.ceil(remainingMs / millisecondsInMinute),
    isPending,
    errorMessage: error && !isRefusal ? getErrorMessage(error) : null,
    onPress: () => mutate(),
  };
}
