import { boardSchema } from "@unlatch/core/contract/board";
import type { FeaturePlugin } from "../../common/context";
import { createBoardService } from "./boardService";

export const boardRoutes: FeaturePlugin = async (app, { context }) => {
  const { getWeeklyBoardJson } = createBoardService(context);

  // Fastify sends a string unchanged, so `boardSchema` only documents the response here.
  app.get<{ Reply: string }>(
    "/board/week",
    { schema: { response: { 200: boardSchema } } },
    ({ userId, userTimezone }, reply) => {
      reply.type("application/json; charset=utf-8");
      return getWeeklyBoardJson(userId, userTimezone);
    },
  );
};
