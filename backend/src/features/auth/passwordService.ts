import * as argon2 from "@node-rs/argon2";
import type { LoginRequest, NewPasswordRequest, TokenResponse } from "@unlatch/core/contract/auth";
import { and, eq } from "drizzle-orm";
import type { ServerContext } from "../../common/context";
import { ConflictError, NotFoundError, UnauthorizedError } from "../../common/errors";
import { createUser } from "../users/createUser";
import { passwordCredentials } from "./tables";
import { issueToken, revokeUserTokens } from "./tokens";
import { redeemVerificationCode } from "./verificationCodes";

function createInvalidLoginError(): UnauthorizedError {
  return new UnauthorizedError("invalid_credentials", "That email or password is wrong.");
}

// Registration and reset disclose whether an account exists only after the code is verified.

export function registerAccount(
  context: ServerContext,
  { email, password, code }: NewPasswordRequest,
): Promise<TokenResponse> {
  return redeemVerificationCode(context, { recipient: email, code }, async (transaction) => {
    const nowMs = context.clock.getTimeMs();
    const userId = await createUser(transaction, new Date(nowMs));
    const { rowCount } = await transaction
      .insert(passwordCredentials)
      .values({ userId, email, passwordHash: await argon2.hash(password) })
      .onConflictDoNothing();
    if (rowCount === 0) {
      const message = "This email already has an account. Sign in, or reset your password.";
      throw new ConflictError("email_taken", message, "email");
    }
    return { userId, token: await issueToken(transaction, userId, nowMs) };
  });
}

/** Sets a new password and revokes every earlier token of the account. */
export function resetPassword(
  context: ServerContext,
  { email, password, code }: NewPasswordRequest,
): Promise<TokenResponse> {
  return redeemVerificationCode(context, { recipient: email, code }, async (transaction) => {
    const [credential] = await transaction
      .update(passwordCredentials)
      .set({ passwordHash: await argon2.hash(password) })
      .where(eq(passwordCredentials.email, email))
      .returning({ userId: passwordCredentials.userId });
    if (!credential) {
      const message = "This email has no account yet. Create one instead.";
      throw new NotFoundError("unknown_email", message, "email");
    }
    const { userId } = credential;
    await revokeUserTokens(transaction, userId);
    return { userId, token: await issueToken(transaction, userId, context.clock.getTimeMs()) };
  });
}

export async function logInWithPassword(
  { db, clock }: ServerContext,
  { email, password }: LoginRequest,
): Promise<TokenResponse> {
  const matchesEmail = eq(passwordCredentials.email, email);
  const [credential] = await db.select().from(passwordCredentials).where(matchesEmail);
  if (!credential) {
    // Hashing costs as much as verifying, so the response time does not reveal an unknown email.
    await argon2.hash(password);
    throw createInvalidLoginError();
  }
  const { userId, passwordHash } = credential;
  if (!(await argon2.verify(passwordHash, password))) throw createInvalidLoginError();

  return db.transaction(async (transaction) => {
    // The row lock orders this login against a concurrent reset, which must revoke its token.
    const [unchangedCredential] = await transaction
      .select()
      .from(passwordCredentials)
      .where(and(matchesEmail, eq(passwordCredentials.passwordHash, passwordHash)))
      .for("share");
    if (!unchangedCredential) throw createInvalidLoginError();
    return { userId, token: await issueToken(transaction, userId, clock.getTimeMs()) };
  });
}
