import { millisecondsInMinute } from "date-fns/constants";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import { randomInt } from "node:crypto";
import type { ServerContext } from "../../common/context";
import { BadRequestError, ServiceUnavailableError } from "../../common/errors";
import { computeKeyedHash } from "../../common/keyedHash";
import type { QueryRunner } from "../../data/database";
import { verificationCodes } from "./tables";

const CODE_LIFETIME_MIN = 10;
const MAX_ATTEMPT_COUNT = 5;

/** `recipient` identifies what `code` proves: an email address, or a user id and phone number. */
type CodeClaim = { recipient: string; code: string };

function hashClaim(appSecret: string, { recipient, code }: CodeClaim) {
  return {
    recipientHash: computeKeyedHash(appSecret, "code-recipient", recipient),
    codeHash: computeKeyedHash(appSecret, "code", `${recipient}:${code}`),
  };
}

function createInvalidCodeError(): BadRequestError {
  const message = "That code is wrong or has expired. Check it, or ask for a new one.";
  return new BadRequestError("invalid_code", message, "code");
}

/** Replaces the code of `recipient` and mails the new one to `mailAddress`. */
export async function sendVerificationCode(
  { db, appSecret, clock, mailer, log }: ServerContext,
  { recipient, mailAddress }: { recipient: string; mailAddress: string },
): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const row = {
    ...hashClaim(appSecret, { recipient, code }),
    attemptCount: 0,
    expiresAt: new Date(clock.getTimeMs() + CODE_LIFETIME_MIN * millisecondsInMinute),
  };
  await db
    .insert(verificationCodes)
    .values(row)
    .onConflictDoUpdate({ target: verificationCodes.recipientHash, set: row });

  try {
    await mailer.sendMail({
      to: mailAddress,
      subject: `${code} is your Unlatch code`,
      text: `Your Unlatch code is ${code}. It works for ${CODE_LIFETIME_MIN} minutes. If you didn't ask for it, you can ignore this message.`,
    });
  } catch (error) {
    log.error({ err: error }, "Verification code delivery failed");
    const message = "We couldn't send the code. Check what you typed and try again.";
    throw new ServiceUnavailableError("delivery_failed", message);
  }
}

/**
 * Counts an attempt and, if `claim` is valid, runs `action` in the transaction that deletes the
 * code. The code stays usable when `action` rejects.
 */
export async function redeemVerificationCode<Result>(
  { db, appSecret, clock }: ServerContext,
  claim: CodeClaim,
  action: (transaction: QueryRunner) => Promise<Result>,
): Promise<Result> {
  const { recipientHash, codeHash } = hashClaim(appSecret, claim);
  const matchesRecipient = eq(verificationCodes.recipientHash, recipientHash);

  // One statement checks and increments the count, so concurrent attempts cannot exceed the limit.
  const [stored] = await db
    .update(verificationCodes)
    .set({ attemptCount: sql`${verificationCodes.attemptCount} + 1` })
    .where(
      and(
        matchesRecipient,
        lt(verificationCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(verificationCodes.expiresAt, new Date(clock.getTimeMs())),
      ),
    )
    .returning({ codeHash: verificationCodes.codeHash });
  if (stored?.codeHash !== codeHash) throw createInvalidCodeError();

  return db.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .delete(verificationCodes)
      .where(and(matchesRecipient, eq(verificationCodes.codeHash, codeHash)));
    if (rowCount === 0) throw createInvalidCodeError();
    return action(transaction);
  });
}
