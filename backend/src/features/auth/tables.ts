import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../../data/columns";
import { users } from "../users/tables";

export const accessTokens = pgTable(
  "access_tokens",
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.userId)],
);
