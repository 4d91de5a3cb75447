import type { StoreTransaction } from "@/ports/billing";
import type { ProfileService } from "@/services/profile/profileService";
import type { RetryScheduler } from "@/services/retry/retryScheduler";
import type { AccountContext } from "@/services/types";
import { PRODUCT_IDS, type ProductId } from "@unlatch/core/catalog/products";
import { millisecondsInDay } from "date-fns/constants";
import type { Journal, JournalEntry } from "./journal";
import { waitForStore } from "./storeTimeout";
import {
  isRecorded,
  submitTransactions,
  type CatalogTransaction,
  type Submission,
} from "./submitTransactions";

// A refused Ask to Buy sends no event, and an unanswered one expires after a day.
const PENDING_TIMEOUT_MS = millisecondsInDay;

type Dependencies = {
  profile: ProfileService;
  journal: Journal;
  retries: RetryScheduler;
};

/** Brings the backend up to date with the store. Calls must not overlap. */
type Reconciler = {
  /** `transactions` is everything that the store holds for `productIds`. */
  reconcileProducts(
    productIds: readonly ProductId[],
    transactions: StoreTransaction[],
  ): Promise<Submission[]>;
  reconcileStore(): Promise<void>;
};

function getPendingSinceMs(entry: JournalEntry, submissions: Submission[], nowMs: number) {
  if (submissions.some(({ status }) => status === "pending")) return entry.pendingSinceMs ?? nowMs;
  if (entry.pendingSinceMs === null || submissions.some(isRecorded)) return null;
  return Math.abs(nowMs - entry.pendingSinceMs) < PENDING_TIMEOUT_MS ? entry.pendingSinceMs : null;
}

/** All arguments concern one product. */
function computeNextEntry(
  entry: JournalEntry,
  transactions: StoreTransaction[],
  submissions: Submission[],
  nowMs: number,
): JournalEntry {
  const isUnconfirmed = submissions.some(({ status }) => status === "unconfirmed");
  const unfinishedTransactionIds = submissions
    .filter((submission) => !isRecorded(submission))
    .map(({ transaction }) => transaction.transactionId);
  return {
    tap: isUnconfirmed ? entry.tap : null,
    pendingSinceMs: getPendingSinceMs(entry, submissions, nowMs),
    isUnconfirmed,
    finishedTransactionIds: transactions
      .map(({ transactionId }) => transactionId)
      .filter((transactionId) => !unfinishedTransactionIds.includes(transactionId)),
  };
}

export function createReconciler(
  context: AccountContext,
  { profile, journal, retries }: Dependencies,
): Reconciler {
  const { billing, clock } = context.ports;

  function updateRetrySchedule(error?: unknown): void {
    const entries = Object.values(journal.store.getState());
    if (entries.some((entry) => entry.isUnconfirmed || entry.tap)) retries.scheduleRetry(error);
    else retries.reset();
  }

  async function reconcileProducts(
    productIds: readonly ProductId[],
    transactions: StoreTransaction[],
  ): Promise<Submission[]> {
    const entries = await journal.readEntries();
    const dueTransactions = transactions
      .filter((transaction): transaction is CatalogTransaction =>
        productIds.some((productId) => productId === transaction.productId),
      )
      .filter(({ productId, transactionId }) => {
        const { tap, finishedTransactionIds } = entries[productId];
        return tap !== null || !finishedTransactionIds.includes(transactionId);
      });
    const submissions = await submitTransactions(context, profile, dueTransactions, entries);

    const getNextEntry = (productId: ProductId) =>
      computeNextEntry(
        entries[productId],
        transactions.filter((transaction) => transaction.productId === productId),
        submissions.filter(({ transaction }) => transaction.productId === productId),
        clock.getTimeMs(),
      );
    // A rejection would show a completed payment as failed. The next run repeats the submissions.
    await journal.updateEntries(productIds, getNextEntry).catch(context.reportUnexpectedError);
    updateRetrySchedule(submissions.find(({ status }) => status === "unconfirmed")?.error);
    return submissions;
  }

  return {
    reconcileProducts,
    async reconcileStore() {
      await journal.readEntries();
      if (retries.isThrottled()) return;
      // A failure is normal on a device that has no store account, so it is not reported.
      const transactions = await waitForStore(clock, billing.listTransactions()).catch(() => null);
      if (transactions === null) updateRetrySchedule();
      else await reconcileProducts(PRODUCT_IDS, transactions);
    },
  };
}
