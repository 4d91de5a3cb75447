import { emptyResponseSchema } from "@unlatch/core/contract/fields";
import { profileSchema, profileUpdateSchema } from "@unlatch/core/contract/users";
import type { FeaturePlugin } from "../../common/context";
import { phoneRoutes } from "./phoneRoutes";
import { deleteAccount, getProfile, updateProfile } from "./profileService";

export const userRoutes: FeaturePlugin = async (app, { context }) => {
  app.register(phoneRoutes, { context });

  app.get("/me", { schema: { response: { 200: profileSchema } } }, ({ userId }) =>
    getProfile(context, userId),
  );

  app.patch(
    "/me",
    { schema: { body: profileUpdateSchema, response: { 200: profileSchema } } },
    async ({ userId, body }) => {
      await updateProfile(context, userId, body);
      return getProfile(context, userId);
    },
  );

  app.delete(
    "/me",
    { schema: { response: { 204: emptyResponseSchema } } },
    async ({ userId }, reply) => {
      await deleteAccount(context, userId);
      return reply.status(204).send();
    },
  );
};
