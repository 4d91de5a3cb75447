import { PRO_PRODUCT_ID, PRODUCT_NAMES, type ProductId } from "@unlatch/core/catalog/products";

function formatProductNames(productIds: ProductId[]): string {
  return productIds.map((productId) => PRODUCT_NAMES[productId]).join(", ");
}

export const storeText = {
  title: "Store",
  products: "Products",
  proTagline: "Pay once. No subscription.",
  proBenefits: [
    { title: "Unlimited pauses", detail: "No daily limit, and longer breaks." },
    { title: "Three more badge tracks", detail: "Hours, goal days, active weeks." },
    { title: "Your history counts", detail: "Past sessions earn badges too." },
  ],
  terms: "Each item is a one-time purchase, charged to your app store account.",
  owned: "Owned",
  pending: "Pending",
  loadingPrices: "Loading prices…",
  buying: "Buying…",
  checkAgain: "Check again",
  done: "Done",
  restore: "Restore purchases",
  restoring: "Restoring…",
  formatCharacterCount: (count: number): string => `${count} characters to train as`,
  formatBuy: (productId: ProductId, price: string): string =>
    `Buy ${PRODUCT_NAMES[productId]} for ${price}`,
  notices: {
    purchased: {
      title: "It’s yours. Thank you!",
      formatMessage: (productIds: ProductId[]): string =>
        productIds.includes(PRO_PRODUCT_ID)
          ? "Unlimited pauses and the Pro tracks are on."
          : "Pick your new character in Profile.",
    },
    restored: { title: "Purchases restored", formatMessage: formatProductNames },
    nothingToRestore: {
      title: "Nothing to restore",
      message: "Is this the store account you paid with?",
    },
    pending: {
      title: "Waiting for approval",
      message: "It unlocks by itself once the payment is approved.",
    },
    unconfirmed: {
      title: "Paid, not yet confirmed",
      message: "We’ll keep trying, and you won’t be charged again.",
    },
    rejected: {
      title: "Couldn’t verify this purchase",
      message: "Try Restore, or ask the store for a refund.",
    },
    revoked: { title: "This purchase was refunded", message: "You can buy it again at any time." },
    ownedByOtherAccount: {
      title: "Another Unlatch account has this",
      message: "Tap Restore to move it to this one.",
    },
    buyFailed: {
      title: "The purchase didn’t go through",
      message: "Check your connection and payment method.",
    },
    restoreFailed: { title: "Couldn’t restore", message: "Check your connection and try again." },
    storeUnavailable: {
      title: "The store is unavailable",
      message: "Anything you own keeps working.",
    },
  },
};
