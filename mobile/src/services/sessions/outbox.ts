import type { KeyValueStorage } from "@/ports/storage";
import { createRecoverableDocument } from "@/services/storage/recoverableDocument";
import { areSessionsEqual } from "@unlatch/core/sessions/merge";
import { compareSessions } from "@unlatch/core/sessions/order";
import { sessionRecordSchema, type SessionRecord } from "@unlatch/core/sessions/sessionRecord";
import { z } from "zod";

const entrySchema = z.object({
  session: sessionRecordSchema,
  syncStatus: z.enum(["pending", "synced", "refused"]),
  isArchived: z.boolean(),
});
const outboxSchema = z.array(entrySchema);

export type OutboxEntry = z.infer<typeof entrySchema>;

export type UploadOutcome = { session: SessionRecord; syncStatus: "synced" | "refused" };

/**
 * The latest state of each session that is not yet both uploaded and archived, in start order. One
 * write here commits a change. A refused session stays until it is deleted. Calls must not overlap.
 */
export type Outbox = {
  load(): Promise<void>;
  findEntry(sessionId: string): OutboxEntry | undefined;
  listSessions(syncStatus: OutboxEntry["syncStatus"]): SessionRecord[];
  /** Lists refused sessions as discarded, because the backend scores without them. */
  listUnarchivedSessions(): SessionRecord[];
  putSession(session: SessionRecord): Promise<void>;
  /** Ignores the outcome of a session that changed after it was sent. */
  applyOutcomes(outcomes: UploadOutcome[]): Promise<void>;
  markAllArchived(): Promise<void>;
};

function isEntryComplete({ session, syncStatus, isArchived }: OutboxEntry): boolean {
  if (!isArchived || syncStatus === "pending") return false;
  return syncStatus === "synced" || session.status === "discarded";
}

function applyOutcome(entry: OutboxEntry, outcome: UploadOutcome | undefined): OutboxEntry {
  if (!outcome || !areSessionsEqual(entry.session, outcome.session)) return entry;
  const { syncStatus } = outcome;
  return { ...entry, syncStatus, isArchived: entry.isArchived && syncStatus === "synced" };
}

function toArchivedSession({ session, syncStatus }: OutboxEntry): SessionRecord {
  return syncStatus === "refused" ? { ...session, status: "discarded" } : session;
}

export function createOutbox(storage: KeyValueStorage): Outbox {
  const document = createRecoverableDocument(storage, {
    key: "sessions/outbox",
    schema: outboxSchema,
    fallback: [],
  });
  let entries: OutboxEntry[] = [];

  async function writeEntries(nextEntries: OutboxEntry[]): Promise<void> {
    const openEntries = nextEntries
      .filter((entry) => !isEntryComplete(entry))
      .sort((left, right) => compareSessions(left.session, right.session));
    await document.write(openEntries);
    entries = openEntries;
  }

  function findEntry(sessionId: string): OutboxEntry | undefined {
    return entries.find((entry) => entry.session.id === sessionId);
  }

  return {
    async load() {
      entries = (await document.read()) ?? [];
    },
    findEntry,
    listSessions: (syncStatus) =>
      entries.filter((entry) => entry.syncStatus === syncStatus).map((entry) => entry.session),
    listUnarchivedSessions: () =>
      entries.filter((entry) => !entry.isArchived).map(toArchivedSession),
    putSession(session) {
      const previous = findEntry(session.id);
      const syncStatus = previous?.syncStatus === "refused" ? "refused" : "pending";
      const otherEntries = entries.filter((entry) => entry !== previous);
      return writeEntries([...otherEntries, { session, syncStatus, isArchived: false }]);
    },
    applyOutcomes(outcomes) {
      const outcomesById = new Map(outcomes.map((outcome) => [outcome.session.id, outcome]));
      return writeEntries(
        entries.map((entry) => applyOutcome(entry, outcomesById.get(entry.session.id))),
      );
    },
    markAllArchived: () => writeEntries(entries.map((entry) => ({ ...entry, isArchived: true }))),
  };
}
