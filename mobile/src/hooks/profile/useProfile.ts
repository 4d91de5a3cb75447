import { useAccount } from "@/context/accountContext";
import type { Profile } from "@unlatch/core/contract/users";
import { useStore } from "zustand";

export function useProfile(): Profile {
  const profile = useStore(useAccount().profile.store, (state) => state.profile);
  if (profile === null) throw new Error("useProfile requires a loaded profile");
  return profile;
}
