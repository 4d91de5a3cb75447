export const PRO_PRODUCT_ID = "unlatch.pro";

export const PRODUCT_IDS = [PRO_PRODUCT_ID, "unlatch.pack.wild", "unlatch.pack.cosmic"] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

export const PRODUCT_NAMES: Record<ProductId, string> = {
  "unlatch.pro": "Unlatch Pro",
  "unlatch.pack.wild": "Wild Pack",
  "unlatch.pack.cosmic": "Cosmic Pack",
};
