import { listProductCharacters } from "@unlatch/core/catalog/characters";
import { PRO_PRODUCT_ID } from "@unlatch/core/catalog/products";
import type { Profile, ProfileUpdate } from "@unlatch/core/contract/users";
import { eq } from "drizzle-orm";
import type { ServerContext } from "../../common/context";
import { BadRequestError, ConflictError } from "../../common/errors";
import { isValidTimezone } from "../../common/timezones";
import type { QueryRunner } from "../../data/database";
import { isUniqueViolation } from "../../data/databaseErrors";
import { requestRevocationRun } from "../auth/apple/refreshTokens";
import { createInvalidTokenError } from "../auth/tokens";
import { listOwnedProductIds, resetUnownedCharacter } from "../purchases/entitlements";
import { getUserProgress } from "../sessions/progressQueries";
import { users } from "./tables";

export async function getProfile(context: ServerContext, userId: string): Promise<Profile> {
  const [user] = await context.db.select().from(users).where(eq(users.id, userId));
  if (!user) throw createInvalidTokenError();

  const [{ levelCharacterIds, achievements, ...progress }, ownedProductIds] = await Promise.all([
    getUserProgress(context, user),
    listOwnedProductIds(context.db, userId),
  ]);
  const pro = ownedProductIds.includes(PRO_PRODUCT_ID);
  const purchasedCharacterIds = ownedProductIds.flatMap(listProductCharacters).map(({ id }) => id);
  const { phoneHash, createdAt, ...fields } = user;
  return {
    ...fields,
    ...progress,
    createdAt: createdAt.toISOString(),
    hasPhoneNumber: phoneHash !== null,
    pro,
    ownedProductIds,
    ownedCharacterIds: [...levelCharacterIds, ...purchasedCharacterIds],
    achievements: achievements.filter(({ isPro }) => pro || !isPro),
  };
}

async function validateUpdate(
  context: ServerContext,
  userId: string,
  { timezone, characterId }: ProfileUpdate,
): Promise<void> {
  if (timezone !== undefined && !isValidTimezone(timezone)) {
    throw new BadRequestError("invalid_field", "timezone: Unknown time zone.", "timezone");
  }
  if (characterId === undefined) return;
  const { ownedCharacterIds } = await getProfile(context, userId);
  if (!ownedCharacterIds.includes(characterId)) {
    const message = "You haven't unlocked that character yet.";
    throw new BadRequestError("character_not_owned", message, "characterId");
  }
}

async function saveUpdate(
  transaction: QueryRunner,
  userId: string,
  update: ProfileUpdate,
): Promise<void> {
  const fields = update.displayName === undefined ? update : { ...update, onboarded: true };
  await transaction.update(users).set(fields).where(eq(users.id, userId));
  // A refund may have been recorded since `validateUpdate`.
  if (update.characterId !== undefined) await resetUnownedCharacter(transaction, userId);
}

export async function updateProfile(
  context: ServerContext,
  userId: string,
  update: ProfileUpdate,
): Promise<void> {
  if (Object.keys(update).length === 0) return;
  await validateUpdate(context, userId, update);
  try {
    await context.db.transaction((transaction) => saveUpdate(transaction, userId, update));
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    throw new ConflictError("username_taken", "That username is taken. Try another.", "username");
  }
}

/** Foreign keys delete or detach every row that refers to the user. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  await context.db.delete(users).where(eq(users.id, userId));
  await requestRevocationRun(context);
}
