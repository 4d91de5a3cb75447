import type { ProductId } from "@unlatch/core/catalog/products";
import { bigint, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../../data/columns";
import { users } from "../users/tables";

/** A row outlives its owner, so that a refunded proof stays refunded after account deletion. */
export const purchases = pgTable(
  "purchases",
  {
    store: text({ enum: ["apple", "google"] }).notNull(),
    environment: text({ enum: ["Production", "Sandbox"] }).notNull(),
    /** Apple's `originalTransactionId` or Google's purchase token. */
    purchaseKey: text().notNull(),
    /** Kept on a revoked purchase, so that a reversed refund returns to the same account. */
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    /** The time of the last Buy or Restore tap that set `userId`. */
    claimedAt: timestamptz(),
    /** Null for a purchase known only from Google's voided list, which names no product. */
    productId: text().$type<ProductId>(),
    /** Null for a Google purchase without an order, such as a promo code. */
    transactionId: text(),
    purchasedAt: timestamptz(),
    status: text({ enum: ["pending", "active", "revoked"] }).notNull(),
    /** Orders the store's reports: Apple's `signedDate`, or the rank of Google's state. */
    version: bigint({ mode: "number" }).notNull(),
    /** The `version` at which the last refund took effect. No proof up to it can claim the row. */
    refundVersion: bigint({ mode: "number" }),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.environment, table.purchaseKey] }),
    index().on(table.userId),
  ],
);

/** The start time of the last complete read of Google's voided list. */
export const voidedPurchasePolls = pgTable("voided_purchase_polls", {
  packageName: text().primaryKey(),
  polledAt: timestamptz().notNull(),
});
