import { PRO_PRODUCT_ID } from "@unlatch/core/catalog/products";
import { expect, test } from "vitest";
import { createOffer, getNotice, type ActionOutcome, type Offer } from "./storeView";

const FOR_SALE: Offer = { productId: PRO_PRODUCT_ID, status: "forSale", price: "$9.99" };
const OWNED: Offer = { productId: PRO_PRODUCT_ID, status: "owned" };
const ENTRY = { tap: null, pendingSinceMs: null, isUnconfirmed: false, finishedTransactionIds: [] };
const INPUTS = { isOwned: false, entry: ENTRY, price: "$9.99", isLoadingPrice: false };

function createOutcome(status: ActionOutcome["status"]): ActionOutcome {
  return { status, productIds: [PRO_PRODUCT_ID] };
}

test("an owned product stays marked while the store is unavailable", () => {
  const offer = createOffer(PRO_PRODUCT_ID, { ...INPUTS, isOwned: true, price: undefined });

  expect(offer.status).toBe("owned");
});

test("a pending payment that could not be submitted is not shown as paid", () => {
  const entry = { ...ENTRY, pendingSinceMs: 1, isUnconfirmed: true };

  expect(createOffer(PRO_PRODUCT_ID, { ...INPUTS, entry }).status).toBe("pending");
});

test("a cancellation has no notice", () => {
  expect(getNotice(createOutcome("cancelled"), FOR_SALE, [])).toBeNull();
});

test.each(["pending", "unconfirmed"] as const)("%s becomes purchased once granted", (status) => {
  expect(getNotice(createOutcome(status), OWNED, [PRO_PRODUCT_ID])?.status).toBe("purchased");
});

test("a declined payment removes the pending notice", () => {
  expect(getNotice(createOutcome("pending"), FOR_SALE, [])).toBeNull();
});

test("a refund removes the success notice", () => {
  expect(getNotice(createOutcome("purchased"), FOR_SALE, [])).toBeNull();
});
