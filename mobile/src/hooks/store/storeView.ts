import type { JournalEntry } from "@/services/purchases/journal";
import type { PurchaseOutcome } from "@/services/purchases/outcome";
import type { ProductId } from "@unlatch/core/catalog/products";

/** A product as the sheet shows it. */
export type Offer = { productId: ProductId } & (
  | { status: "owned" | "unconfirmed" | "loading" | "unavailable" }
  /** A `pending` product can be bought again, because a refusal sends no event. */
  | { status: "forSale" | "pending"; price: string }
);

export type ActionOutcome = {
  status: PurchaseOutcome["status"] | "buyFailed" | "restoreFailed";
  productIds: ProductId[];
};

export type StoreNotice = {
  status: Exclude<ActionOutcome["status"], "cancelled"> | "storeUnavailable";
  productIds: ProductId[];
};

type OfferInputs = {
  isOwned: boolean;
  entry: JournalEntry;
  price: string | undefined;
  isLoadingPrice: boolean;
};

export function createOffer(
  productId: ProductId,
  { isOwned, entry, price, isLoadingPrice }: OfferInputs,
): Offer {
  const isPending = entry.pendingSinceMs !== null;
  if (isOwned) return { productId, status: "owned" };
  // A pending Google Play purchase can also be unconfirmed, but it is not paid.
  if (entry.isUnconfirmed && !isPending) return { productId, status: "unconfirmed" };
  if (price === undefined) return { productId, status: isLoadingPrice ? "loading" : "unavailable" };
  return { productId, status: isPending ? "pending" : "forSale", price };
}

/** The outcome of the last tap takes precedence over the state of `selectedOffer`. */
export function getNotice(
  outcome: ActionOutcome | undefined,
  selectedOffer: Offer,
  ownedProductIds: string[],
): StoreNotice | null {
  if (outcome && outcome.status !== "cancelled") {
    const { status, productIds } = outcome;
    const wasIncomplete = status === "pending" || status === "unconfirmed";
    const isOwned = productIds.every((productId) => ownedProductIds.includes(productId));
    const wasRefunded = (status === "purchased" || status === "restored") && !isOwned;
    const isForSale =
      selectedOffer.status === "forSale" && productIds.includes(selectedOffer.productId);
    const wasDeclined = status === "pending" && isForSale;
    if (wasIncomplete && isOwned) return { status: "purchased", productIds };
    if (!wasRefunded && !wasDeclined) return { status, productIds };
  }

  const { status, productId } = selectedOffer;
  if (status === "pending" || status === "unconfirmed") return { status, productIds: [productId] };
  if (status === "unavailable") return { status: "storeUnavailable", productIds: [productId] };
  return null;
}
