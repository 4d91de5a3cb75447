import type { KeyValueStorage } from "@/ports/storage";

/**
 * Returns a view of `storage` that holds only the keys of the account `userId`. Writes fail once
 * `disposal` is aborted, so that a late response cannot restore erased data.
 */
export function createAccountStorage(
  storage: KeyValueStorage,
  userId: string,
  disposal?: AbortSignal,
): KeyValueStorage {
  const prefix = `account/${userId}/`;
  return {
    getItem: (key) => storage.getItem(prefix + key),
    async setItem(key, value) {
      if (disposal?.aborted) throw new Error(`Cannot write "${key}": the account is disposed`);
      await storage.setItem(prefix + key, value);
    },
    removeItem: (key) => storage.removeItem(prefix + key),
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}

export async function clearAccountStorage(storage: KeyValueStorage, userId: string): Promise<void> {
  const accountStorage = createAccountStorage(storage, userId);
  const keys = await accountStorage.getAllKeys();
  await Promise.all(keys.map((key) => accountStorage.removeItem(key)));
}
