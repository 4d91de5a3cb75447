import { boolean, index, pgTable, unique, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../../data/columns";
import { users } from "../users/tables";

/**
 * The latest nudge of each sender to each recipient. A row does not refer to the friendship, so
 * the cooldown survives removing and re-adding the friend.
 */
export const nudges = pgTable(
  "nudges",
  {
    id: uuid().primaryKey(),
    fromId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    toId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    sentAt: timestamptz().notNull(),
    delivered: boolean().notNull().default(false),
  },
  (table) => [unique("nudges_pair_unique").on(table.fromId, table.toId), index().on(table.toId)],
);
