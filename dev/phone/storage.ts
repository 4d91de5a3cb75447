import type { KeyValueStorage } from "@/ports/storage";
import type { Unsubscribe } from "@/ports/subscription";

const NO_TRAFFIC = { readCount: 0, writeCount: 0, readChars: 0, writtenChars: 0 };

export type SimulatedStorage = {
  port: KeyValueStorage;
  /** Direct access, which counts as no traffic. */
  items: Map<string, string>;
  traffic: typeof NO_TRAFFIC;
  resetTraffic(): void;
  /** Makes reads reject: all of them, or those whose key matches. */
  setReadsFailing(failingKeys: boolean | RegExp): void;
  /** Calls `listener` after each write or removal, before its promise resolves. */
  subscribeToWrites(listener: () => void): Unsubscribe;
};

export function createStorage(initialItems: Record<string, string> = {}): SimulatedStorage {
  const items = new Map(Object.entries(initialItems));
  const traffic = { ...NO_TRAFFIC };
  const writeListeners = new Set<() => void>();
  let failingKeys: boolean | RegExp = false;

  function recordRead(charCount: number): void {
    traffic.readCount += 1;
    traffic.readChars += charCount;
  }

  function recordWrite(charCount: number): void {
    traffic.writeCount += 1;
    traffic.writtenChars += charCount;
    for (const listener of writeListeners) listener();
  }

  return {
    port: {
      async getItem(key) {
        const isFailing = failingKeys instanceof RegExp ? failingKeys.test(key) : failingKeys;
        if (isFailing) throw new Error(`Simulated read failure for key "${key}"`);
        const value = items.get(key) ?? null;
        recordRead(value?.length ?? 0);
        return value;
      },
      async getAllKeys() {
        if (failingKeys === true) throw new Error("Simulated read failure for the key list");
        const keys = [...items.keys()];
        recordRead(keys.join("").length);
        return keys;
      },
      async setItem(key, value) {
        items.set(key, value);
        recordWrite(value.length);
      },
      async removeItem(key) {
        items.delete(key);
        recordWrite(0);
      },
    },
    items,
    traffic,
    resetTraffic: () => void Object.assign(traffic, NO_TRAFFIC),
    setReadsFailing(value) {
      failingKeys = value;
    },
    subscribeToWrites(listener) {
      writeListeners.add(listener);
      return () => void writeListeners.delete(listener);
    },
  };
}
