import { emptyResponseSchema } from "@unlatch/core/contract/fields";
import {
  friendListSchema,
  friendProfileSchema,
  userParamsSchema,
} from "@unlatch/core/contract/friends";
import type { FeaturePlugin } from "../../common/context";
import { blockRoutes } from "./blockRoutes";
import { discoveryRoutes } from "./discoveryRoutes";
import { getFriendList, getFriendProfile, removeFriend } from "./friendService";
import { requestRoutes } from "./requestRoutes";

export const friendRoutes: FeaturePlugin = async (app, { context }) => {
  app.register(requestRoutes, { context });
  app.register(discoveryRoutes, { context });
  app.register(blockRoutes, { context });

  app.get("/friends", { schema: { response: { 200: friendListSchema } } }, ({ userId }) =>
    getFriendList(context, userId),
  );

  app.get(
    "/friends/:userId",
    { schema: { params: userParamsSchema, response: { 200: friendProfileSchema } } },
    ({ userId, userTimezone, params }) =>
      getFriendProfile(context, { id: userId, timezone: userTimezone }, params.userId),
  );

  app.delete(
    "/friends/:userId",
    { schema: { params: userParamsSchema, response: { 204: emptyResponseSchema } } },
    async ({ userId, params }, reply) => {
      await removeFriend(context, userId, params.userId);
      return reply.status(204).send();
    },
  );
};
