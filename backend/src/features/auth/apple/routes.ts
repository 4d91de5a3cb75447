import {
  appleNonceResponseSchema,
  appleSignInRequestSchema,
  tokenResponseSchema,
} from "@unlatch/core/contract/auth";
import type { FeaturePlugin } from "../../../common/context";
import { createRateLimiter } from "../../../common/rateLimiter";
import { AUTH_RATE_LIMITS } from "../rateLimits";
import { logInWithApple, requireAppleAuth } from "./appleSignInService";
import { issueNonce } from "./nonces";
import { startRevocationWorker } from "./refreshTokens";

export const appleAuthRoutes: FeaturePlugin = async (app, { context }) => {
  const signInsPerIp = createRateLimiter(context, AUTH_RATE_LIMITS.signInsPerIp);
  await startRevocationWorker(context);

  app.post(
    "/auth/apple/nonce",
    { schema: { response: { 200: appleNonceResponseSchema } } },
    async ({ ip }) => {
      requireAppleAuth(context);
      await signInsPerIp.consumePoints(ip);
      return { nonce: await issueNonce(context) };
    },
  );

  app.post(
    "/auth/apple",
    { schema: { body: appleSignInRequestSchema, response: { 200: tokenResponseSchema } } },
    async ({ ip, body }) => {
      await signInsPerIp.consumePoints(ip);
      return logInWithApple(context, body);
    },
  );
};
