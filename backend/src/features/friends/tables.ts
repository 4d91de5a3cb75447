import { sql } from "drizzle-orm";
import { check, index, pgTable, primaryKey, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../../data/columns";
import { users } from "../users/tables";

/** At most one row per pair of users, in either direction. `fromId` sent the request. */
export const friendships = pgTable(
  "friendships",
  {
    id: uuid().primaryKey().defaultRandom(),
    fromId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    toId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    status: text({ enum: ["pending", "accepted", "declined"] }).notNull(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    uniqueIndex("friendships_pair_unique").on(
      sql`least(${table.fromId}, ${table.toId})`,
      sql`greatest(${table.fromId}, ${table.toId})`,
    ),
    // These two let `selectFriendIds` run as index-only scans.
    index().on(table.fromId, table.status, table.toId),
    index().on(table.toId, table.status, table.fromId),
    check("friendships_distinct_users", sql`${table.fromId} <> ${table.toId}`),
  ],
);

export const blocks = pgTable(
  "blocks",
  {
    blockerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    blockedId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId),
  ],
);
