import { millisecondsInDay } from "date-fns/constants";
import { eq } from "drizzle-orm";
import type { FastifyRequest, onRequestAsyncHookHandler } from "fastify";
import { hash, randomBytes } from "node:crypto";
import type { ServerContext } from "../../common/context";
import { UnauthorizedError } from "../../common/errors";
import type { QueryRunner } from "../../data/database";
import { accessTokens } from "./tables";
import { createTokenLookup } from "./tokenLookup";

declare module "fastify" {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- declaration merging
  interface FastifyRequest {
    /** Set on authenticated routes. */
    userId: string;
    /** Set on authenticated routes. Read with the token, which saves those routes a query. */
    userTimezone: string;
  }
}

// Counted from the last use, so that background uploads keep a token valid.
const TOKEN_LIFETIME_MS = 365 * millisecondsInDay;
const RENEWAL_INTERVAL_MS = 7 * millisecondsInDay;

function hashToken(token: string): string {
  return hash("sha256", token, "base64url");
}

function hashRequestToken(request: FastifyRequest): string {
  return hashToken(request.headers.authorization?.replace(/^Bearer /i, "") ?? "");
}

export function createInvalidTokenError(): UnauthorizedError {
  return new UnauthorizedError("invalid_token", "Sign in again to continue.");
}

export async function issueToken(db: QueryRunner, userId: string, nowMs: number): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  const expiresAt = new Date(nowMs + TOKEN_LIFETIME_MS);
  await db.insert(accessTokens).values({ tokenHash: hashToken(token), userId, expiresAt });
  return token;
}

export async function revokeRequestToken(db: QueryRunner, request: FastifyRequest): Promise<void> {
  await db.delete(accessTokens).where(eq(accessTokens.tokenHash, hashRequestToken(request)));
}

export async function revokeUserTokens(db: QueryRunner, userId: string): Promise<void> {
  await db.delete(accessTokens).where(eq(accessTokens.userId, userId));
}

export function createAuthenticationHook({ db, clock }: ServerContext): onRequestAsyncHookHandler {
  const findToken = createTokenLookup(db);

  return async (request) => {
    const tokenHash = hashRequestToken(request);
    const token = await findToken(tokenHash);
    const nowMs = clock.getTimeMs();
    if (!token || token.expiresAt.getTime() <= nowMs) throw createInvalidTokenError();
    request.userId = token.userId;
    request.userTimezone = token.timezone;

    const expiresAt = new Date(nowMs + TOKEN_LIFETIME_MS);
    if (expiresAt.getTime() - token.expiresAt.getTime() > RENEWAL_INTERVAL_MS) {
      await db.update(accessTokens).set({ expiresAt }).where(eq(accessTokens.tokenHash, tokenHash));
    }
  };
}
