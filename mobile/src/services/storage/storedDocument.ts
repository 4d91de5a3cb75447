import type { SecureStorage } from "@/ports/storage";
import { z } from "zod";

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown() });

export type DocumentFormat<Value> = {
  key: string;
  schema: z.ZodType<Value>;
  /** The function at index `i` converts version `i + 1` to `i + 2`. Append only. */
  migrations?: ((data: unknown) => unknown)[];
};

export type StoredDocument<Value> = {
  /** Resolves to null only when nothing is stored. Rejects when the value cannot be read. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
};

/** Returns a versioned, validated JSON value under one storage key. */
export function createStoredDocument<Value>(
  storage: SecureStorage,
  { key, schema, migrations = [] }: DocumentFormat<Value>,
): StoredDocument<Value> {
  const currentVersion = migrations.length + 1;

  return {
    async read() {
      const json = await storage.getItem(key);
      if (json === null) return null;
      const { version, data } = envelopeSchema.parse(JSON.parse(json));
      if (version > currentVersion) {
        throw new Error(`Document "${key}" has version ${version}, above ${currentVersion}`);
      }
      const pendingMigrations = migrations.slice(version - 1);
      return schema.parse(pendingMigrations.reduce((value, migrate) => migrate(value), data));
    },
    write: (value) =>
      storage.setItem(key, JSON.stringify({ version: currentVersion, data: value })),
    remove: () => storage.removeItem(key),
  };
}
