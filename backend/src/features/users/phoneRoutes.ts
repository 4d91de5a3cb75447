import { emptyResponseSchema } from "@unlatch/core/contract/fields";
import {
  phoneCodeRequestSchema,
  phoneVerificationRequestSchema,
} from "@unlatch/core/contract/users";
import type { FeaturePlugin } from "../../common/context";
import { createRateLimiter } from "../../common/rateLimiter";
import { AUTH_RATE_LIMITS } from "../auth/rateLimits";
import {
  removePhoneNumber,
  requireSmsDomain,
  sendPhoneCode,
  verifyPhoneNumber,
} from "./phoneService";

export const phoneRoutes: FeaturePlugin = async (app, { context }) => {
  const smsPerIp = createRateLimiter(context, AUTH_RATE_LIMITS.smsPerIp);
  const smsPerUser = createRateLimiter(context, AUTH_RATE_LIMITS.smsPerUser);
  const smsPerNumber = createRateLimiter(context, AUTH_RATE_LIMITS.smsPerNumber);

  app.post(
    "/me/phone/code",
    { schema: { body: phoneCodeRequestSchema, response: { 202: emptyResponseSchema } } },
    async ({ ip, userId, body: { phoneNumber } }, reply) => {
      requireSmsDomain(context);
      await smsPerUser.consumePoints(userId);
      await smsPerIp.consumePoints(ip);
      await smsPerNumber.consumePoints(phoneNumber);
      await sendPhoneCode(context, userId, phoneNumber);
      return reply.status(202).send();
    },
  );

  app.put(
    "/me/phone",
    { schema: { body: phoneVerificationRequestSchema, response: { 204: emptyResponseSchema } } },
    async ({ userId, body }, reply) => {
      requireSmsDomain(context);
      await verifyPhoneNumber(context, userId, body);
      return reply.status(204).send();
    },
  );

  app.delete(
    "/me/phone",
    { schema: { response: { 204: emptyResponseSchema } } },
    async ({ userId }, reply) => {
      await removePhoneNumber(context, userId);
      return reply.status(204).send();
    },
  );
};
