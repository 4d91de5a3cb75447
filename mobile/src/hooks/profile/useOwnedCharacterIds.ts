import { useSessions } from "@/hooks/sessions/useSessions";
import { listLevelCharacters } from "@unlatch/core/catalog/characters";
import { useProfile } from "./useProfile";

/** Includes characters unlocked by sessions that are not uploaded yet. */
export function useOwnedCharacterIds(): Set<string> {
  const { ownedCharacterIds } = useProfile();
  const { level } = useSessions().progress;
  return new Set([...ownedCharacterIds, ...listLevelCharacters(level).map(({ id }) => id)]);
}
