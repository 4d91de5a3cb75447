import { and, eq } from "drizzle-orm";
import { isDeepStrictEqual } from "node:util";
import { lockKey } from "../../data/advisoryLock";
import type { Database, QueryRunner } from "../../data/database";
import { lockUsers } from "../users/userLock";
import { resetUnownedCharacter } from "./entitlements";
import { applyReport, type Claim, type Purchase, type StoreReport } from "./purchaseState";
import { purchases } from "./tables";

/**
 * Uses an advisory lock, because the row may not exist yet, and because a row lock taken before
 * the user locks could deadlock with an account deletion.
 */
async function lockPurchase(
  transaction: QueryRunner,
  { store, environment, purchaseKey }: StoreReport,
): Promise<Purchase | undefined> {
  await lockKey(transaction, `purchase:${store}:${environment}:${purchaseKey}`);
  const [purchase] = await transaction
    .select()
    .from(purchases)
    .where(
      and(
        eq(purchases.store, store),
        eq(purchases.environment, environment),
        eq(purchases.purchaseKey, purchaseKey),
      ),
    );
  return purchase;
}

/** Applies `report` and returns the resulting purchase. `claim` is null if no user posted it. */
export function recordReport(
  db: Database,
  report: StoreReport,
  claim: Claim | null,
): Promise<Purchase> {
  return db.transaction(async (transaction) => {
    const stored = await lockPurchase(transaction, report);
    const purchase = applyReport(stored, report, claim);
    if (isDeepStrictEqual(purchase, stored)) return purchase;

    const involvedUserIds = [stored?.userId ?? null, purchase.userId].filter((id) => id !== null);
    const existingUserIds = await lockUsers(transaction, involvedUserIds);
    // The account that the proof names may have been deleted.
    const userId = existingUserIds.find((id) => id === purchase.userId) ?? null;
    const row = { ...purchase, userId };
    await transaction
      .insert(purchases)
      .values(row)
      .onConflictDoUpdate({
        target: [purchases.store, purchases.environment, purchases.purchaseKey],
        set: row,
      });

    if (stored?.userId && (row.userId !== stored.userId || row.status === "revoked")) {
      await resetUnownedCharacter(transaction, stored.userId);
    }
    return row;
  });
}
