import { saveSessions, type SessionContext } from "./saveSessions";

export type AutoEndRow = { userId: string; autoEndAt: Date | null };

/**
 * Ends each session of the users in `rows` that has been live for 8 hours, and returns whether there
 * was one. Every read of progress goes through here, so a silent phone's session ends on time
 * without a scheduled job. Do not call it inside a transaction: it opens its own.
 */
export async function endExpiredSessions(
  context: SessionContext,
  rows: AutoEndRow[],
): Promise<boolean> {
  const nowMs = context.clock.getTimeMs();
  const expiredRows = rows.filter(({ autoEndAt }) => autoEndAt && autoEndAt.getTime() <= nowMs);
  for (const { userId } of expiredRows) await saveSessions(context, userId, []);
  return expiredRows.length > 0;
}

/** Runs `readRows`, and runs it again if `endExpiredSessions` changed one of its users. */
export async function readWithAutoEnd<Row extends AutoEndRow>(
  context: SessionContext,
  readRows: () => PromiseLike<Row[]>,
): Promise<Row[]> {
  const rows = await readRows();
  const hasEndedSessions = await endExpiredSessions(context, rows);
  return hasEndedSessions ? readRows() : rows;
}
