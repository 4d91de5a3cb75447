import type { NewFriendRequest, Person, SentFriendRequest } from "@unlatch/core/contract/friends";
import { MAX_FRIENDS, MAX_OUTGOING_REQUESTS } from "@unlatch/core/social/limits";
import { and, eq, ne, or } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import type { ServerContext } from "../../common/context";
import { BadRequestError, ConflictError, NotFoundError } from "../../common/errors";
import type { QueryRunner } from "../../data/database";
import { users } from "../users/tables";
import { lockUsers } from "../users/userLock";
import { FriendLimitError, UnknownRequestError } from "./errors";
import { matchPair, matchVisibleUsers, PERSON_COLUMNS } from "./friendshipQueries";
import { friendships } from "./tables";

async function getRecipient(
  db: QueryRunner,
  senderId: string,
  request: NewFriendRequest,
): Promise<Person> {
  const [field, label, condition] =
    "username" in request
      ? ["username", "username", eq(users.username, request.username)]
      : ["inviteCode", "invite code", eq(users.inviteCode, request.inviteCode)];
  const [person] = await db
    .select(PERSON_COLUMNS)
    .from(users)
    .where(and(condition, matchVisibleUsers(senderId)));
  if (!person) throw new NotFoundError("unknown_person", `No one has that ${label}.`, field);
  if (person.id === senderId) {
    throw new BadRequestError("own_account", `That’s your own ${label}.`, field);
  }
  return person;
}

function countFriends(db: QueryRunner, userId: string): Promise<number> {
  const isMember = or(eq(friendships.fromId, userId), eq(friendships.toId, userId));
  return db.$count(friendships, and(isMember, eq(friendships.status, "accepted")));
}

/** `transaction` must hold the locks of both users. */
async function markAccepted(
  transaction: QueryRunner,
  { id, fromId, toId }: typeof friendships.$inferSelect,
): Promise<void> {
  if ((await countFriends(transaction, toId)) >= MAX_FRIENDS) throw new FriendLimitError();
  if ((await countFriends(transaction, fromId)) >= MAX_FRIENDS) {
    throw new ConflictError("sender_friend_limit", "This person’s friends list is full.");
  }
  await transaction.update(friendships).set({ status: "accepted" }).where(eq(friendships.id, id));
}

async function assertBelowLimits(transaction: QueryRunner, senderId: string): Promise<void> {
  if ((await countFriends(transaction, senderId)) >= MAX_FRIENDS) throw new FriendLimitError();
  const isOutgoing = and(eq(friendships.fromId, senderId), eq(friendships.status, "pending"));
  if ((await transaction.$count(friendships, isOutgoing)) >= MAX_OUTGOING_REQUESTS) {
    const message = `You have ${MAX_OUTGOING_REQUESTS} requests waiting. Cancel one to send another.`;
    throw new ConflictError("request_limit", message);
  }
}

/** A repeat returns the pending request. A request that crosses one from the recipient accepts it. */
export function sendFriendRequest(
  { db, clock }: ServerContext,
  senderId: string,
  request: NewFriendRequest,
): Promise<SentFriendRequest> {
  return db.transaction(async (transaction) => {
    const { id: recipientId } = await getRecipient(transaction, senderId, request);
    await lockUsers(transaction, [senderId, recipientId]);
    // A block or an account deletion can commit while this transaction waits for the locks.
    const person = await getRecipient(transaction, senderId, request);

    const isPair = matchPair(senderId, recipientId);
    const [existing] = await transaction.select().from(friendships).where(isPair).for("update");
    if (existing?.status === "accepted") {
      throw new ConflictError("already_friends", `${person.displayName} is already your friend.`);
    }
    if (existing?.status === "pending") {
      if (existing.fromId === senderId) return { id: existing.id, status: "pending", person };
      await markAccepted(transaction, existing);
      return { id: existing.id, status: "accepted", person };
    }

    await assertBelowLimits(transaction, senderId);
    if (existing) await transaction.delete(friendships).where(isPair);
    const id = randomUUID();
    const createdAt = new Date(clock.getTimeMs());
    await transaction
      .insert(friendships)
      .values({ id, fromId: senderId, toId: recipientId, status: "pending", createdAt });
    return { id, status: "pending", person };
  });
}

/** Accepting an accepted request succeeds, so that a client can retry. */
export function acceptFriendRequest(
  { db }: ServerContext,
  userId: string,
  requestId: string,
): Promise<void> {
  const isAcceptable = and(
    eq(friendships.id, requestId),
    eq(friendships.toId, userId),
    ne(friendships.status, "declined"),
  );
  return db.transaction(async (transaction) => {
    const [unlockedRequest] = await transaction.select().from(friendships).where(isAcceptable);
    if (!unlockedRequest) throw new UnknownRequestError();
    await lockUsers(transaction, [userId, unlockedRequest.fromId]);
    const [request] = await transaction
      .select()
      .from(friendships)
      .where(isAcceptable)
      .for("update");
    if (!request) throw new UnknownRequestError();
    if (request.status === "pending") await markAccepted(transaction, request);
  });
}

export async function declineFriendRequest(
  { db }: ServerContext,
  userId: string,
  requestId: string,
): Promise<void> {
  const { id, toId, status } = friendships;
  const { rowCount } = await db
    .update(friendships)
    .set({ status: "declined" })
    .where(and(eq(id, requestId), eq(toId, userId), ne(status, "accepted")));
  if (rowCount === 0) throw new UnknownRequestError();
}

export async function cancelFriendRequest(
  { db }: ServerContext,
  userId: string,
  requestId: string,
): Promise<void> {
  const { id, fromId, status } = friendships;
  const { rowCount } = await db
    .delete(friendships)
    .where(and(eq(id, requestId), eq(fromId, userId), eq(status, "pending")));
  if (rowCount === 0) throw new UnknownRequestError();
}
