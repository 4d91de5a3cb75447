import { and, eq, isNotNull, sql } from "drizzle-orm";
import type { Database } from "../../data/database";
import { selectFriendIds } from "../friends/friendshipQueries";
import type { AutoEndRow } from "../sessions/autoEnd";
import { userProgress, weeklyScores } from "../sessions/tables";
import { users } from "../users/tables";

type BoardRow = {
  /** `BoardEntry[]` as JSON. Parsing and serializing the rows in Node would limit throughput. */
  entriesJson: string;
  trainingMembers: AutoEndRow[];
};

const RANK = sql`row_number() over (
  order by ${weeklyScores.xp} desc nulls last, ${weeklyScores.reachedAt}, ${users.username} collate "C"
)`;

export function prepareBoardQuery(
  db: Database,
): (viewerId: string, weekStart: string) => Promise<BoardRow> {
  const viewerIdParameter = sql.placeholder("viewerId");
  const rankedMembers = db
    .select({
      id: users.id,
      displayName: users.displayName,
      characterId: users.characterId,
      xp: weeklyScores.xp,
      rank: RANK.as("rank"),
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
    .as("ranked_members");

  const selectBoard = db
    .select({
      entriesJson: sql<string>`json_agg(entry order by entry.rank)::text`,
      autoEndTimesByUserId: sql<Record<string, string> | null>`
        json_object_agg(id, auto_end_at) filter (where auto_end_at is not null)`,
    })
    .from(rankedMembers)
    .crossJoinLateral(
      sql`(
        select id as "userId", display_name as "displayName", character_id as "characterId",
          coalesce(xp, 0) as xp, rank
      ) as entry`,
    )
    .prepare("select_board");

  return async (viewerId, weekStart) => {
    // An aggregate without `group by` returns exactly one row.
    const [row] = await selectBoard.execute({ viewerId, weekStart });
    const { entriesJson, autoEndTimesByUserId } = row!;
    const trainingMembers = Object.entries(autoEndTimesByUserId ?? {}).map(
      ([userId, autoEndAt]) => ({ userId, autoEndAt: new Date(autoEndAt) }),
    );
    return { entriesJson, trainingMembers };
  };
}
