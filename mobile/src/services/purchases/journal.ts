import type { KeyValueStorage } from "@/ports/storage";
import { createRecoverableDocument } from "@/services/storage/recoverableDocument";
import type { ReadonlyStore } from "@/services/types";
import { PRODUCT_IDS, type ProductId } from "@unlatch/core/catalog/products";
import { z } from "zod";
import { createStore } from "zustand/vanilla";

const entrySchema = z.object({
  /** The Buy or Restore tap that the backend has not answered yet. */
  tap: z.object({ intent: z.enum(["buy", "restore"]), tappedAtMs: z.number() }).nullable(),
  /** Set while the store waits for a parent's approval or for a slow payment. */
  pendingSinceMs: z.number().nullable(),
  /** True while the store holds a transaction whose last submission failed. */
  isUnconfirmed: z.boolean(),
  /** Recorded by the backend and finished with the store, so a background sync skips them. */
  finishedTransactionIds: z.array(z.string()),
});

export type JournalEntry = z.infer<typeof entrySchema>;
export type JournalEntries = Record<ProductId, JournalEntry>;

/** The progress of each product's purchase. It holds no proofs: the store keeps those. */
export type Journal = {
  store: ReadonlyStore<JournalEntries>;
  readEntries(): Promise<JournalEntries>;
  updateEntries(
    productIds: readonly ProductId[],
    getChanges: (productId: ProductId) => Partial<JournalEntry>,
  ): Promise<void>;
};

const EMPTY_ENTRY: JournalEntry = {
  tap: null,
  pendingSinceMs: null,
  isUnconfirmed: false,
  finishedTransactionIds: [],
};

/** The caller must not let `updateEntries` calls overlap. */
export function createJournal(storage: KeyValueStorage): Journal {
  const schema = z.record(z.string(), entrySchema);
  const document = createRecoverableDocument(storage, { key: "purchases", schema, fallback: {} });
  const store = createStore(
    () => Object.fromEntries(PRODUCT_IDS.map((id) => [id, EMPTY_ENTRY])) as JournalEntries,
  );
  let isLoaded = false;

  async function readEntries(): Promise<JournalEntries> {
    if (!isLoaded) store.setState((await document.read()) ?? {});
    isLoaded = true;
    return store.getState();
  }

  return {
    store,
    readEntries,
    async updateEntries(productIds, getChanges) {
      const previous = await readEntries();
      const entries = { ...previous };
      for (const id of productIds) entries[id] = { ...previous[id], ...getChanges(id) };
      if (JSON.stringify(entries) === JSON.stringify(previous)) return;
      await document.write(entries);
      store.setState(entries);
    },
  };
}
