import type { KeyValueStorage } from "@/ports/storage";
import { createRecoverableDocument } from "@/services/storage/recoverableDocument";
import { addMonths, getMonth } from "@unlatch/core/progress/calendar";
import { canAppendSession, foldSessions } from "@unlatch/core/progress/fold";
import { INITIAL_PROGRESS, progressStateSchema } from "@unlatch/core/progress/progressState";
import { scoredSessionSchema, type ScoredSession } from "@unlatch/core/progress/scoredSession";
import { areSessionsEqual, mergeSessions } from "@unlatch/core/sessions/merge";
import type { SessionRecord } from "@unlatch/core/sessions/sessionRecord";
import { z } from "zod";
import { createMonthDocuments } from "./monthDocuments";
import { listVisibleSessions } from "./visibleSessions";

const checkpointSchema = z.object({
  progress: progressStateSchema,
  /** The session with the latest start that is not discarded. */
  latestSession: scoredSessionSchema.nullable(),
  /** No archived session, discarded or not, starts after this. */
  maxStartMs: z.number(),
  /** Set while months are being written. If it is found set, they must be folded again. */
  isStale: z.boolean(),
});

type Checkpoint = z.infer<typeof checkpointSchema>;

const EMPTY_CHECKPOINT: Checkpoint = {
  progress: INITIAL_PROGRESS,
  latestSession: null,
  maxStartMs: 0,
  isStale: false,
};

/** The scored history and the fold's checkpoint at its end. Calls must not overlap. */
export type Archive = {
  load(): Promise<void>;
  getCheckpoint(): Checkpoint;
  /** Reads no month for the latest session or a newer one. */
  findSession(session: SessionRecord): Promise<SessionRecord | undefined>;
  /** Returns the sessions whose `day` is in `month`. */
  readMonth(month: string): Promise<ScoredSession[]>;
  readAllSessions(): Promise<ScoredSession[]>;
  /** Merges `sessions` into their archived versions. Also repairs a stale checkpoint. */
  storeSessions(sessions: SessionRecord[]): Promise<void>;
};

export function createArchive(storage: KeyValueStorage): Archive {
  const document = createRecoverableDocument(storage, {
    key: "sessions/checkpoint",
    schema: checkpointSchema,
    fallback: { ...EMPTY_CHECKPOINT, isStale: true },
  });
  const months = createMonthDocuments(storage);
  let checkpoint = EMPTY_CHECKPOINT;

  async function writeCheckpoint(next: Checkpoint): Promise<void> {
    await document.write(next);
    checkpoint = next;
  }

  async function findSession(session: SessionRecord): Promise<SessionRecord | undefined> {
    if (checkpoint.isStale) return months.findSession(session);
    if (session.id === checkpoint.latestSession?.id) return checkpoint.latestSession;
    return session.startMs > checkpoint.maxStartMs ? undefined : months.findSession(session);
  }

  async function listChanges(sessions: SessionRecord[]): Promise<SessionRecord[]> {
    const changes: SessionRecord[] = [];
    for (const session of sessions) {
      const archived = await findSession(session);
      // `session` is the base, so that a downloaded `day` replaces the one computed on the phone.
      const merged = archived ? mergeSessions(session, archived) : session;
      if (!areSessionsEqual(merged, archived)) changes.push(merged);
    }
    return changes;
  }

  async function appendSessions(base: Checkpoint, records: SessionRecord[]): Promise<void> {
    const { progress, sessions } = foldSessions(records, base.progress);
    const candidates = base.latestSession ? [base.latestSession, ...sessions] : sessions;
    await writeCheckpoint({ ...checkpoint, isStale: true });
    await months.writeSessions(sessions);
    await writeCheckpoint({
      progress,
      latestSession: listVisibleSessions(candidates).at(-1) ?? null,
      maxStartMs: Math.max(base.maxStartMs, sessions.at(-1)?.startMs ?? 0),
      isStale: false,
    });
  }

  async function replayHistory(changes: SessionRecord[]): Promise<void> {
    const changedIds = new Set(changes.map(({ id }) => id));
    const unchanged = (await months.readAllMonths()).filter(({ id }) => !changedIds.has(id));
    await appendSessions(EMPTY_CHECKPOINT, [...unchanged, ...changes]);
  }

  return {
    async load() {
      checkpoint = (await document.read()) ?? EMPTY_CHECKPOINT;
    },
    getCheckpoint: () => checkpoint,
    findSession,
    async readMonth(month) {
      const sessions = await months.readMonths([addMonths(month, -1), month, addMonths(month, 1)]);
      return sessions.filter(({ day }) => getMonth(day) === month);
    },
    readAllSessions: months.readAllMonths,
    async storeSessions(sessions) {
      const changes = await listChanges(sessions);
      if (needsReplay(checkpoint, changes)) await replayHistory(changes);
      else if (changes.length > 0) await appendSessions(checkpoint, changes);
    },
  };
}

/** Returns whether `changes` cannot be applied without reading the sessions before `checkpoint`. */
export function needsReplay(checkpoint: Checkpoint, changes: SessionRecord[]): boolean {
  const { progress, latestSession, isStale } = checkpoint;
  const discardsLatest = changes.some(
    ({ id, status }) => id === latestSession?.id && status === "discarded",
  );
  return (
    isStale || discardsLatest || !changes.every((change) => canAppendSession(progress, change))
  );
}
