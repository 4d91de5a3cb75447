import type { BuyResult } from "@/ports/billing";
import type { Unsubscribe } from "@/ports/subscription";
import type { ProfileService } from "@/services/profile/profileService";
import { createRetryScheduler } from "@/services/retry/retryScheduler";
import { TimeoutError } from "@/services/timeout";
import type { AccountContext, AccountService, ReadonlyStore } from "@/services/types";
import { PRODUCT_IDS, type ProductId } from "@unlatch/core/catalog/products";
import pLimit from "p-limit";
import { createJournal, type JournalEntries } from "./journal";
import { summarizeSubmissions, type PurchaseOutcome } from "./outcome";
import { createReconciler } from "./reconciler";
import { PROMPT_TIMEOUT_MS, waitForStore } from "./storeTimeout";

/** Ownership itself is in the profile. Buy and Restore reject when the store fails. */
export type PurchaseService = AccountService & {
  store: ReadonlyStore<JournalEntries>;
  buyProduct(productId: ProductId): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<PurchaseOutcome>;
};

export function createPurchaseService(
  context: AccountContext,
  { profile }: { profile: ProfileService },
): PurchaseService {
  const { billing, clock } = context.ports;
  const journal = createJournal(context.storage);
  const retries = createRetryScheduler(clock, () => runInBackground(reconcileStore()));
  const reconciler = createReconciler(context, { profile, journal, retries });
  // Serial, so that a background sync cannot use a tap whose store prompt is still open.
  const enqueue = pLimit(1);
  const reconcileStore = () => enqueue(reconciler.reconcileStore);
  let unsubscribe: Unsubscribe | undefined;
  let isDisposed = false;

  function runInBackground(work: Promise<unknown>): void {
    work.catch(context.reportUnexpectedError);
  }

  function handleStoreEvent(): void {
    runInBackground(reconcileStore());
    // A refund reaches the backend directly from the store, and shows only in the profile.
    runInBackground(profile.refreshProfile());
  }

  /** Stores the tap before `promptStore` runs, and reverts it on a cancellation or failure. */
  async function promptWithTap<Result extends { status: string }>(
    intent: "buy" | "restore",
    productIds: readonly ProductId[],
    promptStore: () => Promise<Result>,
  ): Promise<Result> {
    const previousEntries = await journal.readEntries();
    const revertTap = () => journal.updateEntries(productIds, (id) => previousEntries[id]);
    const tap = { intent, tappedAtMs: clock.getTimeMs() };
    // A new Buy replaces an earlier request for approval.
    const changes = intent === "buy" ? { tap, pendingSinceMs: null } : { tap };
    await journal.updateEntries(productIds, () => changes);
    const result = await promptStore().catch(async (error) => {
      await revertTap();
      throw error;
    });
    if (result.status === "cancelled") await revertTap();
    return result;
  }

  async function handleLateResult(productId: ProductId, result: BuyResult | null): Promise<void> {
    if (result?.status !== "pending") {
      await journal.updateEntries([productId], () => ({ pendingSinceMs: null }));
    }
    await reconciler.reconcileStore();
  }

  /** A prompt that times out can still be paid, so it counts as pending until it closes. */
  async function promptForPayment(productId: ProductId): Promise<BuyResult> {
    const prompt = billing.buy(productId, context.userId);
    try {
      return await waitForStore(clock, prompt, PROMPT_TIMEOUT_MS);
    } catch (error) {
      if (!(error instanceof TimeoutError)) throw error;
      const lateResult = prompt.catch(() => null);
      runInBackground(lateResult.then((result) => enqueue(handleLateResult, productId, result)));
      return { status: "pending" };
    }
  }

  async function buyProduct(productId: ProductId): Promise<PurchaseOutcome> {
    const productIds = [productId];
    const result = await promptWithTap("buy", productIds, () => promptForPayment(productId));
    switch (result.status) {
      case "purchased": {
        const submissions = await reconciler.reconcileProducts(productIds, [result.transaction]);
        return summarizeSubmissions(submissions, "purchased");
      }
      case "alreadyOwned": {
        const transactions = await waitForStore(clock, billing.listTransactions());
        const submissions = await reconciler.reconcileProducts(productIds, transactions);
        return summarizeSubmissions(submissions, "restored");
      }
      case "pending": {
        // The approved transaction will name this account, so the tap is no longer needed.
        const changes = { tap: null, pendingSinceMs: clock.getTimeMs() };
        await journal.updateEntries(productIds, () => changes);
        // Google Play lists a pending purchase, and the backend polls its token.
        runInBackground(reconcileStore());
        return { status: "pending", productIds };
      }
      case "cancelled":
        return { status: "cancelled", productIds };
    }
  }

  async function restorePurchases(): Promise<PurchaseOutcome> {
    const result = await promptWithTap("restore", PRODUCT_IDS, () =>
      waitForStore(clock, billing.restore(), PROMPT_TIMEOUT_MS),
    );
    if (result.status === "cancelled") return { status: "cancelled", productIds: [] };
    const submissions = await reconciler.reconcileProducts(PRODUCT_IDS, result.transactions);
    return summarizeSubmissions(submissions, "restored");
  }

  async function hasIncompletePurchase(): Promise<boolean> {
    return Object.values(await journal.readEntries()).some(
      (entry) => entry.isUnconfirmed || entry.tap !== null || entry.pendingSinceMs !== null,
    );
  }

  return {
    store: journal.store,
    buyProduct: (productId) => enqueue(buyProduct, productId),
    restorePurchases: () => enqueue(restorePurchases),
    async sync(trigger) {
      if (trigger === "locationWake" || isDisposed) return;
      if (trigger === "periodicWake" && !(await hasIncompletePurchase())) return;
      unsubscribe ??= billing.subscribe(handleStoreEvent);
      await reconcileStore();
    },
    dispose() {
      isDisposed = true;
      retries.dispose();
      unsubscribe?.();
    },
  };
}
