import { ApiError } from "@/api/apiError";
import { getFriendProfile } from "@/api/friends";
import { useAccount } from "@/context/accountContext";
import { useRuntime } from "@/context/runtimeContext";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { FriendProfile } from "@unlatch/core/contract/friends";
import { getFriendProfileKey } from "./queryKeys";
import { FRIEND_POLL_INTERVAL_MS } from "./useFriendList";

/** `nudgeCooldownMs` counts from `receivedAtMs`, which is on the phone's clock. */
export type ReceivedFriendProfile = FriendProfile & { receivedAtMs: number };

export function useFriendProfile(userId: string): UseQueryResult<ReceivedFriendProfile> {
  const { api } = useAccount();
  const { clock } = useRuntime().ports;
  return useQuery({
    queryKey: getFriendProfileKey(userId),
    queryFn: async () => ({
      ...(await getFriendProfile(api, userId)),
      receivedAtMs: clock.getTimeMs(),
    }),
    refetchInterval: ({ state }) =>
      isNotFriendError(state.error) ? false : FRIEND_POLL_INTERVAL_MS,
  });
}

export function isNotFriendError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.code === "not_a_friend";
}
