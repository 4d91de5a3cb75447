import type { TransactionFields } from "../../../dev/store/signer";
import { createLaterVersion, createTransaction } from "../../support/appStore";

/** Returns a second payment, made after `refund`, that reuses its `originalTransactionId`. */
export function createRepurchase(refund: TransactionFields): TransactionFields {
  const { transactionId } = createTransaction();
  return createLaterVersion(refund, { transactionId, purchaseDate: refund.signedDate + 1 });
}
