import type { Board } from "@unlatch/core/contract/board";
import { and, eq, isNotNull, sql } from "drizzle-orm";
import type { ServerContext } from "../../common/context";
import { selectFriendIds } from "../friends/friendshipQueries";
import { readWithAutoEnd } from "../sessions/autoEnd";
import { userProgress, weeklyScores } from "../sessions/tables";
import { users } from "../users/tables";
import { getViewerWeekStart } from "./viewerWeek";

type BoardService = { getWeeklyBoard(viewerId: string, viewerTimezone: string): Promise<Board> };

export function createBoardService(context: ServerContext): BoardService {
  const viewerIdParameter = sql.placeholder("viewerId");
  const selectRankedMembers = context.db
    .select({
      userId: users.id,
      displayName: users.displayName,
      characterId: users.characterId,
      xp: weeklyScores.xp,
      autoEndAt: userProgress.autoEndAt,
    })
    .from(users)
    .innerJoin(
      sql`(${selectFriendIds(viewerIdParameter)} union all select ${viewerIdParameter}::uuid) as members`,
      eq(users.id, sql`members.user_id`),
    )
    .leftJoin(
      weeklyScores,
      and(
        eq(weeklyScores.userId, users.id),
        eq(weeklyScores.weekStart, sql.placeholder("weekStart")),
      ),
    )
    .leftJoin(
      userProgress,
      and(eq(userProgress.userId, users.id), isNotNull(userProgress.autoEndAt)),
    )
    .orderBy(
      sql`${weeklyScores.xp} desc nulls last`,
      weeklyScores.reachedAt,
      sql`${users.username} collate "C"`,
    )
    .prepare("select_ranked_members");

  return {
    async getWeeklyBoard(viewerId, viewerTimezone) {
      const weekStart = getViewerWeekStart(context, viewerTimezone);
      const rows = await readWithAutoEnd(context, () =>
        selectRankedMembers.execute({ viewerId, weekStart }),
      );
      const entries = rows.map(({ userId, displayName, characterId, xp }, index) => ({
        userId,
        displayName,
        characterId,
        xp: xp ?? 0,
        rank: index + 1,
      }));
      return { weekStart, entries };
    },
  };
}
