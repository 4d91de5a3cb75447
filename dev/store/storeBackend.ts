import type { BuyResult, RestoreResult, StoreTransaction } from "@/ports/billing";
import { ConflictError } from "@unlatch/backend/common/errors";
import { randomInt } from "node:crypto";
import type { StoreSigner } from "./signer";
import type { StoreAccount, StoreOutcome, StorePurchase } from "./storeAccount";

/** The store's operations. Each one changes `account` in place. */
export type StoreBackend = {
  buyProduct(account: StoreAccount, productId: string, userId: string): Promise<BuyResult>;
  restorePurchases(account: StoreAccount): Promise<RestoreResult>;
  listTransactions(account: StoreAccount): Promise<StoreTransaction[]>;
  /** Returns the signed `REFUND` notification, or null if `productId` is not paid for. */
  refundProduct(account: StoreAccount, productId: string): Promise<string | null>;
};

function generateTransactionId(): string {
  return String(2_000_000_000_000_000 + randomInt(1e14));
}

export function assertAvailable(account: StoreAccount): void {
  if (!account.isAvailable) {
    throw new ConflictError("store_unavailable", "The simulated store is unavailable.");
  }
}

function consumeNextOutcome(account: StoreAccount): Exclude<StoreOutcome, "failed"> {
  assertAvailable(account);
  const outcome = account.nextOutcome;
  account.nextOutcome = "purchased";
  if (outcome === "failed") throw new ConflictError("store_failed", "Simulated failure.");
  return outcome;
}

function listPaidPurchases(account: StoreAccount): StorePurchase[] {
  return account.purchases.filter((purchase) => purchase.status === "purchased");
}

export function createStoreBackend(
  signer: StoreSigner,
  clock: { getTimeMs(): number },
): StoreBackend {
  async function signPurchase(
    account: StoreAccount,
    purchase: StorePurchase,
  ): Promise<StoreTransaction> {
    const { productId, transactionId } = purchase;
    // Strictly increasing, so that reports stay ordered while the simulated clock stands still.
    account.lastSignedDate = Math.max(clock.getTimeMs(), account.lastSignedDate + 1);
    const proof = await signer.signTransaction({
      productId,
      transactionId,
      originalTransactionId: purchase.originalTransactionId,
      appAccountToken: purchase.appAccountToken,
      purchaseDate: purchase.purchaseDate,
      signedDate: account.lastSignedDate,
      revocationDate: purchase.status === "refunded" ? account.lastSignedDate : undefined,
    });
    return { store: "apple", productId, transactionId, proof };
  }

  function listTransactions(account: StoreAccount): Promise<StoreTransaction[]> {
    return Promise.all(listPaidPurchases(account).map((paid) => signPurchase(account, paid)));
  }

  return {
    listTransactions,
    async buyProduct(account, productId, userId) {
      const outcome = consumeNextOutcome(account);
      if (outcome === "cancelled") return { status: outcome };
      const isOwned = listPaidPurchases(account).some((paid) => paid.productId === productId);
      if (isOwned) return { status: "alreadyOwned" };

      const transactionId = generateTransactionId();
      const purchase: StorePurchase = {
        status: outcome,
        isFinished: false,
        productId,
        transactionId,
        originalTransactionId: transactionId,
        appAccountToken: userId,
        purchaseDate: clock.getTimeMs(),
      };
      const otherPurchases = account.purchases.filter((other) => other.productId !== productId);
      account.purchases = [...otherPurchases, purchase];
      if (outcome === "pending") return { status: outcome };
      return { status: outcome, transaction: await signPurchase(account, purchase) };
    },
    async restorePurchases(account) {
      if (consumeNextOutcome(account) === "cancelled") return { status: "cancelled" };
      for (const paid of listPaidPurchases(account)) paid.transactionId = generateTransactionId();
      return { status: "restored", transactions: await listTransactions(account) };
    },
    async refundProduct(account, productId) {
      const purchase = listPaidPurchases(account).find((paid) => paid.productId === productId);
      if (!purchase) return null;
      purchase.status = "refunded";
      const { proof } = await signPurchase(account, purchase);
      return signer.signNotification({
        notificationType: "REFUND",
        signedDate: account.lastSignedDate,
        data: { signedTransactionInfo: proof },
      });
    },
  };
}
