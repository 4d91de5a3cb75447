import { getProfile, patchProfile } from "@/api/profile";
import { createStoredDocument } from "@/services/storage/storedDocument";
import type { AccountContext, AccountService, ReadonlyStore } from "@/services/types";
import { profileSchema, type Profile, type ProfileUpdate } from "@unlatch/core/contract/users";
import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

type ProfileState = { profile: Profile | null };

/** Keeps the last `GET /me` response on the device, so that the goal and Pro apply offline. */
export type ProfileService = AccountService & {
  store: ReadonlyStore<ProfileState>;
  refreshProfile(): Promise<Profile>;
  updateProfile(update: ProfileUpdate): Promise<Profile>;
};

export function createProfileService({ api, ports, storage }: AccountContext): ProfileService {
  const document = createStoredDocument(storage, { key: "profile", schema: profileSchema });
  const store = createStore<ProfileState>(() => ({ profile: null }));
  // Serial requests keep a slow, older response from replacing a newer one.
  const enqueue = pLimit(1);

  function storeResponse(sendRequest: () => Promise<Profile>): Promise<Profile> {
    return enqueue(async () => {
      const profile = await sendRequest();
      await document.write(profile);
      store.setState({ profile });
      return profile;
    });
  }

  const refreshProfile = () => storeResponse(() => getProfile(api));
  const updateProfile = (update: ProfileUpdate) => storeResponse(() => patchProfile(api, update));

  return {
    store,
    refreshProfile,
    updateProfile,
    async load() {
      store.setState({ profile: await document.read() });
    },
    async sync(trigger) {
      if (trigger === "locationWake") return;
      const profile = await refreshProfile();
      const timezone = ports.clock.getTimezone();
      if (profile.timezone !== timezone) await updateProfile({ timezone });
    },
  };
}
