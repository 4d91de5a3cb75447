import { PRODUCT_IDS, type ProductId } from "@unlatch/core/catalog/products";
import type { Submission } from "./submitTransactions";

/** How a Buy or Restore tap ended, and the products that this status applies to. */
export type PurchaseOutcome = {
  status:
    | "purchased"
    | "restored"
    | "pending"
    | "unconfirmed"
    | "rejected"
    | "revoked"
    | "ownedByOtherAccount"
    | "nothingToRestore"
    | "cancelled";
  productIds: ProductId[];
};

// When restored products end differently, the first status that occurs is reported.
const STATUS_PRIORITY: Submission["status"][] = [
  "unconfirmed",
  "rejected",
  "granted",
  "pending",
  "ownedByOtherAccount",
  "revoked",
];

export function summarizeSubmissions(
  submissions: Submission[],
  grantedStatus: "purchased" | "restored",
): PurchaseOutcome {
  for (const status of STATUS_PRIORITY) {
    const matches = submissions.filter((submission) => submission.status === status);
    if (matches.length === 0) continue;
    const productIds = PRODUCT_IDS.filter((productId) =>
      matches.some(({ transaction }) => transaction.productId === productId),
    );
    return { status: status === "granted" ? grantedStatus : status, productIds };
  }
  return { status: "nothingToRestore", productIds: [] };
}
