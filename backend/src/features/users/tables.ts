import { DEFAULT_CHARACTER_ID } from "@unlatch/core/catalog/characters";
import { DEFAULT_DAILY_GOAL_MIN } from "@unlatch/core/contract/fields";
import { boolean, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../../data/columns";

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    username: text().notNull().unique("users_username_unique"),
    displayName: text().notNull(),
    characterId: text().notNull().default(DEFAULT_CHARACTER_ID),
    dailyGoalMin: integer().notNull().default(DEFAULT_DAILY_GOAL_MIN),
    timezone: text().notNull().default("UTC"),
    inviteCode: text().notNull().unique("users_invite_code_unique"),
    /** The output of `computeStoredPhoneHash`, set only after the number is verified. */
    phoneHash: text().unique("users_phone_hash_unique"),
    onboarded: boolean().notNull().default(false),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    // The unique index follows the database's collation, so it cannot serve `like 'prefix%'`.
    index("users_username_prefix_index").on(table.username.op("text_pattern_ops")),
  ],
);
