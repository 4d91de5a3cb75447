import { searchPeople } from "@/api/friends";
import { useAccount } from "@/context/accountContext";
import { useRuntime } from "@/context/runtimeContext";
import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Person } from "@unlatch/core/contract/friends";

const DEBOUNCE_MS = 300;

/** Searches for usernames that start with `prefix`, once typing pauses. */
export function usePeopleSearch(prefix: string | undefined): UseQueryResult<Person[]> {
  const { api } = useAccount();
  const { clock } = useRuntime().ports;

  // The next keystroke changes the query key, which aborts `signal`.
  async function searchAfterDebounce(username: string, signal: AbortSignal): Promise<Person[]> {
    await new Promise<void>((resolve) => clock.startTimer(DEBOUNCE_MS, resolve));
    return signal.aborted ? [] : searchPeople(api, username);
  }

  return useQuery({
    queryKey: ["peopleSearch", prefix],
    queryFn: prefix === undefined ? skipToken : ({ signal }) => searchAfterDebounce(prefix, signal),
    gcTime: 0,
  });
}
