import type { ApiClient } from "@/api/client";
import { getFriendList } from "@/api/friends";
import type { FriendList } from "@unlatch/core/contract/friends";
import { FRIEND_LIST_KEY } from "./queryKeys";

type FriendListQuery = { queryKey: string[]; queryFn: () => Promise<FriendList> };

export function createFriendListQuery(api: ApiClient): FriendListQuery {
  return { queryKey: FRIEND_LIST_KEY, queryFn: () => getFriendList(api) };
}
