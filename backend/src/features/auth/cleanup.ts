import { lte } from "drizzle-orm";
import type { ServerContext } from "../../common/context";
import { accessTokens, appleNonces, verificationCodes } from "./tables";

const CLEANUP_QUEUE = "delete-expired-credentials";

export async function deleteExpiredCredentials({ db, clock }: ServerContext): Promise<void> {
  const now = new Date(clock.getTimeMs());
  for (const table of [verificationCodes, appleNonces, accessTokens]) {
    await db.delete(table).where(lte(table.expiresAt, now));
  }
}

export async function startCleanupWorker(context: ServerContext): Promise<void> {
  const { jobs } = context;
  await jobs.createQueue(CLEANUP_QUEUE);
  await jobs.schedule(CLEANUP_QUEUE, "0 * * * *");
  await jobs.work(CLEANUP_QUEUE, { pollingIntervalSeconds: 60 }, () =>
    deleteExpiredCredentials(context),
  );
}
