import { secondsInDay } from "date-fns/constants";
import { hash } from "node:crypto";
import type PgBoss from "pg-boss";
import type { ServerContext } from "../../../common/context";
import { BadRequestError } from "../../../common/errors";
import { StoreUnavailableError } from "../errors";
import type { Claim, Purchase } from "../purchaseState";
import { recordReport } from "../recordReport";
import type { GooglePlaySettings } from "../services";
import type { PlayClient, ProductPurchase } from "./playClient";
import { createPurchaseReport } from "./reports";

/** Each job repeats until its purchase is acknowledged, cancelled or rejected by Google. */
const QUEUE_NAME = "google-play-settlement";
// Longer than a pending payment plus the three days that Google allows for the acknowledgement.
const RETRY_PERIOD_DAYS = 30;

type SettlementJob = PgBoss.Job<{ purchaseToken: string }>;

/** Verifies and records `purchaseToken`, and leaves the remaining steps to a durable job. */
export type PlayPurchaseRecorder = (purchaseToken: string, claim: Claim) => Promise<Purchase>;

function isSettled(purchase: ProductPurchase): boolean {
  return (
    purchase.purchaseStateContext.purchaseState === "CANCELLED" ||
    purchase.acknowledgementState === "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
  );
}

export async function startSettlementWorker(
  { db, jobs, log }: ServerContext,
  client: PlayClient,
  { retryDelaySeconds }: GooglePlaySettings,
): Promise<PlayPurchaseRecorder> {
  async function enqueueJob(
    purchaseToken: string,
    status: Purchase["status"] | "unverified",
  ): Promise<void> {
    const options = {
      // A derived id makes a repeated request a no-op. It includes `status`, so that a job that
      // ended on a rejected token does not suppress the one for a later, successful verification.
      id: hash("sha256", `${status}:${purchaseToken}`).slice(0, 32),
      retryDelay: retryDelaySeconds,
      retryLimit: Math.ceil((RETRY_PERIOD_DAYS * secondsInDay) / retryDelaySeconds),
      retentionDays: RETRY_PERIOD_DAYS,
      expireInSeconds: 60,
    };
    await jobs.send(QUEUE_NAME, { purchaseToken }, options);
  }

  async function settlePurchase(purchaseToken: string): Promise<Purchase["status"]> {
    const playPurchase = await client.getPurchase(purchaseToken);
    const report = createPurchaseReport(purchaseToken, playPurchase);
    const { status } = await recordReport(db, report, null);
    if (status === "active" && !isSettled(playPurchase)) {
      await client.acknowledgePurchase(report.productId, purchaseToken);
    }
    return status;
  }

  // Fails the job by id instead of throwing, which would fail its whole batch.
  async function runJob(job: SettlementJob): Promise<void> {
    try {
      const status = await settlePurchase(job.data.purchaseToken);
      if (status === "pending") await jobs.fail(QUEUE_NAME, job.id, { status });
    } catch (error) {
      log.warn({ err: error, jobId: job.id }, "Google Play settlement failed");
      const isPermanent = error instanceof BadRequestError;
      if (!isPermanent) await jobs.fail(QUEUE_NAME, job.id);
    }
  }

  await jobs.createQueue(QUEUE_NAME);
  const workerId = await jobs.work(QUEUE_NAME, { batchSize: 10 }, (batch: SettlementJob[]) =>
    Promise.all(batch.map(runJob)),
  );

  return async (purchaseToken, claim) => {
    const playPurchase = await client.getPurchase(purchaseToken).catch(async (error) => {
      if (error instanceof StoreUnavailableError) await enqueueJob(purchaseToken, "unverified");
      throw error;
    });
    const report = createPurchaseReport(purchaseToken, playPurchase);
    // Enqueued first, so that a crash cannot leave a granted purchase without a job.
    if (!isSettled(playPurchase)) await enqueueJob(purchaseToken, report.status);
    const purchase = await recordReport(db, report, claim);
    jobs.notifyWorker(workerId);
    return purchase;
  };
}
