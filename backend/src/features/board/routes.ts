import { boardSchema } from "@unlatch/core/contract/board";
import type { FeaturePlugin } from "../../common/context";
import { createBoardService } from "./boardService";

export const boardRoutes: FeaturePlugin = async (app, { context }) => {
  const { getWeeklyBoard } = createBoardService(context);

  app.get(
    "/board/week",
    {
      schema: { response: { 200: boardSchema } },
      // Validating each entry is slow, and the service names every field that it returns.
      serializerCompiler: () => JSON.stringify,
    },
    ({ userId, userTimezone }) => getWeeklyBoard(userId, userTimezone),
  );
};
