import { eq } from "drizzle-orm";
import { hash } from "node:crypto";
import type { ServerContext } from "../../common/context";
import { ServiceUnavailableError } from "../../common/errors";
import { lockKey } from "../../data/advisoryLock";
import { redeemVerificationCode, sendVerificationCode } from "../auth/verificationCodes";
import { computeStoredPhoneHash } from "./phoneHash";
import { users } from "./tables";

function formatRecipient(userId: string, phoneNumber: string): string {
  return `${userId}:${phoneNumber}`;
}

export function requireSmsDomain({ smsDomain }: ServerContext): string {
  if (smsDomain) return smsDomain;
  throw new ServiceUnavailableError("sms_not_configured", "Phone numbers can't be added yet.");
}

export function sendPhoneCode(
  context: ServerContext,
  userId: string,
  phoneNumber: string,
): Promise<void> {
  return sendVerificationCode(context, {
    recipient: formatRecipient(userId, phoneNumber),
    mailAddress: `${phoneNumber}@${requireSmsDomain(context)}`,
  });
}

/** Takes the number from any earlier owner, because carriers reassign numbers. */
export function verifyPhoneNumber(
  context: ServerContext,
  userId: string,
  { phoneNumber, code }: { phoneNumber: string; code: string },
): Promise<void> {
  const recipient = formatRecipient(userId, phoneNumber);
  const phoneHash = computeStoredPhoneHash(context.appSecret, hash("sha256", phoneNumber));
  return redeemVerificationCode(context, { recipient, code }, async (transaction) => {
    await lockKey(transaction, phoneHash);
    await transaction.update(users).set({ phoneHash: null }).where(eq(users.phoneHash, phoneHash));
    await transaction.update(users).set({ phoneHash }).where(eq(users.id, userId));
  });
}

export async function removePhoneNumber({ db }: ServerContext, userId: string): Promise<void> {
  await db.update(users).set({ phoneHash: null }).where(eq(users.id, userId));
}
