import { saveSessions, type SessionContext } from "./saveSessions";

/**
 * Runs `readRows`, which selects a user's id and `userProgress.autoEndAt` in each row. If any of
 * those users has a session that has been live for 8 hours, ends it and reads again. Every read of
 * progress goes through here, so a silent phone's session ends on time without a scheduled job.
 * Do not call it inside a transaction: it opens its own.
 */
export async function readWithAutoEnd<Row extends { userId: string; autoEndAt: Date | null }>(
  context: SessionContext,
  readRows: () => PromiseLike<Row[]>,
): Promise<Row[]> {
  const rows = await readRows();
  const nowMs = context.clock.getTimeMs();
  const expiredRows = rows.filter(({ autoEndAt }) => autoEndAt && autoEndAt.getTime() <= nowMs);
  if (expiredRows.length === 0) return rows;
  for (const { userId } of expiredRows) await saveSessions(context, userId, []);
  return readRows();
}
