import type { SessionRecord } from "@unlatch/core/sessions/sessionRecord";
import { and, eq, inArray, or, sql } from "drizzle-orm";
import type { QueryRunner } from "../../data/database";
import { sessions } from "./tables";

export type StoredSession = SessionRecord & { xp: number; counted: boolean };

export function toStoredSession(row: typeof sessions.$inferSelect): StoredSession {
  return {
    id: row.id,
    startMs: row.startAt.getTime(),
    endMs: row.endAt?.getTime() ?? null,
    status: row.status,
    source: row.source,
    day: row.day,
    timezone: row.timezone,
    goalMin: row.goalMin,
    focusMin: row.focusMin,
    xp: row.xp,
    counted: row.counted,
  };
}

export function toSessionRow(
  session: StoredSession,
  userId: string,
  revision: number,
): typeof sessions.$inferInsert {
  return {
    id: session.id,
    userId,
    startAt: new Date(session.startMs),
    endAt: session.endMs === null ? null : new Date(session.endMs),
    status: session.status,
    source: session.source,
    day: session.day,
    timezone: session.timezone,
    goalMin: session.goalMin,
    focusMin: session.focusMin,
    xp: session.xp,
    counted: session.counted,
    revision,
  };
}

function indexSessions(rows: (typeof sessions.$inferSelect)[]): Map<string, StoredSession> {
  return new Map(rows.map((row) => [row.id, toStoredSession(row)]));
}

export async function readAllSessions(
  db: QueryRunner,
  userId: string,
): Promise<Map<string, StoredSession>> {
  return indexSessions(await db.select().from(sessions).where(eq(sessions.userId, userId)));
}

/** Reads the sessions of `userId` that are live or in `sessionIds`, and which ids others own. */
export async function readAffectedSessions(
  db: QueryRunner,
  userId: string,
  sessionIds: string[],
): Promise<{ ownSessions: Map<string, StoredSession>; foreignIds: Set<string> }> {
  // The literal lets the planner match the predicate of sessions_live_index.
  const isOwnLiveSession = and(eq(sessions.userId, userId), sql`${sessions.status} = 'live'`);
  const rows = await db
    .select()
    .from(sessions)
    .where(or(inArray(sessions.id, sessionIds), isOwnLiveSession));
  return {
    ownSessions: indexSessions(rows.filter((row) => row.userId === userId)),
    foreignIds: new Set(rows.filter((row) => row.userId !== userId).map((row) => row.id)),
  };
}
