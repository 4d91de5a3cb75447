import { listBlockedPeople, unblockPerson } from "@/api/friends";
import { useAccount } from "@/context/accountContext";
import { useAction, type Action } from "@/hooks/common/useAction";
import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import type { Person } from "@unlatch/core/contract/friends";
import { BLOCKED_PEOPLE_KEY } from "./queryKeys";

export function useBlockedPeople(): UseQueryResult<Person[]> {
  const { api } = useAccount();
  // Blocks are made on other screens, so a list kept after this one closes would be stale.
  return useQuery({
    queryKey: BLOCKED_PEOPLE_KEY,
    queryFn: () => listBlockedPeople(api),
    gcTime: 0,
  });
}

export function useUnblock(userId: string): Action {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useAction(async () => {
    await unblockPerson(api, userId);
    await queryClient.cancelQueries({ queryKey: BLOCKED_PEOPLE_KEY });
    queryClient.setQueryData<Person[]>(BLOCKED_PEOPLE_KEY, (people) =>
      people?.filter(({ id }) => id !== userId),
    );
  });
}
