import {
  codeRequestSchema,
  loginRequestSchema,
  newPasswordRequestSchema,
  tokenResponseSchema,
} from "@unlatch/core/contract/auth";
import { emptyResponseSchema } from "@unlatch/core/contract/fields";
import type { FeaturePlugin } from "../../common/context";
import { createRateLimiter } from "../../common/rateLimiter";
import { startCleanupWorker } from "./cleanup";
import { logInWithPassword, registerAccount, resetPassword } from "./passwordService";
import { AUTH_RATE_LIMITS } from "./rateLimits";
import { revokeRequestToken } from "./tokens";
import { sendVerificationCode } from "./verificationCodes";

export const authRoutes: FeaturePlugin = async (app, { context }) => {
  const codesPerIp = createRateLimiter(context, AUTH_RATE_LIMITS.codesPerIp);
  const codesPerEmail = createRateLimiter(context, AUTH_RATE_LIMITS.codesPerEmail);
  const dailyCodesPerEmail = createRateLimiter(context, AUTH_RATE_LIMITS.dailyCodesPerEmail);
  const signInsPerIp = createRateLimiter(context, AUTH_RATE_LIMITS.signInsPerIp);
  const loginsPerEmailAndIp = createRateLimiter(context, AUTH_RATE_LIMITS.loginsPerEmailAndIp);
  const loginsPerEmail = createRateLimiter(context, AUTH_RATE_LIMITS.loginsPerEmail);
  await startCleanupWorker(context);

  async function resetLoginLimits(email: string, ip: string): Promise<void> {
    await loginsPerEmailAndIp.resetPoints(`${email} ${ip}`);
    await loginsPerEmail.resetPoints(email);
  }

  app.post(
    "/auth/code",
    { schema: { body: codeRequestSchema, response: { 202: emptyResponseSchema } } },
    async ({ ip, body: { email } }, reply) => {
      await codesPerIp.consumePoints(ip);
      await codesPerEmail.consumePoints(email);
      await dailyCodesPerEmail.consumePoints(email);
      await sendVerificationCode(context, { recipient: email, mailAddress: email });
      return reply.status(202).send();
    },
  );

  app.post(
    "/auth/register",
    { schema: { body: newPasswordRequestSchema, response: { 200: tokenResponseSchema } } },
    async ({ ip, body }) => {
      await signInsPerIp.consumePoints(ip);
      return registerAccount(context, body);
    },
  );

  app.post(
    "/auth/reset",
    { schema: { body: newPasswordRequestSchema, response: { 200: tokenResponseSchema } } },
    async ({ ip, body }) => {
      await signInsPerIp.consumePoints(ip);
      const response = await resetPassword(context, body);
      await resetLoginLimits(body.email, ip);
      return response;
    },
  );

  app.post(
    "/auth/login",
    { schema: { body: loginRequestSchema, response: { 200: tokenResponseSchema } } },
    async ({ ip, body }) => {
      await signInsPerIp.consumePoints(ip);
      await loginsPerEmailAndIp.consumePoints(`${body.email} ${ip}`);
      await loginsPerEmail.consumePoints(body.email);
      const response = await logInWithPassword(context, body);
      await resetLoginLimits(body.email, ip);
      return response;
    },
  );
};

export const logoutRoutes: FeaturePlugin = async (app, { context }) => {
  app.post(
    "/auth/logout",
    { schema: { response: { 204: emptyResponseSchema } } },
    async (request, reply) => {
      await revokeRequestToken(context.db, request);
      return reply.status(204).send();
    },
  );
};
