import type { KeyValueStorage } from "@/ports/storage";
import { ZodError } from "zod";
import { createStoredDocument, type DocumentFormat, type StoredDocument } from "./storedDocument";

type RecoverableFormat<Value> = DocumentFormat<Value> & {
  /** Replaces a corrupt value. */
  fallback: NoInfer<Value>;
};

/**
 * Returns a document whose `read` rejects only once for a value that cannot be parsed. That value
 * moves to `<key>.corrupt`, and the next read gives `fallback`. A storage failure overwrites nothing.
 */
export function createRecoverableDocument<Value>(
  storage: KeyValueStorage,
  { fallback, ...format }: RecoverableFormat<Value>,
): StoredDocument<Value> {
  const document = createStoredDocument(storage, format);
  const { key } = format;

  async function replaceCorruptValue(error: unknown): Promise<never> {
    const isCorrupt = error instanceof SyntaxError || error instanceof ZodError;
    if (!isCorrupt) throw error;
    await storage.setItem(`${key}.corrupt`, (await storage.getItem(key)) ?? "");
    await document.write(fallback);
    throw new Error(`Document "${key}" was corrupt and has been reset`, { cause: error });
  }

  return { ...document, read: () => document.read().catch(replaceCorruptValue) };
}
