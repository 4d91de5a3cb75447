import type { ServerContext } from "@unlatch/backend/common/context";
import { sendFriendRequest } from "@unlatch/backend/features/friends/requestService";
import { matchVisibleUsers } from "@unlatch/backend/features/friends/friendshipQueries";
import { sendNudge } from "@unlatch/backend/features/nudges/nudgeService";
import { saveSessions } from "@unlatch/backend/features/sessions/saveSessions";
import { sessions } from "@unlatch/backend/features/sessions/tables";
import { users } from "@unlatch/backend/features/users/tables";
import { millisecondsInMinute } from "date-fns/constants";
import { and, eq, like } from "drizzle-orm";
import { SIMULATED_FRIEND } from "./demoPeople";
import type { FriendAction } from "./contract";
import { createSessionUpload, ensureDemoPerson, insertFriendship } from "./seedDemoFriends";

// Backdating the start lets the session count without skipping time.
const SESSION_BACKDATE_MS = 30 * millisecondsInMinute;
const SENDER_NAMES = ["Elif Demir", "Tomás Silva", "Grace Lin", "Omar Farouk"];

/** Resolves to a sentence for the simulator's panel. */
type ActionHandler = (context: ServerContext, userId: string) => Promise<string>;

/** Makes the simulated friend a friend of `userId`, unless blocked, so that any account can use the controls. */
async function ensureSimulatedFriend(context: ServerContext, userId: string): Promise<string> {
  const friendId = await ensureDemoPerson(context, SIMULATED_FRIEND);
  const visibleCount = await context.db.$count(
    users,
    and(eq(users.id, friendId), matchVisibleUsers(userId)),
  );
  if (visibleCount > 0)
    await insertFriendship(context, { fromId: friendId, toId: userId, status: "accepted" });
  return friendId;
}

async function toggleTraining(context: ServerContext, userId: string): Promise<string> {
  const friendId = await ensureSimulatedFriend(context, userId);
  const nowMs = context.clock.getTimeMs();
  const [liveSession] = await context.db
    .select()
    .from(sessions)
    .where(and(eq(sessions.userId, friendId), eq(sessions.status, "live")));
  if (!liveSession) {
    await saveSessions(context, friendId, [createSessionUpload(nowMs - SESSION_BACKDATE_MS, null)]);
    return `${SIMULATED_FRIEND.displayName} started training.`;
  }
  const startMs = liveSession.startAt.getTime();
  const upload = createSessionUpload(startMs, (nowMs - startMs) / millisecondsInMinute);
  await saveSessions(context, friendId, [{ ...upload, id: liveSession.id }]);
  return `${SIMULATED_FRIEND.displayName} finished training.`;
}

async function nudgeUser(context: ServerContext, userId: string): Promise<string> {
  await sendNudge(context, await ensureSimulatedFriend(context, userId), userId);
  return `${SIMULATED_FRIEND.displayName} sent a nudge.`;
}

async function sendRequestFromNewPerson(context: ServerContext, userId: string): Promise<string> {
  const [recipient] = await context.db.select().from(users).where(eq(users.id, userId));
  if (!recipient) return "This account no longer exists.";
  const senderCount = await context.db.$count(users, like(users.username, "newcomer%"));
  const displayName = SENDER_NAMES[senderCount] ?? `Newcomer ${senderCount + 1}`;
  const username = `newcomer${senderCount + 1}`;
  const senderId = await ensureDemoPerson(context, { username, displayName, characterId: "dash" });
  await sendFriendRequest(context, senderId, { username: recipient.username });
  return `${displayName} sent a friend request.`;
}

export const ACTION_HANDLERS: Record<FriendAction, ActionHandler> = {
  train: toggleTraining,
  nudge: nudgeUser,
  request: sendRequestFromNewPerson,
};
