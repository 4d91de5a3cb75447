import type { SentNudge } from "@unlatch/core/contract/nudges";
import { NUDGE_COOLDOWN_MS } from "@unlatch/core/social/limits";
import { and, eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import type { ServerContext } from "../../common/context";
import { ConflictError, RateLimitError } from "../../common/errors";
import type { QueryRunner } from "../../data/database";
import { assertFriends } from "../friends/friendshipQueries";
import { readProgressRow } from "../sessions/progressQueries";
import { lockUsers } from "../users/userLock";
import { pushNudge } from "./delivery";
import { nudges } from "./tables";

/** Returns the time until `senderId` may nudge `recipientId` again, or 0. */
export async function getNudgeCooldownMs(
  db: QueryRunner,
  senderId: string,
  recipientId: string,
  nowMs: number,
): Promise<number> {
  const [nudge] = await db
    .select({ sentAt: nudges.sentAt })
    .from(nudges)
    .where(and(eq(nudges.fromId, senderId), eq(nudges.toId, recipientId)));
  return nudge ? Math.max(0, Math.ceil(nudge.sentAt.getTime() + NUDGE_COOLDOWN_MS - nowMs)) : 0;
}

/** Stores the nudge and then pushes it. A failed push does not fail the nudge. */
export async function sendNudge(
  context: ServerContext,
  senderId: string,
  recipientId: string,
): Promise<SentNudge> {
  const id = randomUUID();
  const recipientProgress = await readProgressRow(context, recipientId);

  await context.db.transaction(async (transaction) => {
    await lockUsers(transaction, [senderId, recipientId]);
    // Checked first, so that only a friend can learn that the recipient is training.
    await assertFriends(transaction, senderId, recipientId);
    const nowMs = context.clock.getTimeMs();
    const cooldownMs = await getNudgeCooldownMs(transaction, senderId, recipientId, nowMs);
    if (cooldownMs > 0) {
      throw new RateLimitError("nudge_cooldown", "You’ve already nudged this friend.", cooldownMs);
    }
    if (recipientProgress?.autoEndAt) {
      throw new ConflictError("friend_training", "No nudge needed: your friend is training.");
    }

    const nudge = { id, sentAt: new Date(nowMs), delivered: false };
    await transaction
      .insert(nudges)
      .values({ ...nudge, fromId: senderId, toId: recipientId })
      .onConflictDoUpdate({ target: [nudges.fromId, nudges.toId], set: nudge });
  });

  await pushNudge(context, recipientId, id);
  return { id, nudgeCooldownMs: NUDGE_COOLDOWN_MS };
}
