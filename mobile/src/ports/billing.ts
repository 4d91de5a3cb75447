import type { Unsubscribe } from "./subscription";

export type StoreProduct = { productId: string; localizedPrice: string };

export type StoreTransaction = {
  store: "apple" | "google";
  productId: string;
  transactionId: string;
  /** Apple's signed transaction or Google's purchase token. */
  proof: string;
};

export type BuyResult =
  | { status: "purchased"; transaction: StoreTransaction }
  | { status: "pending" | "cancelled" | "alreadyOwned" };

export type RestoreResult =
  { status: "restored"; transactions: StoreTransaction[] } | { status: "cancelled" };

/** The app store's billing. Every call rejects when the store fails or is unavailable. */
export type Billing = {
  listProducts(): Promise<StoreProduct[]>;
  buy(productId: string, userId: string): Promise<BuyResult>;
  /** Can prompt for the store password, so only the Restore button calls it. */
  restore(): Promise<RestoreResult>;
  /** Lists owned and unfinished transactions, and Google's pending ones, without a prompt. */
  listTransactions(): Promise<StoreTransaction[]>;
  finishTransaction(transaction: StoreTransaction): Promise<void>;
  /** Calls `listener` when transactions change outside a `buy` call. */
  subscribe(listener: () => void): Unsubscribe;
};
