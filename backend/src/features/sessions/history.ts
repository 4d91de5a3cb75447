import type { HistoryPage } from "@unlatch/core/contract/sessions";
import { toHistorySession } from "@unlatch/core/sessions/wireFormat";
import { and, eq, gt } from "drizzle-orm";
import { readProgressRow } from "./progressQueries";
import type { SessionContext } from "./saveSessions";
import { toStoredSession } from "./sessionRows";
import { sessions } from "./tables";

const PAGE_SIZE = 500;

/** Returns the sessions that changed after the revision `cursor`, oldest change first. */
export async function getHistoryPage(
  context: SessionContext,
  userId: string,
  cursor: number,
): Promise<HistoryPage> {
  const progress = await readProgressRow(context, userId);
  if ((progress?.revision ?? 0) <= cursor) {
    return { sessions: [], nextCursor: String(cursor), hasMore: false };
  }
  const rows = await context.db
    .select()
    .from(sessions)
    .where(and(eq(sessions.userId, userId), gt(sessions.revision, cursor)))
    .orderBy(sessions.revision)
    .limit(PAGE_SIZE + 1);
  const pageRows = rows.slice(0, PAGE_SIZE);
  return {
    sessions: pageRows.map((row) => toHistorySession(toStoredSession(row), userId)),
    nextCursor: String(pageRows.at(-1)?.revision ?? cursor),
    hasMore: rows.length > PAGE_SIZE,
  };
}
