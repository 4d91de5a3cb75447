import type { Billing } from "@/ports/billing";
import type { IdleTracker } from "./idleTracker";

/** A store with no products and no transactions. */
export const EMPTY_BILLING: Billing = {
  listProducts: async () => [],
  buy: async () => ({ status: "cancelled" }),
  restore: async () => ({ status: "restored", transactions: [] }),
  listTransactions: async () => [],
  finishTransaction: async () => {},
  subscribe: () => () => {},
};

/** Makes `waitUntilIdle` wait for the store. `buy` and `restore` are left to their caller. */
export function trackBilling(billing: Billing, { trackOperation }: IdleTracker): Billing {
  return {
    buy: (productId, userId) => billing.buy(productId, userId),
    restore: () => billing.restore(),
    subscribe: (listener) => billing.subscribe(listener),
    listProducts: () => trackOperation(billing.listProducts()),
    listTransactions: () => trackOperation(billing.listTransactions()),
    finishTransaction: (transaction) => trackOperation(billing.finishTransaction(transaction)),
  };
}
