import { getFriendList } from "@/api/friends";
import { useAccount } from "@/context/accountContext";
import { useIsFocused } from "@react-navigation/native";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { FriendList } from "@unlatch/core/contract/friends";
import { FRIEND_LIST_KEY } from "./queryKeys";

export const FRIEND_POLL_INTERVAL_MS = 15_000;

/** Polls while the screen is focused, which keeps "Training now" current. */
export function useFriendList(): UseQueryResult<FriendList> {
  const { api } = useAccount();
  return useQuery({
    queryKey: FRIEND_LIST_KEY,
    queryFn: () => getFriendList(api),
    enabled: useIsFocused(),
    refetchInterval: FRIEND_POLL_INTERVAL_MS,
  });
}
