import { DEFAULT_CHARACTER_ID, listProductCharacters } from "@unlatch/core/catalog/characters";
import { PRODUCT_IDS, type ProductId } from "@unlatch/core/catalog/products";
import { and, eq, inArray } from "drizzle-orm";
import type { QueryRunner } from "../../data/database";
import { users } from "../users/tables";
import { purchases } from "./tables";

/** Returns each product that `userId` has an active purchase of, in catalog order. */
export async function listOwnedProductIds(db: QueryRunner, userId: string): Promise<ProductId[]> {
  const rows = await db
    .select({ productId: purchases.productId })
    .from(purchases)
    .where(and(eq(purchases.userId, userId), eq(purchases.status, "active")));
  return PRODUCT_IDS.filter((productId) => rows.some((row) => row.productId === productId));
}

/** Gives `userId` the default character if they wear one from a pack that they no longer own. */
export async function resetUnownedCharacter(db: QueryRunner, userId: string): Promise<void> {
  const ownedProductIds = await listOwnedProductIds(db, userId);
  const unownedCharacterIds = PRODUCT_IDS.filter((id) => !ownedProductIds.includes(id))
    .flatMap(listProductCharacters)
    .map((character) => character.id);
  await db
    .update(users)
    .set({ characterId: DEFAULT_CHARACTER_ID })
    .where(and(eq(users.id, userId), inArray(users.characterId, unownedCharacterIds)));
}
