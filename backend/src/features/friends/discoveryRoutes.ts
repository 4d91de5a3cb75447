import {
  contactMatchRequestSchema,
  contactMatchResponseSchema,
  peopleSchema,
  peopleSearchSchema,
} from "@unlatch/core/contract/friends";
import { secondsInDay, secondsInMinute } from "date-fns/constants";
import type { FeaturePlugin } from "../../common/context";
import { createRateLimiter } from "../../common/rateLimiter";
import { matchPhoneHashes, searchPeople } from "./discoveryService";

const SEARCH_LIMIT = { name: "search", points: 100, durationSeconds: 10 * secondsInMinute };
// One point per number, since the risk is enumerating phone numbers.
const CONTACT_MATCH_LIMIT = { name: "contacts", points: 20_000, durationSeconds: secondsInDay };

export const discoveryRoutes: FeaturePlugin = async (app, { context }) => {
  const searchLimiter = createRateLimiter(context, SEARCH_LIMIT);
  const contactMatchLimiter = createRateLimiter(context, CONTACT_MATCH_LIMIT);

  app.get(
    "/people",
    { schema: { querystring: peopleSearchSchema, response: { 200: peopleSchema } } },
    async ({ userId, query }) => {
      await searchLimiter.consumePoints(userId);
      return { people: await searchPeople(context, userId, query.username) };
    },
  );

  app.post(
    "/contacts/match",
    { schema: { body: contactMatchRequestSchema, response: { 200: contactMatchResponseSchema } } },
    async ({ userId, body }) => {
      await contactMatchLimiter.consumePoints(userId, body.phoneHashes.length);
      return { matches: await matchPhoneHashes(context, userId, body.phoneHashes) };
    },
  );
};
