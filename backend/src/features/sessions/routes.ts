import {
  historyPageSchema,
  historyQuerySchema,
  uploadRequestSchema,
  uploadResponseSchema,
} from "@unlatch/core/contract/sessions";
import type { FeaturePlugin } from "../../common/context";
import { UnauthorizedError } from "../../common/errors";
import { getHistoryPage } from "./history";
import { saveSessions } from "./saveSessions";

export const sessionRoutes: FeaturePlugin = async (app, { context }) => {
  app.post(
    "/sessions",
    { schema: { body: uploadRequestSchema, response: { 200: uploadResponseSchema } } },
    async (request) => {
      const results = await saveSessions(context, request.userId, request.body.sessions);
      if (!results) throw new UnauthorizedError("invalid_token", "Sign in again to continue.");
      return { results };
    },
  );

  app.get(
    "/sessions",
    { schema: { querystring: historyQuerySchema, response: { 200: historyPageSchema } } },
    (request) => getHistoryPage(context, request.userId, Number(request.query.cursor ?? 0)),
  );
};
