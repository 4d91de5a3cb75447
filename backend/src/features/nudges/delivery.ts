import type { NudgePayload } from "@unlatch/core/contract/pushGateway";
import { and, eq, inArray } from "drizzle-orm";
import { setTimeout } from "node:timers/promises";
import type { ServerContext } from "../../common/context";
import { selectFriendIds } from "../friends/friendshipQueries";
import { users } from "../users/tables";
import { nudges } from "./tables";

const PUSH_TIMEOUT_MS = 2000;

/** Omits the nudges of people who are no longer friends. Oldest first. */
export function listUndeliveredNudges(
  { db }: ServerContext,
  recipientId: string,
): Promise<NudgePayload[]> {
  return db
    .select({ nudgeId: nudges.id, senderId: nudges.fromId, senderName: users.displayName })
    .from(nudges)
    .innerJoin(users, eq(users.id, nudges.fromId))
    .where(
      and(
        eq(nudges.toId, recipientId),
        eq(nudges.delivered, false),
        inArray(nudges.fromId, selectFriendIds(recipientId)),
      ),
    )
    .orderBy(nudges.sentAt);
}

export async function markDelivered(
  { db }: ServerContext,
  recipientId: string,
  nudgeIds: string[],
): Promise<void> {
  await db
    .update(nudges)
    .set({ delivered: true })
    .where(and(eq(nudges.toId, recipientId), inArray(nudges.id, nudgeIds)));
}

/** Waits at most `PUSH_TIMEOUT_MS` for the gateway. A slower push finishes in the background. */
export async function pushNudge(
  context: ServerContext,
  recipientId: string,
  nudgeId: string,
): Promise<void> {
  if (!context.pushGateway) return;
  const payloads = await listUndeliveredNudges(context, recipientId);
  const payload = payloads.find((candidate) => candidate.nudgeId === nudgeId);
  if (!payload) return;

  const delivery = context.pushGateway
    .send(recipientId, "nudge", payload)
    .then(() => markDelivered(context, recipientId, [nudgeId]))
    .catch((error: unknown) => context.log.warn({ err: error }, "Push delivery failed"));
  await Promise.race([delivery, setTimeout(PUSH_TIMEOUT_MS, undefined, { ref: false })]);
}
