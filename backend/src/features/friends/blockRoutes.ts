import { emptyResponseSchema } from "@unlatch/core/contract/fields";
import { peopleSchema, userParamsSchema } from "@unlatch/core/contract/friends";
import type { FeaturePlugin } from "../../common/context";
import { blockPerson, listBlockedPeople, unblockPerson } from "./blockService";

const actionSchema = { params: userParamsSchema, response: { 204: emptyResponseSchema } };

export const blockRoutes: FeaturePlugin = async (app, { context }) => {
  app.get("/blocks", { schema: { response: { 200: peopleSchema } } }, async ({ userId }) => ({
    people: await listBlockedPeople(context, userId),
  }));

  app.put("/blocks/:userId", { schema: actionSchema }, async ({ userId, params }, reply) => {
    await blockPerson(context, userId, params.userId);
    return reply.status(204).send();
  });

  app.delete("/blocks/:userId", { schema: actionSchema }, async ({ userId, params }, reply) => {
    await unblockPerson(context, userId, params.userId);
    return reply.status(204).send();
  });
};
