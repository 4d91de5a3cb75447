import type { AccountContext, ReadonlyStore } from "@/services/types";
import { foldSessions } from "@unlatch/core/progress/fold";
import { areSessionsEqual, mergeSessions } from "@unlatch/core/sessions/merge";
import type { SessionRecord } from "@unlatch/core/sessions/sessionRecord";
import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { createArchive, needsReplay } from "./archive";
import { createOutbox, type UploadOutcome } from "./outbox";
import { buildSessionsState, createEmptyState, toProgressView } from "./sessionsState";
import type { SessionsService, SessionsState } from "./types";

// Bounds the outbox on a phone where only location wakes run for weeks.
const MAX_UNARCHIVED_COUNT = 20;

/** The sessions on this device. Operations run one at a time, and each one updates `store`. */
export type SessionRepository = Pick<SessionsService, "loadMonth" | "previewDeletion"> & {
  store: ReadonlyStore<SessionsState>;
  load(): Promise<void>;
  /** Updates `store` if the date has changed, or if `load` did not fill it. */
  refreshState(): Promise<void>;
  saveSession(session: SessionRecord): Promise<void>;
  saveDownloadedSessions(sessions: SessionRecord[]): Promise<void>;
  saveUploadOutcomes(outcomes: UploadOutcome[]): Promise<void>;
  listPendingSessions(): SessionRecord[];
};

export function createSessionRepository({ ports, storage }: AccountContext): SessionRepository {
  const archive = createArchive(storage);
  const outbox = createOutbox(storage);
  const getToday = () => ports.clock.getLocalDay(ports.clock.getTimeMs());
  const store = createStore<SessionsState>(() => createEmptyState(getToday()));
  const loadedMonths = new Set<string>();
  const enqueue = pLimit(1);
  let isLoaded = false;
  let publishedDay: string | null = null;

  /** Repeats a failed load first, so that `task` never overwrites a document that was not read. */
  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    return enqueue(async () => {
      if (!isLoaded) await Promise.all([archive.load(), outbox.load()]);
      isLoaded = true;
      return task();
    });
  }

  /** Idempotent, so a kill between its writes is repaired by running it again. */
  async function archiveOutbox(): Promise<void> {
    const sessions = outbox.listUnarchivedSessions();
    await archive.storeSessions(sessions);
    if (sessions.length > 0) await outbox.markAllArchived();
  }

  function runOperation(operation: () => Promise<unknown>): Promise<void> {
    return enqueueTask(async () => {
      await operation();
      await publishState();
    });
  }

  function needsArchiving(): boolean {
    const sessions = outbox.listUnarchivedSessions();
    return needsReplay(archive.getCheckpoint(), sessions) || sessions.length > MAX_UNARCHIVED_COUNT;
  }

  async function publishState(): Promise<void> {
    if (needsArchiving()) await archiveOutbox();
    const now = { nowMs: ports.clock.getTimeMs(), today: getToday() };
    store.setState(await buildSessionsState({ archive, outbox }, loadedMonths, now));
    publishedDay = now.today;
  }

  async function findCurrentVersion(session: SessionRecord): Promise<SessionRecord | undefined> {
    const entry = outbox.findEntry(session.id);
    if (entry && (!entry.isArchived || entry.syncStatus === "refused")) return entry.session;
    return archive.findSession(session);
  }

  return {
    store,
    load: () =>
      enqueueTask(async () => {
        // In a wake, the event must be the first write, so archiving waits for `refreshState`.
        if (ports.lifecycle.isForeground() || !needsArchiving()) await publishState();
      }),
    async refreshState() {
      if (publishedDay !== getToday()) await enqueueTask(publishState);
    },
    loadMonth: (month) =>
      runOperation(async () => {
        // Reading first keeps an unreadable month from failing every later operation.
        await archive.readMonth(month);
        loadedMonths.add(month);
      }),
    saveSession: (session) =>
      runOperation(async () => {
        const current = await findCurrentVersion(session);
        const merged = mergeSessions(current ?? session, session);
        if (!areSessionsEqual(merged, current)) await outbox.putSession(merged);
      }),
    saveDownloadedSessions: (sessions) =>
      runOperation(async () => {
        await archiveOutbox();
        await archive.storeSessions(sessions);
      }),
    saveUploadOutcomes: (outcomes) => runOperation(() => outbox.applyOutcomes(outcomes)),
    listPendingSessions: () => outbox.listSessions("pending"),
    previewDeletion: (session) =>
      enqueueTask(async () => {
        await archiveOutbox();
        const remaining = (await archive.readAllSessions()).filter(({ id }) => id !== session.id);
        const after = toProgressView(foldSessions(remaining).progress, getToday());
        // The total can rise, when a longer overlapping session starts to count.
        const lostXp = Math.max(0, archive.getCheckpoint().progress.totalXp - after.totalXp);
        return { lostXp, streakAfter: after.currentStreak };
      }),
  };
}
