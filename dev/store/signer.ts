import type { AppStoreSettings } from "@unlatch/backend/features/purchases/services";
import { CompactSign } from "jose";
import { randomUUID, X509Certificate } from "node:crypto";
import type { CertificateChain } from "./certificateChain";

const BUNDLE_ID = "app.unlatch.dev";
const APP_ID = 1_000_000_001;

/** Fields of Apple's `JWSTransactionDecodedPayload`. Dates are epoch milliseconds. */
export type TransactionFields = {
  productId: string;
  originalTransactionId: string;
  transactionId: string;
  purchaseDate: number;
  signedDate: number;
  appAccountToken?: string;
  revocationDate?: number;
  bundleId?: string;
  environment?: string;
  type?: string;
  inAppOwnershipType?: string;
};

/** `data` overrides fields of the `data` object in Apple's `responseBodyV2DecodedPayload`. */
type NotificationFields = { notificationType: string; signedDate: number; data?: object };

export type StoreSigner = {
  /** The settings under which the production verifier accepts this signer's output. */
  appStore: AppStoreSettings;
  signPayload(payload: object): Promise<string>;
  signTransaction(fields: TransactionFields): Promise<string>;
  signNotification(fields: NotificationFields): Promise<string>;
};

export function createStoreSigner({ root, intermediate, leaf }: CertificateChain): StoreSigner {
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString("base64"));
  const rootCertificate = new X509Certificate(root.certificate.toString("pem"));

  function signPayload(payload: object): Promise<string> {
    return new CompactSign(Buffer.from(JSON.stringify(payload)))
      .setProtectedHeader({ alg: "ES256", x5c })
      .sign(leaf.privateKey);
  }

  return {
    appStore: { bundleId: BUNDLE_ID, appId: APP_ID, rootCertificate },
    signPayload,
    signTransaction: (fields) =>
      signPayload({
        bundleId: BUNDLE_ID,
        environment: "Sandbox",
        type: "Non-Consumable",
        inAppOwnershipType: "PURCHASED",
        quantity: 1,
        ...fields,
      }),
    signNotification: ({ data, ...fields }) =>
      signPayload({
        version: "2.0",
        notificationUUID: randomUUID(),
        ...fields,
        data: { bundleId: BUNDLE_ID, appAppleId: APP_ID, environment: "Sandbox", ...data },
      }),
  };
}
