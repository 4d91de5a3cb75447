import { createPrivateKey, type KeyObject } from "node:crypto";
import { z } from "zod";
import { createFileSchema, parseSettings } from "../../../common/settings";
import { APPLE_AUTH_URL, createAppleAuthClient, type AppleAuthClient } from "./appleAuthClient";

function parseSignInKey(contents: Buffer): KeyObject {
  const key = createPrivateKey(contents);
  if (key.asymmetricKeyDetails?.namedCurve !== "prime256v1") throw new Error("Not a P-256 key");
  return key;
}

const appleIdentifierSchema = z.string().regex(/^[A-Z0-9]{10}$/, "must be 10 capitals or digits");

const appleAuthSchema = z.object({
  APPLE_BUNDLE_ID: z.string(),
  APPLE_TEAM_ID: appleIdentifierSchema,
  APPLE_SIGN_IN_KEY_ID: appleIdentifierSchema,
  APPLE_SIGN_IN_KEY_FILE: createFileSchema("a P-256 private key (.p8)", parseSignInKey),
});

/** Returns undefined when no sign-in key is set. Throws when the settings are incomplete. */
export function createConfiguredAppleAuth(
  env: NodeJS.ProcessEnv,
  clock: { getTimeMs(): number },
): AppleAuthClient | undefined {
  if (!env.APPLE_SIGN_IN_KEY_ID && !env.APPLE_SIGN_IN_KEY_FILE) return undefined;
  const settings = parseSettings(appleAuthSchema, env);
  return createAppleAuthClient({
    baseUrl: APPLE_AUTH_URL,
    bundleId: settings.APPLE_BUNDLE_ID,
    teamId: settings.APPLE_TEAM_ID,
    keyId: settings.APPLE_SIGN_IN_KEY_ID,
    privateKey: settings.APPLE_SIGN_IN_KEY_FILE,
    clock,
  });
}
