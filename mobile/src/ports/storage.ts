/** `getItem` resolves to null for a missing key and rejects when the read fails. */
export type SecureStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type KeyValueStorage = SecureStorage & {
  getAllKeys(): Promise<readonly string[]>;
};
