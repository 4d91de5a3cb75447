import type { Billing } from "@/ports/billing";
import { PRODUCT_IDS } from "@unlatch/core/catalog/products";
import { StoreBillingModule } from "../../modules/store-billing/StoreBillingModule";

/** Returns billing through StoreKit 2 on iOS and Google Play on Android. */
export function createStoreBilling(): Billing {
  return {
    listProducts: () => StoreBillingModule.listProducts([...PRODUCT_IDS]),
    buy: (productId, userId) => StoreBillingModule.buyProduct(productId, userId),
    async restore() {
      const hasSynced = await StoreBillingModule.syncTransactions();
      if (!hasSynced) return { status: "cancelled" };
      return { status: "restored", transactions: await StoreBillingModule.listTransactions() };
    },
    listTransactions: () => StoreBillingModule.listTransactions(),
    finishTransaction: ({ transactionId }) => StoreBillingModule.finishTransaction(transactionId),
    subscribe(listener) {
      const subscription = StoreBillingModule.addListener("onTransactionsChanged", listener);
      return () => subscription.remove();
    },
  };
}
