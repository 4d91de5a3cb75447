import { profileSchema, type Profile, type ProfileUpdate } from "@unlatch/core/contract/users";
import type { ApiClient } from "./client";

export function getProfile(api: ApiClient): Promise<Profile> {
  return api.requestJson(profileSchema, { method: "GET", path: "/me" });
}

export function patchProfile(api: ApiClient, body: ProfileUpdate): Promise<Profile> {
  return api.requestJson(profileSchema, { method: "PATCH", path: "/me", body });
}

export function deleteProfile(api: ApiClient): Promise<void> {
  return api.sendRequest({ method: "DELETE", path: "/me" });
}
