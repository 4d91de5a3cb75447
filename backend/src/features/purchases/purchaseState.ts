import type { purchases } from "./tables";

export type Purchase = typeof purchases.$inferSelect;

/** What a store verifiably said about one purchase at one moment. */
export type StoreReport = Omit<Purchase, "userId" | "claimedAt" | "refundVersion"> & {
  /** The account that was signed in at payment. It may since have been deleted. */
  namedUserId: string | null;
  /** Apple's `revocationDate`. */
  revokedAtMs?: number;
  isRefundReversal?: boolean;
};

/** The account that posted a proof. `tappedAt` is null in a background sync. */
export type Claim = { userId: string; tappedAt: Date | null };

function createUnownedPurchase(report: StoreReport): Purchase {
  const refundVersion = Math.min(report.revokedAtMs ?? report.version, report.version);
  return {
    store: report.store,
    environment: report.environment,
    purchaseKey: report.purchaseKey,
    productId: report.productId,
    transactionId: report.transactionId,
    purchasedAt: report.purchasedAt,
    status: report.status,
    version: report.version,
    refundVersion: report.status === "revoked" ? refundVersion : null,
    userId: null,
    claimedAt: null,
  };
}

/** True when `paid` is a second payment, made after `refunded` was refunded. */
function isRepurchase(paid: Purchase, refunded: Purchase): boolean {
  // Google gives each payment its own key.
  if (paid.store !== "apple") return false;
  if (paid.status !== "active" || paid.purchasedAt === null) return false;
  if (refunded.status !== "revoked" || refunded.refundVersion === null) return false;
  return (
    paid.transactionId !== refunded.transactionId &&
    paid.version > refunded.refundVersion &&
    paid.purchasedAt.getTime() > refunded.refundVersion
  );
}

/**
 * Reports arrive in any order. A repurchase follows its refund, whichever was signed last.
 * Otherwise the highest version decides, and a revocation wins a tie.
 */
function isNewer(reported: Purchase, stored: Purchase): boolean {
  if (isRepurchase(reported, stored)) return true;
  if (isRepurchase(stored, reported)) return false;
  if (reported.version === stored.version) return reported.status === "revoked";
  return reported.version > stored.version;
}

function applyStatus(stored: Purchase, report: StoreReport): Purchase {
  const reported = createUnownedPurchase(report);
  const isSameTransaction = reported.transactionId === stored.transactionId;
  const refundVersion =
    reported.refundVersion === null
      ? stored.refundVersion
      : Math.max(stored.refundVersion ?? 0, reported.refundVersion);
  if (!isNewer(reported, stored)) {
    // An older refund of a transaction that is active has been reversed.
    return stored.status === "active" && isSameTransaction ? stored : { ...stored, refundVersion };
  }
  // The refunded account has no claim to the new payment.
  if (isRepurchase(reported, stored)) return { ...reported, refundVersion };

  const isReactivation = stored.status === "revoked" && reported.status === "active";
  const isRefundReversal = isReactivation && (report.isRefundReversal || isSameTransaction);
  return {
    ...stored,
    productId: reported.productId ?? stored.productId,
    transactionId: reported.transactionId ?? stored.transactionId,
    purchasedAt: reported.purchasedAt ?? stored.purchasedAt,
    status: reported.status,
    version: reported.version,
    refundVersion: isRefundReversal ? null : refundVersion,
  };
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
