import { listLevelCharacters } from "@unlatch/core/catalog/characters";
import type { PersonalRecord } from "@unlatch/core/contract/users";
import { ACHIEVEMENTS, getAchievementMetrics } from "@unlatch/core/progress/achievements";
import { getLevel } from "@unlatch/core/progress/level";
import { INITIAL_PROGRESS, type Streak } from "@unlatch/core/progress/progressState";
import { listRecords } from "@unlatch/core/progress/records";
import { getCurrentStreak } from "@unlatch/core/progress/streak";
import { and, desc, eq, gte } from "drizzle-orm";
import { getDayInTimezone } from "../../common/timezones";
import type { QueryRunner } from "../../data/database";
import { readWithAutoEnd } from "./autoEnd";
import type { SessionContext } from "./saveSessions";
import { achievements, levelCharacters, sessions, userProgress } from "./tables";

type ProgressSummary = {
  level: number;
  totalXp: number;
  currentStreak: number;
  isTraining: boolean;
};

type ProgressSummaryRow = {
  timezone: string;
  totalXp?: number | null;
  latestStreak?: Streak | null;
  autoEndAt?: Date | null;
};

type UserProgress = ProgressSummary & {
  bestStreak: number;
  achievements: { code: string; earnedAt: string; isPro: boolean }[];
  records: PersonalRecord[];
  /** Includes the starters. */
  levelCharacterIds: string[];
};

/** The columns that `toProgressSummary` needs from a left join on `userProgress`. */
export const PROGRESS_SUMMARY_COLUMNS = {
  totalXp: userProgress.totalXp,
  latestStreak: userProgress.latestStreak,
  autoEndAt: userProgress.autoEndAt,
};

/** `row` must come from `readWithAutoEnd`. */
export function toProgressSummary(row: ProgressSummaryRow, nowMs: number): ProgressSummary {
  const totalXp = row.totalXp ?? 0;
  const today = getDayInTimezone(nowMs, row.timezone);
  return {
    level: getLevel(totalXp),
    totalXp,
    currentStreak: getCurrentStreak(row.latestStreak ?? null, today),
    isTraining: Boolean(row.autoEndAt),
  };
}

/** Ends the user's expired live sessions first. Undefined before their first session. */
export async function readProgressRow(
  context: SessionContext,
  userId: string,
): Promise<typeof userProgress.$inferSelect | undefined> {
  const [row] = await readWithAutoEnd(context, () =>
    context.db.select().from(userProgress).where(eq(userProgress.userId, userId)),
  );
  return row;
}

async function listAchievements(db: QueryRunner, userId: string) {
  const rows = await db.select().from(achievements).where(eq(achievements.userId, userId));
  return ACHIEVEMENTS.flatMap(({ code, isPro }) => {
    const row = rows.find((candidate) => candidate.code === code);
    return row ? { code, earnedAt: row.earnedAt.toISOString(), isPro } : [];
  });
}

async function listLevelCharacterIds(db: QueryRunner, userId: string, level: number) {
  const rows = await db.select().from(levelCharacters).where(eq(levelCharacters.userId, userId));
  const currentLevelIds = listLevelCharacters(level).map((character) => character.id);
  return [...new Set([...currentLevelIds, ...rows.map((row) => row.characterId)])];
}

export async function getUserProgress(
  context: SessionContext,
  user: { id: string; timezone: string },
): Promise<UserProgress> {
  const row = await readProgressRow(context, user.id);
  const summary = toProgressSummary({ ...row, timezone: user.timezone }, context.clock.getTimeMs());
  const checkpoint = row?.checkpoint ?? INITIAL_PROGRESS;
  const [earnedAchievements, levelCharacterIds] = await Promise.all([
    listAchievements(context.db, user.id),
    listLevelCharacterIds(context.db, user.id, summary.level),
  ]);
  return {
    ...summary,
    bestStreak: getAchievementMetrics(checkpoint).bestStreak,
    achievements: earnedAchievements,
    records: listRecords(checkpoint),
    levelCharacterIds,
  };
}

/** Returns the days from `firstDay` on that have a counted session, newest first. */
export async function listSessionDays(
  db: QueryRunner,
  userId: string,
  firstDay: string,
): Promise<string[]> {
  const rows = await db
    .selectDistinct({ day: sessions.day })
    .from(sessions)
    .where(and(eq(sessions.userId, userId), sessions.counted, gte(sessions.day, firstDay)))
    .orderBy(desc(sessions.day));
  return rows.map((row) => row.day);
}
