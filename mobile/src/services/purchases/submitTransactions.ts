import { ApiError } from "@/api/apiError";
import { postPurchase } from "@/api/purchases";
import type { StoreTransaction } from "@/ports/billing";
import type { ProfileService } from "@/services/profile/profileService";
import type { AccountContext } from "@/services/types";
import type { ProductId } from "@unlatch/core/catalog/products";
import type { PurchaseResponse } from "@unlatch/core/contract/purchases";
import { secondsInYear } from "date-fns/constants";
import type { JournalEntries, JournalEntry } from "./journal";
import { waitForStore } from "./storeTimeout";

export type CatalogTransaction = StoreTransaction & { productId: ProductId };

export type Submission = {
  transaction: CatalogTransaction;
  /** A retry can change `unconfirmed`. `rejected` means that the backend refused the proof. */
  status: PurchaseResponse["status"] | "unconfirmed" | "rejected";
  error?: unknown;
};

/** True when the backend has recorded a completed payment, for this account or another. */
export function isRecorded({ status }: Submission): boolean {
  return status === "granted" || status === "revoked" || status === "ownedByOtherAccount";
}

/** Clamped, because the device's clock may have been changed since `tappedAtMs`. */
function getAgeSeconds(tappedAtMs: number, nowMs: number): number {
  return Math.floor(Math.min(Math.max((nowMs - tappedAtMs) / 1000, 0), secondsInYear));
}

async function postTransaction(
  { api, ports }: AccountContext,
  transaction: CatalogTransaction,
  { tap }: JournalEntry,
): Promise<Submission> {
  try {
    const { status } = await postPurchase(api, {
      ...transaction,
      intent: tap?.intent ?? "sync",
      intentAgeSeconds: tap ? getAgeSeconds(tap.tappedAtMs, ports.clock.getTimeMs()) : undefined,
    });
    return { transaction, status };
  } catch (error) {
    const isRejected = error instanceof ApiError && error.status === 400;
    return { transaction, status: isRejected ? "rejected" : "unconfirmed", error };
  }
}

/** Posts `transactions`, then finishes with the store those that the backend has recorded. */
export async function submitTransactions(
  context: AccountContext,
  profile: ProfileService,
  transactions: CatalogTransaction[],
  entries: JournalEntries,
): Promise<Submission[]> {
  const submissions = await Promise.all(
    transactions.map((transaction) =>
      postTransaction(context, transaction, entries[transaction.productId]),
    ),
  );
  if (!submissions.some(isRecorded)) return submissions;

  const { billing, clock } = context.ports;
  const profileRefresh = profile.refreshProfile();
  return Promise.all(
    submissions.map(async (submission): Promise<Submission> => {
      if (!isRecorded(submission)) return submission;
      try {
        await profileRefresh;
        await waitForStore(clock, billing.finishTransaction(submission.transaction));
        return submission;
      } catch (error) {
        return { ...submission, status: "unconfirmed", error };
      }
    }),
  );
}
