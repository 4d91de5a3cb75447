import { idSchema } from "@unlatch/core/contract/fields";
import { productIdSchema } from "@unlatch/core/contract/purchases";
import { z } from "zod";
import { InvalidProofError, UnknownProductError } from "../errors";
import type { StoreReport } from "../purchaseState";
import type { AppStoreVerifier } from "./appStoreVerifier";

const productSchema = z.object({ productId: productIdSchema, type: z.literal("Non-Consumable") });

const transactionSchema = productSchema.extend({
  environment: z.enum(["Production", "Sandbox"]),
  originalTransactionId: z.string().min(1),
  transactionId: z.string().min(1),
  purchaseDate: z.number(),
  signedDate: z.number(),
  revocationDate: z.number().transform(Math.floor).nullish(),
  appAccountToken: z.string().nullish(),
});

/** The other notification types do not concern one-time purchases. */
const REPORT_OVERRIDES_BY_TYPE: Partial<Record<string, Partial<StoreReport>>> = {
  ONE_TIME_CHARGE: {},
  REFUND: { status: "revoked" },
  REVOKE: { status: "revoked" },
  REFUND_REVERSED: { status: "active", isRefundReversal: true },
};

/** Returns null for a product that is not in the catalog. */
function parseTransaction(payload: unknown): StoreReport | null {
  if (!productSchema.safeParse(payload).success) return null;
  const { data: transaction, error } = transactionSchema.safeParse(payload);
  if (error) throw new InvalidProofError(z.prettifyError(error));
  return {
    store: "apple",
    environment: transaction.environment,
    purchaseKey: transaction.originalTransactionId,
    productId: transaction.productId,
    transactionId: transaction.transactionId,
    purchasedAt: new Date(transaction.purchaseDate),
    status: typeof transaction.revocationDate === "number" ? "revoked" : "active",
    version: Math.floor(transaction.signedDate),
    revokedAtMs: transaction.revocationDate ?? undefined,
    namedUserId: idSchema.safeParse(transaction.appAccountToken).data ?? null,
  };
}

export async function readTransactionReport(
  verifier: AppStoreVerifier,
  signedTransaction: string,
): Promise<StoreReport> {
  const report = parseTransaction(await verifier.verifyTransaction(signedTransaction));
  if (!report) throw new UnknownProductError();
  return report;
}

/** Returns null for an authentic notification that changes no purchase. */
export async function readNotificationReport(
  verifier: AppStoreVerifier,
  signedPayload: string,
): Promise<StoreReport | null> {
  const { type, signedTransaction } = await verifier.verifyNotification(signedPayload);
  const overrides = REPORT_OVERRIDES_BY_TYPE[type];
  if (!overrides || !signedTransaction) return null;
  const report = parseTransaction(await verifier.verifyTransaction(signedTransaction));
  return report && { ...report, ...overrides };
}
