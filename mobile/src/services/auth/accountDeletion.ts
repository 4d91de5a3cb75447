import { ApiError } from "@/api/apiError";
import type { ApiClient } from "@/api/client";
import { deleteProfile, getProfile } from "@/api/profile";

function hasStatus(error: unknown, status: number | null): boolean {
  return error instanceof ApiError && error.status === status;
}

/**
 * Repeats `DELETE /me` once if no response arrives. A deletion revokes the token, so a 401 for the
 * second request proves that the first one succeeded, provided that the token was valid before.
 */
export async function requestAccountDeletion(api: ApiClient): Promise<void> {
  await getProfile(api);
  try {
    await deleteProfile(api);
  } catch (error) {
    if (!hasStatus(error, null)) throw error;
    await deleteProfile(api).catch((retryError: unknown) => {
      if (!hasStatus(retryError, 401)) throw retryError;
    });
  }
}
