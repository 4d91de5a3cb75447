import { expect, test } from "vitest";
import { z } from "zod";
import { createRecoverableDocument } from "./recoverableDocument";
import { createStoredDocument } from "./storedDocument";

const VERSION_1 = { key: "goal", schema: z.number() };
const VERSION_2 = {
  key: "goal",
  schema: z.object({ goalMin: z.number() }),
  migrations: [(goalMin: unknown) => ({ goalMin })],
};

function createStorage() {
  const values = new Map<string, string>();
  return {
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    removeItem: async (key: string) => void values.delete(key),
  };
}

test("a missing document reads as null", async () => {
  expect(await createStoredDocument(createStorage(), VERSION_1).read()).toBeNull();
});

test("a document is stored with its version", async () => {
  const storage = createStorage();

  await createStoredDocument(storage, VERSION_1).write(30);

  expect(await storage.getItem("goal")).toBe('{"version":1,"data":30}');
});

test("an older version is migrated on read", async () => {
  const storage = createStorage();
  await createStoredDocument(storage, VERSION_1).write(30);

  expect(await createStoredDocument(storage, VERSION_2).read()).toEqual({ goalMin: 30 });
});

test("a recoverable document migrates an older version instead of resetting it", async () => {
  const storage = createStorage();
  await createStoredDocument(storage, VERSION_1).write(30);

  const document = createRecoverableDocument(storage, { ...VERSION_2, fallback: { goalMin: 0 } });

  expect(await document.read()).toEqual({ goalMin: 30 });
});

test("the current version is not migrated again", async () => {
  const document = createStoredDocument(createStorage(), VERSION_2);
  await document.write({ goalMin: 45 });

  expect(await document.read()).toEqual({ goalMin: 45 });
});

test("a newer version is rejected", async () => {
  const storage = createStorage();
  await createStoredDocument(storage, VERSION_2).write({ goalMin: 45 });

  await expect(createStoredDocument(storage, VERSION_1).read()).rejects.toThrow("version 2");
});

test("a truncated document is rejected instead of reading as null", async () => {
  const storage = createStorage();
  await storage.setItem("goal", '{"version":1,"da');

  await expect(createStoredDocument(storage, VERSION_1).read()).rejects.toThrow(SyntaxError);
});
