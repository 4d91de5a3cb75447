import { and, eq, or, sql, type Placeholder, type SQL } from "drizzle-orm";
import type { QueryRunner } from "../../data/database";
import { users } from "../users/tables";
import { NotFriendError } from "./errors";
import { blocks, friendships } from "./tables";

/** The columns of `Person`: everything that a stranger may see. */
export const PERSON_COLUMNS = {
  id: users.id,
  username: users.username,
  displayName: users.displayName,
  characterId: users.characterId,
};

/** Returns a subquery with the ids of the accepted friends of `userId` in the column `user_id`. */
export function selectFriendIds(userId: string | Placeholder): SQL {
  const { fromId, toId, status } = friendships;
  return sql`(
    select ${toId} as user_id from ${friendships} where ${fromId} = ${userId} and ${status} = 'accepted'
    union all
    select ${fromId} from ${friendships} where ${toId} = ${userId} and ${status} = 'accepted'
  )`;
}

/** Returns a condition for the `friendships` row of two users, whoever sent the request. */
export function matchPair(firstId: string, secondId: string): SQL | undefined {
  return or(
    and(eq(friendships.fromId, firstId), eq(friendships.toId, secondId)),
    and(eq(friendships.fromId, secondId), eq(friendships.toId, firstId)),
  );
}

export function matchAcceptedPair(firstId: string, secondId: string): SQL | undefined {
  return and(matchPair(firstId, secondId), eq(friendships.status, "accepted"));
}

/** Returns a condition for the `users` rows with no block to or from `viewerId`. */
export function matchVisibleUsers(viewerId: string): SQL {
  const isBlock = or(
    and(eq(blocks.blockerId, viewerId), eq(blocks.blockedId, users.id)),
    and(eq(blocks.blockerId, users.id), eq(blocks.blockedId, viewerId)),
  );
  return sql`not exists (select from ${blocks} where ${isBlock})`;
}

export async function assertFriends(
  db: QueryRunner,
  userId: string,
  friendId: string,
): Promise<void> {
  const rowCount = await db.$count(friendships, matchAcceptedPair(userId, friendId));
  if (rowCount === 0) throw new NotFriendError();
}
