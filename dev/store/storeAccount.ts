import { z } from "zod";

export const STORE_OUTCOMES = ["purchased", "pending", "cancelled", "failed"] as const;

export const storeSettingsSchema = z.object({
  isAvailable: z.boolean(),
  /** Applies to the next Buy or Restore, then returns to `purchased`. */
  nextOutcome: z.enum(STORE_OUTCOMES),
});

const storePurchaseSchema = z.object({
  status: z.enum(["pending", "purchased", "refunded"]),
  isFinished: z.boolean(),
  productId: z.string(),
  originalTransactionId: z.string(),
  transactionId: z.string(),
  appAccountToken: z.string(),
  purchaseDate: z.number(),
});

export const storeAccountSchema = storeSettingsSchema.extend({
  purchases: z.array(storePurchaseSchema),
  lastSignedDate: z.number(),
});

export type StoreOutcome = (typeof STORE_OUTCOMES)[number];
export type StorePurchase = z.infer<typeof storePurchaseSchema>;
/** The equivalent of one Apple Account. It is independent of Unlatch accounts and installs. */
export type StoreAccount = z.infer<typeof storeAccountSchema>;
