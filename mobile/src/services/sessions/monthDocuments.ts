import type { KeyValueStorage } from "@/ports/storage";
import { createStoredDocument } from "@/services/storage/storedDocument";
import { getMonth, getUtcDay } from "@unlatch/core/progress/calendar";
import { scoredSessionSchema, type ScoredSession } from "@unlatch/core/progress/scoredSession";
import type { SessionRecord } from "@unlatch/core/sessions/sessionRecord";
import { z } from "zod";

const KEY_PREFIX = "sessions/month/";

const monthSchema = z.array(scoredSessionSchema);

/**
 * Scored sessions, discarded ones included, in one document per UTC month of their start. A
 * session's `day` is not the key, because the backend can correct it.
 */
type MonthDocuments = {
  readMonths(utcMonths: string[]): Promise<ScoredSession[]>;
  readAllMonths(): Promise<ScoredSession[]>;
  findSession(session: SessionRecord): Promise<ScoredSession | undefined>;
  /** Adds or replaces `sessions`. Writes only the months that change. */
  writeSessions(sessions: ScoredSession[]): Promise<void>;
};

function getUtcMonth(session: SessionRecord): string {
  return getMonth(getUtcDay(session.startMs));
}

function groupByUtcMonth(sessions: ScoredSession[]): Map<string, ScoredSession[]> {
  const groups = new Map<string, ScoredSession[]>();
  for (const session of sessions) {
    const month = getUtcMonth(session);
    groups.set(month, [...(groups.get(month) ?? []), session]);
  }
  return groups;
}

export function createMonthDocuments(storage: KeyValueStorage): MonthDocuments {
  const cache = new Map<string, ScoredSession[]>();

  function getDocument(month: string) {
    return createStoredDocument(storage, { key: KEY_PREFIX + month, schema: monthSchema });
  }

  async function readMonth(month: string): Promise<ScoredSession[]> {
    const sessions = cache.get(month) ?? (await getDocument(month).read()) ?? [];
    cache.set(month, sessions);
    return sessions;
  }

  async function readMonths(months: string[]): Promise<ScoredSession[]> {
    return (await Promise.all(months.map(readMonth))).flat();
  }

  async function updateMonth(month: string, updates: ScoredSession[]): Promise<void> {
    const previous = await readMonth(month);
    const sessionsById = new Map([...previous, ...updates].map((session) => [session.id, session]));
    // Parsing puts the keys in schema order, so equal months serialize equally.
    const sessions = monthSchema.parse([...sessionsById.values()]);
    if (JSON.stringify(sessions) === JSON.stringify(previous)) return;
    await getDocument(month).write(sessions);
    cache.set(month, sessions);
  }

  return {
    readMonths,
    async readAllMonths() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      return readMonths(keys.map((key) => key.slice(KEY_PREFIX.length)));
    },
    async findSession(session) {
      return (await readMonth(getUtcMonth(session))).find(({ id }) => id === session.id);
    },
    async writeSessions(sessions) {
      for (const [month, updates] of groupByUtcMonth(sessions)) await updateMonth(month, updates);
    },
  };
}
