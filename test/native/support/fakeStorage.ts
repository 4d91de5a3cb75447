function createMemoryStorage() {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: async (key: string) => valuesByKey.get(key) ?? null,
    async setItem(key: string, value: string) {
      valuesByKey.set(key, value);
    },
    async removeItem(key: string) {
      valuesByKey.delete(key);
    },
    getAllKeys: async () => [...valuesByKey.keys()],
    clearItems: () => valuesByKey.clear(),
  };
}

export const asyncStorage = createMemoryStorage();
const keychain = createMemoryStorage();

export function resetStorage(): void {
  asyncStorage.clearItems();
  keychain.clearItems();
}

export const secureStoreModule = {
  getValueWithKeyAsync: keychain.getItem,
  setValueWithKeyAsync: (value: string, key: string) => keychain.setItem(key, value),
  deleteValueWithKeyAsync: keychain.removeItem,
};
