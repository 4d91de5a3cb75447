import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { eq } from "drizzle-orm";
import type { ServerContext } from "../../../common/context";
import { recordReport } from "../recordReport";
import type { GooglePlaySettings } from "../services";
import { voidedPurchasePolls } from "../tables";
import type { PlayClient } from "./playClient";
import { createVoidedReport } from "./reports";

const QUEUE_NAME = "google-play-voided-purchases";
const POLL_SCHEDULE = "*/15 * * * *";
// Google filters on when it noticed a refund, by its own clock, so consecutive polls overlap.
const POLL_OVERLAP_MS = millisecondsInDay;
// Google rejects a start time more than 30 days ago.
const MAX_LOOKBACK_MS = 30 * millisecondsInDay - millisecondsInHour;

/** Revokes the purchases voided since the last poll. A failure leaves the cursor unchanged. */
export async function revokeVoidedPurchases(
  { db, clock }: ServerContext,
  client: PlayClient,
  packageName: string,
): Promise<void> {
  const polledAt = new Date(clock.getTimeMs());
  const [lastPoll] = await db
    .select()
    .from(voidedPurchasePolls)
    .where(eq(voidedPurchasePolls.packageName, packageName));
  const startTimeMs = Math.max(
    polledAt.getTime() - MAX_LOOKBACK_MS,
    lastPoll ? lastPoll.polledAt.getTime() - POLL_OVERLAP_MS : 0,
  );

  for await (const purchaseToken of client.listVoidedTokens(startTimeMs)) {
    await recordReport(db, createVoidedReport(purchaseToken), null);
  }
  await db
    .insert(voidedPurchasePolls)
    .values({ packageName, polledAt })
    .onConflictDoUpdate({ target: voidedPurchasePolls.packageName, set: { polledAt } });
}

export async function scheduleVoidedPurchasePolls(
  context: ServerContext,
  client: PlayClient,
  { packageName }: GooglePlaySettings,
): Promise<void> {
  const { jobs, log } = context;
  await jobs.createQueue(QUEUE_NAME);
  await jobs.schedule(QUEUE_NAME, POLL_SCHEDULE);
  await jobs.work(QUEUE_NAME, () =>
    revokeVoidedPurchases(context, client, packageName).catch((error) =>
      log.warn({ err: error }, "Reading voided purchases failed; the next poll repeats it"),
    ),
  );
}
