import { millisecondsInMinute } from "date-fns/constants";
import { and, eq, gt } from "drizzle-orm";
import { randomBytes } from "node:crypto";
import type { ServerContext } from "../../../common/context";
import { computeKeyedHash } from "../../../common/keyedHash";
import { appleNonces } from "../tables";

const NONCE_LIFETIME_MS = 10 * millisecondsInMinute;

function hashNonce(appSecret: string, nonce: string): string {
  return computeKeyedHash(appSecret, "apple-nonce", nonce);
}

export async function issueNonce({ db, appSecret, clock }: ServerContext): Promise<string> {
  const nonce = randomBytes(32).toString("base64url");
  await db.insert(appleNonces).values({
    nonceHash: hashNonce(appSecret, nonce),
    expiresAt: new Date(clock.getTimeMs() + NONCE_LIFETIME_MS),
  });
  return nonce;
}

/** Deletes `nonce` and returns whether it was valid. */
export async function consumeNonce(
  { db, appSecret, clock }: ServerContext,
  nonce: string,
): Promise<boolean> {
  const { rowCount } = await db
    .delete(appleNonces)
    .where(
      and(
        eq(appleNonces.nonceHash, hashNonce(appSecret, nonce)),
        gt(appleNonces.expiresAt, new Date(clock.getTimeMs())),
      ),
    );
  return rowCount === 1;
}
