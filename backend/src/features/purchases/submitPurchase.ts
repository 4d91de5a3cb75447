import type { PurchaseRequest, PurchaseResponse } from "@unlatch/core/contract/purchases";
import { secondsInHour } from "date-fns/constants";
import type { ServerContext } from "../../common/context";
import { createRateLimiter } from "../../common/rateLimiter";
import { createAppStoreVerifier } from "./apple/appStoreVerifier";
import { readTransactionReport } from "./apple/reports";
import { StoreNotConfiguredError } from "./errors";
import { createPlayClient } from "./google/playClient";
import { startSettlementWorker } from "./google/settlement";
import { scheduleVoidedPurchasePolls } from "./google/voidedPurchases";
import type { Claim, Purchase } from "./purchaseState";
import { recordReport } from "./recordReport";
import type { AppStoreSettings, GooglePlaySettings } from "./services";

// Per user. Each request uses the app's daily quota at Google; Apple's proofs verify locally.
const GOOGLE_PLAY_LIMIT = { name: "google-play", points: 120, durationSeconds: secondsInHour };

type ProofRecorder = (proof: string, claim: Claim) => Promise<Purchase>;

function createAppleRecorder(context: ServerContext, settings: AppStoreSettings): ProofRecorder {
  const verifier = createAppStoreVerifier(settings);
  return async (proof, claim) =>
    recordReport(context.db, await readTransactionReport(verifier, proof), claim);
}

async function createGoogleRecorder(
  context: ServerContext,
  settings: GooglePlaySettings,
): Promise<ProofRecorder> {
  const client = createPlayClient(settings, context.clock);
  const limiter = createRateLimiter(context, GOOGLE_PLAY_LIMIT);
  const recordPlayPurchase = await startSettlementWorker(context, client, settings);
  await scheduleVoidedPurchasePolls(context, client, settings);
  return async (proof, claim) => {
    await limiter.consumePoints(claim.userId);
    return recordPlayPurchase(proof, claim);
  };
}

function getStatusForUser(purchase: Purchase, userId: string): PurchaseResponse["status"] {
  if (purchase.status === "revoked") return "revoked";
  if (purchase.status === "pending") return "pending";
  return purchase.userId === userId ? "granted" : "ownedByOtherAccount";
}

/** Returns the handler of `POST /purchases`. Starts Google Play's jobs if it has settings. */
export async function createPurchaseSubmitter(
  context: ServerContext,
): Promise<(userId: string, request: PurchaseRequest) => Promise<PurchaseResponse>> {
  const recorders = {
    apple: context.appStore && createAppleRecorder(context, context.appStore),
    google: context.googlePlay && (await createGoogleRecorder(context, context.googlePlay)),
  };

  return async (userId, { store, productId, proof, intent, intentAgeSeconds = 0 }) => {
    const recordProof = recorders[store];
    if (!recordProof) throw new StoreNotConfiguredError();
    const tappedAt =
      intent === "sync" ? null : new Date(context.clock.getTimeMs() - intentAgeSeconds * 1000);
    const purchase = await recordProof(proof, { userId, tappedAt });
    return {
      productId: purchase.productId ?? productId,
      status: getStatusForUser(purchase, userId),
    };
  };
}
