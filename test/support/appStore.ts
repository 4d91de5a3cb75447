import type { PurchaseRequest } from "@unlatch/core/contract/purchases";
import type { Profile } from "@unlatch/core/contract/users";
import { randomInt } from "node:crypto";
import { generateCertificateChain } from "../../dev/store/certificateChain";
import { createStoreSigner, type TransactionFields } from "../../dev/store/signer";
import { startTestServer, WEDNESDAY_NOON_MS, type TestUser } from "./testServer";

export const PRO = "unlatch.pro";
export const WILD_PACK = "unlatch.pack.wild";

export type AppStoreServer = Awaited<ReturnType<typeof startAppStoreServer>>;

/** Returns a new purchase of Pro, with `overrides` applied. */
export function createTransaction(overrides: Partial<TransactionFields> = {}): TransactionFields {
  const transactionId = String(randomInt(1e14));
  return {
    productId: PRO,
    transactionId,
    originalTransactionId: transactionId,
    purchaseDate: WEDNESDAY_NOON_MS,
    signedDate: WEDNESDAY_NOON_MS,
    ...overrides,
  };
}

/** Returns `transaction` as the store would sign it one minute later. */
export function createLaterVersion(
  transaction: TransactionFields,
  overrides: Partial<TransactionFields> = {},
): TransactionFields {
  const signedDate = transaction.signedDate + 60_000;
  return { ...transaction, signedDate, revocationDate: undefined, ...overrides };
}

export function createRefund(transaction: TransactionFields): TransactionFields {
  return createLaterVersion(transaction, { revocationDate: transaction.signedDate + 1 });
}

export async function getProfile(user: TestUser): Promise<Profile> {
  return (await user.sendRequest("GET", "/me")).json();
}

export async function getOwnedProductIds(user: TestUser): Promise<string[]> {
  return (await getProfile(user)).ownedProductIds;
}

export function postProof(user: TestUser, proof: string, overrides: Partial<PurchaseRequest> = {}) {
  const defaults = { store: "apple", productId: PRO, transactionId: "1", intent: "buy" };
  return user.sendRequest("POST", "/purchases", { ...defaults, proof, ...overrides });
}

/** Starts a test server that trusts a newly generated App Store root. */
export async function startAppStoreServer() {
  const signer = createStoreSigner(await generateCertificateChain());
  const server = await startTestServer({ appStore: signer.appStore });

  async function postTransaction(
    user: TestUser,
    transaction: TransactionFields,
    overrides: Partial<PurchaseRequest> = {},
  ) {
    return postProof(user, await signer.signTransaction(transaction), overrides);
  }

  function postSignedNotification(signedPayload: string) {
    const path = "/purchases/apple/notifications";
    return server.createClient().sendRequest("POST", path, { signedPayload });
  }

  async function postNotification(notificationType: string, transaction: TransactionFields) {
    const data = { signedTransactionInfo: await signer.signTransaction(transaction) };
    const fields = { notificationType, signedDate: transaction.signedDate, data };
    return postSignedNotification(await signer.signNotification(fields));
  }

  return { ...server, signer, postTransaction, postSignedNotification, postNotification };
}
