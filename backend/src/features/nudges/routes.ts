import { emptyResponseSchema } from "@unlatch/core/contract/fields";
import { userParamsSchema } from "@unlatch/core/contract/friends";
import {
  nudgeAcknowledgementSchema,
  pushTokenRequestSchema,
  sentNudgeSchema,
  undeliveredNudgesSchema,
} from "@unlatch/core/contract/nudges";
import type { FeaturePlugin } from "../../common/context";
import { listUndeliveredNudges, markDelivered } from "./delivery";
import { sendNudge } from "./nudgeService";

export const nudgeRoutes: FeaturePlugin = async (app, { context }) => {
  app.post(
    "/friends/:userId/nudge",
    { schema: { params: userParamsSchema, response: { 200: sentNudgeSchema } } },
    ({ userId, params }) => sendNudge(context, userId, params.userId),
  );

  app.get(
    "/nudges",
    { schema: { response: { 200: undeliveredNudgesSchema } } },
    async ({ userId }) => ({ nudges: await listUndeliveredNudges(context, userId) }),
  );

  app.post(
    "/nudges/acknowledge",
    { schema: { body: nudgeAcknowledgementSchema, response: { 204: emptyResponseSchema } } },
    async ({ userId, body }, reply) => {
      await markDelivered(context, userId, body.nudgeIds);
      return reply.status(204).send();
    },
  );

  app.put(
    "/me/push-token",
    { schema: { body: pushTokenRequestSchema, response: { 204: emptyResponseSchema } } },
    async ({ userId, body }, reply) => {
      // A backend without a gateway needs no token: its nudges arrive through `GET /nudges`.
      await context.pushGateway?.register(body.token, userId);
      return reply.status(204).send();
    },
  );
};
