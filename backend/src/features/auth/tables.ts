import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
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

export const passwordCredentials = pgTable("password_credentials", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: "cascade" }),
  email: text().notNull().unique("password_credentials_email_unique"),
  passwordHash: text().notNull(),
});

export const verificationCodes = pgTable("verification_codes", {
  recipientHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamptz().notNull(),
});

export const appleIdentities = pgTable("apple_identities", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: "cascade" }),
  /** The `sub` claim of the identity token. */
  subject: text().notNull().unique("apple_identities_subject_unique"),
});

export const appleRefreshTokens = pgTable("apple_refresh_tokens", {
  id: uuid().primaryKey().defaultRandom(),
  /** Null once the account is deleted, which marks the token for revocation. */
  userId: uuid()
    .unique("apple_refresh_tokens_user_id_unique")
    .references(() => users.id, { onDelete: "set null" }),
  encryptedToken: text().notNull(),
});

export const appleNonces = pgTable("apple_nonces", {
  nonceHash: text().primaryKey(),
  expiresAt: timestamptz().notNull(),
});
