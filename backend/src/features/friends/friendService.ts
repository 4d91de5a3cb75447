import type {
  Friend,
  FriendList,
  FriendProfile,
  FriendRequest,
} from "@unlatch/core/contract/friends";
import { getFirstRecentDay } from "@unlatch/core/social/recentWeeks";
import { and, desc, eq, inArray } from "drizzle-orm";
import type { ServerContext } from "../../common/context";
import type { QueryRunner } from "../../data/database";
import { getViewerWeekStart } from "../board/viewerWeek";
import { getNudgeCooldownMs } from "../nudges/nudgeService";
import { readWithAutoEnd } from "../sessions/autoEnd";
import {
  getUserProgress,
  listSessionDays,
  PROGRESS_SUMMARY_COLUMNS,
  toProgressSummary,
} from "../sessions/progressQueries";
import { userProgress, weeklyScores } from "../sessions/tables";
import { users } from "../users/tables";
import { NotFriendError } from "./errors";
import { matchAcceptedPair, PERSON_COLUMNS, selectFriendIds } from "./friendshipQueries";
import { friendships } from "./tables";

async function listFriends(context: ServerContext, userId: string): Promise<Friend[]> {
  const rows = await readWithAutoEnd(context, () =>
    context.db
      .select({
        userId: users.id,
        person: PERSON_COLUMNS,
        timezone: users.timezone,
        ...PROGRESS_SUMMARY_COLUMNS,
      })
      .from(users)
      .leftJoin(userProgress, eq(userProgress.userId, users.id))
      .where(inArray(users.id, selectFriendIds(userId))),
  );
  const nowMs = context.clock.getTimeMs();
  const friends = rows.map((row) => {
    const { level, currentStreak, isTraining } = toProgressSummary(row, nowMs);
    return { ...row.person, level, currentStreak, isTraining };
  });
  return friends.sort(
    (a, b) =>
      Number(b.isTraining) - Number(a.isTraining) ||
      a.displayName.localeCompare(b.displayName) ||
      a.username.localeCompare(b.username),
  );
}

function listRequests(
  db: QueryRunner,
  userId: string,
  direction: "incoming" | "outgoing",
): Promise<FriendRequest[]> {
  const { fromId, toId } = friendships;
  const [ownColumn, otherColumn] = direction === "incoming" ? [toId, fromId] : [fromId, toId];
  return db
    .select({ id: friendships.id, person: PERSON_COLUMNS })
    .from(friendships)
    .innerJoin(users, eq(users.id, otherColumn))
    .where(and(eq(ownColumn, userId), eq(friendships.status, "pending")))
    .orderBy(desc(friendships.createdAt), users.username);
}

export async function getFriendList(context: ServerContext, userId: string): Promise<FriendList> {
  const [friends, incoming, outgoing] = await Promise.all([
    listFriends(context, userId),
    listRequests(context.db, userId, "incoming"),
    listRequests(context.db, userId, "outgoing"),
  ]);
  return { friends, incoming, outgoing };
}

export async function getFriendProfile(
  context: ServerContext,
  viewer: { id: string; timezone: string },
  friendId: string,
): Promise<FriendProfile> {
  const { db, clock } = context;
  const weekStart = getViewerWeekStart(context, viewer.timezone);
  const [friend] = await db
    .select({ person: PERSON_COLUMNS, timezone: users.timezone, weeklyXp: weeklyScores.xp })
    .from(users)
    .innerJoin(friendships, matchAcceptedPair(viewer.id, friendId))
    .leftJoin(
      weeklyScores,
      and(eq(weeklyScores.userId, users.id), eq(weeklyScores.weekStart, weekStart)),
    )
    .where(eq(users.id, friendId));
  if (!friend) throw new NotFriendError();

  const [progress, recentDays, nudgeCooldownMs] = await Promise.all([
    getUserProgress(context, { id: friendId, timezone: friend.timezone }),
    listSessionDays(db, friendId, getFirstRecentDay(weekStart)),
    getNudgeCooldownMs(db, viewer.id, friendId, clock.getTimeMs()),
  ]);
  return {
    ...friend.person,
    level: progress.level,
    isTraining: progress.isTraining,
    currentStreak: progress.currentStreak,
    bestStreak: progress.bestStreak,
    weekStart,
    weeklyXp: friend.weeklyXp ?? 0,
    recentDays,
    nudgeCooldownMs,
  };
}

export async function removeFriend(
  { db }: ServerContext,
  userId: string,
  friendId: string,
): Promise<void> {
  const { rowCount } = await db.delete(friendships).where(matchAcceptedPair(userId, friendId));
  if (rowCount === 0) throw new NotFriendError();
}
