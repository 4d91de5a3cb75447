import { createRecoverableDocument } from "@/services/storage/recoverableDocument";
import type { AccountContext } from "@/services/types";
import { addLockEntry, lockEntrySchema, type LockEntry } from "@unlatch/core/lock/lockTimeline";
import { z } from "zod";

const lockHistorySchema = z.array(lockEntrySchema);

/** The latest changes of the lock. It decides nothing, so its storage failures are only reported. */
type LockHistory = {
  load(): Promise<void>;
  listEntries(): LockEntry[];
  addEntries(newEntries: LockEntry[]): Promise<void>;
};

export function createLockHistory({ ports, storage }: AccountContext): LockHistory {
  const { reportError } = ports;
  const document = createRecoverableDocument(storage, {
    key: "lockHistory",
    schema: lockHistorySchema,
    fallback: [],
  });
  let entries: LockEntry[] | null = null;

  async function readEntries(): Promise<LockEntry[]> {
    entries ??= (await document.read()) ?? [];
    return entries;
  }

  async function addEntries(newEntries: LockEntry[]): Promise<void> {
    const nextEntries = newEntries.reduce(addLockEntry, await readEntries());
    if (nextEntries === entries) return;
    await document.write(nextEntries);
    entries = nextEntries;
  }

  return {
    async load() {
      await readEntries().catch(reportError);
    },
    listEntries: () => entries ?? [],
    addEntries: (newEntries) => addEntries(newEntries).catch(reportError),
  };
}
