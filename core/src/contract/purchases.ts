import { z } from "zod";
import { PRODUCT_IDS } from "../catalog/products";

export const productIdSchema = z.enum(PRODUCT_IDS);

/** The body of `POST /purchases`. The backend trusts `proof` alone for what was bought. */
export const purchaseRequestSchema = z.object({
  store: z.enum(["apple", "google"]),
  productId: productIdSchema,
  transactionId: z.string().max(2048),
  proof: z.string().min(1).max(32_768),
  /** `buy` and `restore` follow a tap and can move a purchase between accounts. `sync` cannot. */
  intent: z.enum(["buy", "restore", "sync"]),
  /** The time since the tap, so that a delayed request does not undo another account's later tap. */
  intentAgeSeconds: z.int32().min(0).optional(),
});

export const purchaseResponseSchema = z.object({
  /** The product that `proof` is for. */
  productId: z.string(),
  status: z.enum(["granted", "pending", "revoked", "ownedByOtherAccount"]),
});

/** The body of `POST /purchases/apple/notifications`. */
export const appleNotificationRequestSchema = z.object({
  signedPayload: z.string().min(1).max(131_072),
});

export const appleNotificationResponseSchema = z.object({ status: z.literal("ok") });

export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;
export type PurchaseResponse = z.infer<typeof purchaseResponseSchema>;
