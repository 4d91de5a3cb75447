import type { Person } from "@unlatch/core/contract/friends";
import { and, desc, eq } from "drizzle-orm";
import type { ServerContext } from "../../common/context";
import { BadRequestError, NotFoundError } from "../../common/errors";
import { users } from "../users/tables";
import { lockUsers } from "../users/userLock";
import { matchPair, PERSON_COLUMNS } from "./friendshipQueries";
import { blocks, friendships } from "./tables";

/** Also ends the friendship or the pending request of the two users. */
export async function blockPerson(
  { db, clock }: ServerContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId)
    throw new BadRequestError("own_account", "You can’t block yourself.");
  await db.transaction(async (transaction) => {
    const lockedIds = await lockUsers(transaction, [blockerId, blockedId]);
    if (lockedIds.length < 2) throw new NotFoundError("unknown_person", "This account is gone.");
    await transaction
      .insert(blocks)
      .values({ blockerId, blockedId, createdAt: new Date(clock.getTimeMs()) })
      .onConflictDoNothing();
    await transaction.delete(friendships).where(matchPair(blockerId, blockedId));
  });
}

export async function unblockPerson(
  { db }: ServerContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
}

export function listBlockedPeople({ db }: ServerContext, blockerId: string): Promise<Person[]> {
  return db
    .select(PERSON_COLUMNS)
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.blockerId, blockerId))
    .orderBy(desc(blocks.createdAt), users.username);
}
