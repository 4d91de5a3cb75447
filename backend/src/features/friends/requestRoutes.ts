import { emptyResponseSchema } from "@unlatch/core/contract/fields";
import {
  friendRequestParamsSchema,
  newFriendRequestSchema,
  sentFriendRequestSchema,
} from "@unlatch/core/contract/friends";
import { secondsInDay } from "date-fns/constants";
import type { FeaturePlugin } from "../../common/context";
import { createRateLimiter } from "../../common/rateLimiter";
import {
  acceptFriendRequest,
  cancelFriendRequest,
  declineFriendRequest,
  sendFriendRequest,
} from "./requestService";

// Enough to fill a friends list in one day, and far too few to guess an invite code.
const REQUEST_LIMIT = { name: "friend-request", points: 300, durationSeconds: secondsInDay };

const actionSchema = { params: friendRequestParamsSchema, response: { 204: emptyResponseSchema } };

export const requestRoutes: FeaturePlugin = async (app, { context }) => {
  const requestLimiter = createRateLimiter(context, REQUEST_LIMIT);

  app.post(
    "/friends/requests",
    { schema: { body: newFriendRequestSchema, response: { 200: sentFriendRequestSchema } } },
    async ({ userId, body }) => {
      await requestLimiter.consumePoints(userId);
      return sendFriendRequest(context, userId, body);
    },
  );

  app.post("/friends/requests/:id/accept", { schema: actionSchema }, async (request, reply) => {
    await acceptFriendRequest(context, request.userId, request.params.id);
    return reply.status(204).send();
  });

  app.post("/friends/requests/:id/decline", { schema: actionSchema }, async (request, reply) => {
    await declineFriendRequest(context, request.userId, request.params.id);
    return reply.status(204).send();
  });

  app.delete("/friends/requests/:id", { schema: actionSchema }, async (request, reply) => {
    await cancelFriendRequest(context, request.userId, request.params.id);
    return reply.status(204).send();
  });
};
