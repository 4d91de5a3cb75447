import { eq, isNull } from "drizzle-orm";
import { compactDecrypt, CompactEncrypt } from "jose";
import { hkdfSync } from "node:crypto";
import type { ServerContext } from "../../../common/context";
import type { QueryRunner } from "../../../data/database";
import { appleRefreshTokens } from "../tables";
import type { AppleAuthClient } from "./appleAuthClient";

const REVOCATION_QUEUE = "revoke-apple-tokens";

function deriveEncryptionKey(appSecret: string): Uint8Array {
  return new Uint8Array(hkdfSync("sha256", appSecret, "", "apple-refresh-token", 32));
}

export async function saveRefreshToken(
  db: QueryRunner,
  appSecret: string,
  { userId, refreshToken }: { userId: string; refreshToken: string },
): Promise<void> {
  const encryptedToken = await new CompactEncrypt(Buffer.from(refreshToken))
    .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
    .encrypt(deriveEncryptionKey(appSecret));
  await db
    .insert(appleRefreshTokens)
    .values({ userId, encryptedToken })
    .onConflictDoUpdate({ target: appleRefreshTokens.userId, set: { encryptedToken } });
}

/** Revokes the tokens of deleted accounts. A token that fails stays stored for the next run. */
async function revokeOrphanedTokens(
  { db, appSecret, log }: ServerContext,
  appleAuth: AppleAuthClient,
): Promise<void> {
  const rows = await db.select().from(appleRefreshTokens).where(isNull(appleRefreshTokens.userId));
  for (const { id, encryptedToken } of rows) {
    try {
      const { plaintext } = await compactDecrypt(encryptedToken, deriveEncryptionKey(appSecret));
      await appleAuth.revokeRefreshToken(Buffer.from(plaintext).toString());
      await db.delete(appleRefreshTokens).where(eq(appleRefreshTokens.id, id));
    } catch (error) {
      log.warn({ err: error }, "Apple token revocation failed");
    }
  }
}

export async function startRevocationWorker(context: ServerContext): Promise<void> {
  const { jobs, appleAuth } = context;
  if (!appleAuth) return;
  await jobs.createQueue(REVOCATION_QUEUE);
  await jobs.schedule(REVOCATION_QUEUE, "*/15 * * * *");
  await jobs.work(REVOCATION_QUEUE, () => revokeOrphanedTokens(context, appleAuth));
}

/** Queues a run ahead of the schedule. It never rejects, because the scheduled run follows. */
export async function requestRevocationRun({ jobs, appleAuth, log }: ServerContext): Promise<void> {
  if (!appleAuth) return;
  try {
    await jobs.send(REVOCATION_QUEUE, {});
  } catch (error) {
    log.warn({ err: error }, "Could not queue Apple token revocation");
  }
}
