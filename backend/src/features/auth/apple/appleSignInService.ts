import type { AppleSignInRequest, TokenResponse } from "@unlatch/core/contract/auth";
import { eq } from "drizzle-orm";
import type { ServerContext } from "../../../common/context";
import { ServiceUnavailableError, UnauthorizedError } from "../../../common/errors";
import { lockKey } from "../../../data/advisoryLock";
import type { QueryRunner } from "../../../data/database";
import { createUser } from "../../users/createUser";
import { appleIdentities } from "../tables";
import { issueToken } from "../tokens";
import type { AppleAuthClient } from "./appleAuthClient";
import { consumeNonce } from "./nonces";
import { saveRefreshToken } from "./refreshTokens";

export function requireAppleAuth({ appleAuth }: ServerContext): AppleAuthClient {
  if (appleAuth) return appleAuth;
  const message = "Sign in with Apple isn't available. Use your email instead.";
  throw new ServiceUnavailableError("apple_sign_in_not_configured", message);
}

function createInvalidCredentialError(): UnauthorizedError {
  const message = "Apple couldn't confirm that it's you. Try again.";
  return new UnauthorizedError("invalid_apple_credential", message);
}

async function verifyCredential(
  context: ServerContext,
  { identityToken, authorizationCode, nonce }: AppleSignInRequest,
): Promise<{ subject: string; refreshToken: string }> {
  const appleAuth = requireAppleAuth(context);
  function throwUnavailableError(error: unknown): never {
    context.log.error({ err: error }, "Request to Apple's authorization server failed");
    throw new ServiceUnavailableError("apple_unavailable", "We can't reach Apple. Try again soon.");
  }

  const identity = await appleAuth.verifyIdentityToken(identityToken).catch(throwUnavailableError);
  if (identity?.nonce !== nonce) throw createInvalidCredentialError();
  if (!(await consumeNonce(context, nonce))) throw createInvalidCredentialError();

  const refreshToken = await appleAuth
    .exchangeAuthorizationCode(authorizationCode, identity.subject)
    .catch(throwUnavailableError);
  if (refreshToken === null) throw createInvalidCredentialError();
  return { subject: identity.subject, refreshToken };
}

/** Accounts are keyed on `subject` alone. The email claim is never read, so none is merged by it. */
async function findOrCreateUser(
  transaction: QueryRunner,
  subject: string,
  nowMs: number,
): Promise<string> {
  await lockKey(transaction, subject);
  const [identity] = await transaction
    .select()
    .from(appleIdentities)
    .where(eq(appleIdentities.subject, subject));
  if (identity) return identity.userId;

  const userId = await createUser(transaction, new Date(nowMs));
  await transaction.insert(appleIdentities).values({ userId, subject });
  return userId;
}

export async function logInWithApple(
  context: ServerContext,
  request: AppleSignInRequest,
): Promise<TokenResponse> {
  const { subject, refreshToken } = await verifyCredential(context, request);
  const nowMs = context.clock.getTimeMs();
  return context.db.transaction(async (transaction) => {
    const userId = await findOrCreateUser(transaction, subject, nowMs);
    await saveRefreshToken(transaction, context.appSecret, { userId, refreshToken });
    return { userId, token: await issueToken(transaction, userId, nowMs) };
  });
}
