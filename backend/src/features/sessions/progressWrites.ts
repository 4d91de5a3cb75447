import type { FoldResult } from "@unlatch/core/progress/fold";
import type { WeeklyScore } from "@unlatch/core/progress/progressState";
import { and, eq, inArray, sql } from "drizzle-orm";
import type { QueryRunner } from "../../data/database";
import { achievements, levelCharacters, sessions, weeklyScores } from "./tables";

// PostgreSQL accepts at most 65,535 parameters in one statement.
const MAX_SESSIONS_PER_INSERT = 1000;

export async function upsertSessions(
  db: QueryRunner,
  rows: (typeof sessions.$inferInsert)[],
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += MAX_SESSIONS_PER_INSERT) {
    await db
      .insert(sessions)
      .values(rows.slice(offset, offset + MAX_SESSIONS_PER_INSERT))
      .onConflictDoUpdate({
        target: [sessions.id, sessions.userId],
        set: {
          endAt: sql`excluded.end_at`,
          status: sql`excluded.status`,
          focusMin: sql`excluded.focus_min`,
          xp: sql`excluded.xp`,
          counted: sql`excluded.counted`,
          revision: sql`excluded.revision`,
        },
      });
  }
}

export async function upsertWeeklyScores(
  db: QueryRunner,
  userId: string,
  scores: FoldResult["weeklyScores"],
): Promise<void> {
  if (scores.size === 0) return;
  const toRow = ({ weekStart, xp, reachedAtMs }: WeeklyScore) => ({
    userId,
    weekStart,
    xp,
    reachedAt: new Date(reachedAtMs),
  });
  await db
    .insert(weeklyScores)
    .values([...scores.values()].map(toRow))
    .onConflictDoUpdate({
      target: [weeklyScores.userId, weeklyScores.weekStart],
      set: { xp: sql`excluded.xp`, reachedAt: sql`excluded.reached_at` },
    });
}

/** Makes `scores` the complete set of the user's weekly scores, writing only the differences. */
export async function replaceWeeklyScores(
  db: QueryRunner,
  userId: string,
  scores: FoldResult["weeklyScores"],
): Promise<void> {
  const isOwnScore = eq(weeklyScores.userId, userId);
  const changedScores = new Map(scores);
  const emptyWeeks: string[] = [];
  for (const row of await db.select().from(weeklyScores).where(isOwnScore)) {
    const score = scores.get(row.weekStart);
    if (!score) {
      emptyWeeks.push(row.weekStart);
    } else if (score.xp === row.xp && score.reachedAtMs === row.reachedAt.getTime()) {
      changedScores.delete(row.weekStart);
    }
  }
  if (emptyWeeks.length > 0) {
    await db
      .delete(weeklyScores)
      .where(and(isOwnScore, inArray(weeklyScores.weekStart, emptyWeeks)));
  }
  await upsertWeeklyScores(db, userId, changedScores);
}

/** Unlocks are never removed or dated again, so they outlast the session that earned them. */
export async function insertUnlocks(
  db: QueryRunner,
  userId: string,
  fold: FoldResult,
): Promise<void> {
  if (fold.achievements.length > 0) {
    const rows = fold.achievements.map(({ code, earnedAtMs }) => ({
      userId,
      code,
      earnedAt: new Date(earnedAtMs),
    }));
    await db.insert(achievements).values(rows).onConflictDoNothing();
  }
  if (fold.characters.length > 0) {
    const rows = fold.characters.map(({ characterId, acquiredAtMs }) => ({
      userId,
      characterId,
      acquiredAt: new Date(acquiredAtMs),
    }));
    await db.insert(levelCharacters).values(rows).onConflictDoNothing();
  }
}
