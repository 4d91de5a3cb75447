import type { ProductId } from "@unlatch/core/catalog/products";
import { idSchema } from "@unlatch/core/contract/fields";
import { productIdSchema } from "@unlatch/core/contract/purchases";
import { UnknownProductError } from "../errors";
import type { StoreReport } from "../purchaseState";
import type { ProductPurchase } from "./playClient";

// A token only moves down this list, so its state serves as the report's version.
const STATES = {
  PENDING: { status: "pending", version: 1 },
  PURCHASED: { status: "active", version: 2 },
  CANCELLED: { status: "revoked", version: 3 },
} as const;

// Test purchases share one token space with real ones, and the voided list does not mark them.
const ORIGIN = { store: "google", environment: "Production" } as const;

export function createPurchaseReport(
  purchaseToken: string,
  purchase: ProductPurchase,
): StoreReport & { productId: ProductId } {
  // The app buys one product at a time.
  const productId = productIdSchema.safeParse(purchase.productLineItem[0]?.productId).data;
  if (!productId) throw new UnknownProductError();
  return {
    ...ORIGIN,
    ...STATES[purchase.purchaseStateContext.purchaseState],
    purchaseKey: purchaseToken,
    productId,
    transactionId: purchase.orderId ?? null,
    purchasedAt: purchase.purchaseCompletionTime ?? null,
    namedUserId: idSchema.safeParse(purchase.obfuscatedExternalAccountId).data ?? null,
  };
}

export function createVoidedReport(purchaseToken: string): StoreReport {
  return {
    ...ORIGIN,
    ...STATES.CANCELLED,
    purchaseKey: purchaseToken,
    productId: null,
    transactionId: null,
    purchasedAt: null,
    namedUserId: null,
  };
}
