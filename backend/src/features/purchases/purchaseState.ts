import type { purchases } from "./tables";

export type Purchase = typeof purchases.$inferSelect;

/** What a store verifiably said about one purchase at one moment. */
export type StoreReport = Omit<Purchase, "userId" | "claimedAt" | "refundVersion"> & {
  /** The account that was signed in at payment. It may since have been deleted. */
  namedUserId: string | null;
  isRefundReversal?: boolean;
};

/** The account that posted a proof. `tappedAt` is null in a background sync. */
export type Claim = { userId: string; tappedAt: Date | null };

function createUnownedPurchase(report: StoreReport): Purchase {
  return {
    store: report.store,
    environment: report.environment,
    purchaseKey: report.purchaseKey,
    productId: report.productId,
    transactionId: report.transactionId,
    purchasedAt: report.purchasedAt,
    status: report.status,
    version: report.version,
    refundVersion: null,
    userId: null,
    claimedAt: null,
  };
}

/** Reports arrive in any order. The highest version decides, and a revocation wins a tie. */
function applyStatus(purchase: Purchase, report: StoreReport): Purchase {
  const isRevocation = report.status === "revoked";
  const refundVersion = isRevocation
    ? Math.max(purchase.refundVersion ?? 0, report.version)
    : purchase.refundVersion;
  const isNewer =
    report.version > purchase.version || (report.version === purchase.version && isRevocation);
  if (!isNewer) return { ...purchase, refundVersion };

  const updated: Purchase = {
    ...purchase,
    productId: report.productId ?? purchase.productId,
    transactionId: report.transactionId ?? purchase.transactionId,
    purchasedAt: purchase.purchasedAt ?? report.purchasedAt,
    status: report.status,
    version: report.version,
    refundVersion,
  };
  const isReactivation = purchase.status === "revoked" && !isRevocation;
  if (!isReactivation) return updated;

  const isRefundReversal =
    report.isRefundReversal || report.transactionId === purchase.transactionId;
  if (isRefundReversal) return { ...updated, refundVersion: null };
  // A new payment reuses the key. The refunded account has no claim to it.
  return { ...updated, purchasedAt: report.purchasedAt, userId: null, claimedAt: null };
}

/** The latest tap moves a purchase. Anything else can only assign an unowned one. */
function applyOwner(purchase: Purchase, report: StoreReport, claim: Claim | null): Purchase {
  const predatesRefund =
    purchase.refundVersion !== null && report.version <= purchase.refundVersion;
  // Such a report can only record to whom a reversal of the refund would return the purchase.
  const isRevokedAndUnowned = purchase.status === "revoked" && purchase.userId === null;
  if (predatesRefund && !isRevokedAndUnowned) return purchase;

  if (claim?.tappedAt) {
    const isSuperseded =
      purchase.userId !== null &&
      purchase.claimedAt !== null &&
      purchase.claimedAt > claim.tappedAt;
    return isSuperseded
      ? purchase
      : { ...purchase, userId: claim.userId, claimedAt: claim.tappedAt };
  }
  if (purchase.userId !== null) return purchase;
  return { ...purchase, userId: report.namedUserId ?? claim?.userId ?? null, claimedAt: null };
}

/** Returns the purchase after `report`. `stored` is undefined for a purchase not seen before. */
export function applyReport(
  stored: Purchase | undefined,
  report: StoreReport,
  claim: Claim | null,
): Purchase {
  return applyOwner(applyStatus(stored ?? createUnownedPurchase(report), report), report, claim);
}
