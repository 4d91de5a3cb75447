import { createPrivateKey, X509Certificate, type KeyObject } from "node:crypto";
import { z } from "zod";
import { createFileSchema, parseSettings } from "../../common/settings";

export type AppStoreSettings = {
  bundleId: string;
  appId: number;
  rootCertificate: X509Certificate;
};

export type GooglePlaySettings = {
  packageName: string;
  serviceAccount: { email: string; privateKey: KeyObject };
  apiUrl: string;
  tokenUrl: string;
  timeoutMs: number;
  retryDelaySeconds: number;
};

/** The routes of a store without settings respond 503. */
export type PurchaseServices = { appStore?: AppStoreSettings; googlePlay?: GooglePlaySettings };

const serviceAccountKeySchema = z.object({ client_email: z.string(), private_key: z.string() });

const appStoreSchema = z.object({
  APPLE_BUNDLE_ID: z.string(),
  APPLE_APP_ID: z.string().regex(/^\d+$/, "must be the app's numeric Apple ID").transform(Number),
  APPLE_ROOT_CA_FILE: createFileSchema(
    "a DER or PEM certificate",
    (contents) => new X509Certificate(contents),
  ),
});

const googlePlaySchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string().regex(/^\w+(\.\w+)+$/, "must be an Android package name"),
  GOOGLE_PLAY_KEY_FILE: createFileSchema("a service account's JSON key", (contents) => {
    const key = serviceAccountKeySchema.parse(JSON.parse(contents.toString()));
    return { email: key.client_email, privateKey: createPrivateKey(key.private_key) };
  }),
});

function readAppStoreSettings(env: NodeJS.ProcessEnv): AppStoreSettings | undefined {
  // APPLE_BUNDLE_ID alone does not enable purchases, because Sign in with Apple also reads it.
  if (!env.APPLE_APP_ID && !env.APPLE_ROOT_CA_FILE) return undefined;
  const settings = parseSettings(appStoreSchema, env);
  return {
    bundleId: settings.APPLE_BUNDLE_ID,
    appId: settings.APPLE_APP_ID,
    rootCertificate: settings.APPLE_ROOT_CA_FILE,
  };
}

function readGooglePlaySettings(env: NodeJS.ProcessEnv): GooglePlaySettings | undefined {
  if (!env.GOOGLE_PLAY_PACKAGE_NAME && !env.GOOGLE_PLAY_KEY_FILE) return undefined;
  const settings = parseSettings(googlePlaySchema, env);
  return {
    packageName: settings.GOOGLE_PLAY_PACKAGE_NAME,
    serviceAccount: settings.GOOGLE_PLAY_KEY_FILE,
    apiUrl: "https://androidpublisher.googleapis.com",
    tokenUrl: "https://oauth2.googleapis.com/token",
    // Below the app's 8-second request timeout, so that the app receives the 503.
    timeoutMs: 6000,
    retryDelaySeconds: 120,
  };
}

/** Throws when a store's settings are incomplete or invalid. */
export function createPurchaseServices(env: NodeJS.ProcessEnv): PurchaseServices {
  return { appStore: readAppStoreSettings(env), googlePlay: readGooglePlaySettings(env) };
}
