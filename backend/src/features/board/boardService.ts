import type { ServerContext } from "../../common/context";
import { endExpiredSessions } from "../sessions/autoEnd";
import { prepareBoardQuery } from "./boardQuery";
import { getViewerWeekStart } from "./viewerWeek";

type BoardService = {
  /** Returns a `Board` as JSON. */
  getWeeklyBoardJson(viewerId: string, viewerTimezone: string): Promise<string>;
};

export function createBoardService(context: ServerContext): BoardService {
  const selectBoard = prepareBoardQuery(context.db);

  return {
    async getWeeklyBoardJson(viewerId, viewerTimezone) {
      const weekStart = getViewerWeekStart(context, viewerTimezone);
      const board = await selectBoard(viewerId, weekStart);
      const hasEndedSessions = await endExpiredSessions(context, board.trainingMembers);
      const { entriesJson } = hasEndedSessions ? await selectBoard(viewerId, weekStart) : board;
      return `{"weekStart":"${weekStart}","entries":${entriesJson}}`;
    },
  };
}
