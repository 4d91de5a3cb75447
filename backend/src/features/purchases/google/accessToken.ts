import { SignJWT } from "jose";
import { z } from "zod";
import type { ServerContext } from "../../../common/context";
import type { GooglePlaySettings } from "../services";

const SCOPE = "https://www.googleapis.com/auth/androidpublisher";
const ASSERTION_LIFETIME_SECONDS = 3600;
const EXPIRY_MARGIN_MS = 60_000;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

type AccessTokenSource = {
  getToken(signal: AbortSignal): Promise<string>;
  discardToken(): void;
};

/** Obtains and caches the service account's OAuth token (the JWT bearer grant of RFC 7523). */
export function createAccessTokenSource(
  { serviceAccount, tokenUrl }: GooglePlaySettings,
  clock: ServerContext["clock"],
): AccessTokenSource {
  let cached: { token: string; expiresAtMs: number } | null = null;

  async function requestToken(signal: AbortSignal) {
    const nowMs = clock.getTimeMs();
    const nowSeconds = Math.floor(nowMs / 1000);
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: "RS256", typ: "JWT" })
      .setIssuer(serviceAccount.email)
      .setAudience(tokenUrl)
      .setIssuedAt(nowSeconds)
      .setExpirationTime(nowSeconds + ASSERTION_LIFETIME_SECONDS)
      .sign(serviceAccount.privateKey);
    const body = new URLSearchParams({
      grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
      assertion,
    });
    const response = await fetch(tokenUrl, { method: "POST", body, signal });
    if (!response.ok) {
      throw new Error(`the token request returned ${response.status}: ${await response.text()}`);
    }
    const { access_token, expires_in } = tokenResponseSchema.parse(await response.json());
    return { token: access_token, expiresAtMs: nowMs + expires_in * 1000 - EXPIRY_MARGIN_MS };
  }

  return {
    async getToken(signal) {
      if (!cached || cached.expiresAtMs <= clock.getTimeMs()) cached = await requestToken(signal);
      return cached.token;
    },
    discardToken() {
      cached = null;
    },
  };
}
