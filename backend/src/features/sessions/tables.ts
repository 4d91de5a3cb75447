import type { ProgressState, Streak } from "@unlatch/core/progress/progressState";
import type { SessionRecord } from "@unlatch/core/sessions/sessionRecord";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { timestamptz } from "../../data/columns";
import { users } from "../users/tables";

function createUserIdColumn() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });
}

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().notNull(),
    userId: createUserIdColumn(),
    startAt: timestamptz().notNull(),
    endAt: timestamptz(),
    status: text().$type<SessionRecord["status"]>().notNull(),
    source: text().$type<SessionRecord["source"]>().notNull(),
    day: date().notNull(),
    timezone: text().notNull(),
    goalMin: integer().notNull(),
    /** Null when the phone reported no usage. */
    focusMin: integer(),
    xp: integer().notNull(),
    counted: boolean().notNull(),
    /** The position of the row's last change among the user's changes: the history cursor. */
    revision: bigint({ mode: "number" }).notNull(),
  },
  (table) => [
    // Clients choose `id`. With `userId` in the key, no upsert can reach another user's row.
    primaryKey({ columns: [table.id, table.userId] }),
    uniqueIndex("sessions_user_revision_index").on(table.userId, table.revision),
    index("sessions_live_index")
      .on(table.userId)
      .where(sql`${table.status} = 'live'`),
    index("sessions_counted_day_index")
      .on(table.userId, table.day)
      .where(sql`${table.counted}`),
  ],
);

/** A user has no row until their first session is stored, so read it with a left join. */
export const userProgress = pgTable(
  "user_progress",
  {
    userId: createUserIdColumn().primaryKey(),
    checkpoint: jsonb().$type<ProgressState>().notNull(),
    // Copied from `checkpoint`, so that a list of 200 friends does not parse 200 checkpoints.
    totalXp: integer().notNull(),
    latestStreak: jsonb().$type<Streak>(),
    /** When the user's oldest live session reaches 8 hours. Null when no session is live. */
    autoEndAt: timestamptz(),
    /** The highest `revision` of the user's sessions. */
    revision: bigint({ mode: "number" }).notNull(),
    /** The user's rows in `sessions`, discarded ones included. */
    sessionCount: integer().notNull().default(0),
  },
  (table) => [
    // Lets the board find the members who are training without reading these wide rows.
    index("user_progress_live_index")
      .on(table.userId, table.autoEndAt)
      .where(sql`${table.autoEndAt} is not null`),
  ],
);

/** A week without XP has no row. */
export const weeklyScores = pgTable(
  "weekly_scores",
  {
    userId: createUserIdColumn(),
    weekStart: date().notNull(),
    xp: integer().notNull(),
    /** The end of the session that brought the week to `xp`. The earlier one wins a tie. */
    reachedAt: timestamptz().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.weekStart] }),
    // Keeps the scores of one week on adjacent pages, however many weeks the table holds.
    index("weekly_scores_board_index").on(table.weekStart, table.userId, table.xp, table.reachedAt),
  ],
);

export const achievements = pgTable(
  "achievements",
  { userId: createUserIdColumn(), code: text().notNull(), earnedAt: timestamptz().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.code] })],
);

/** Characters unlocked by reaching a level. Starters have no row. */
export const levelCharacters = pgTable(
  "level_characters",
  {
    userId: createUserIdColumn(),
    characterId: text().notNull(),
    acquiredAt: timestamptz().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.characterId] })],
);
