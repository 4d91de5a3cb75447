import { createRemoteJWKSet, decodeJwt, errors, jwtVerify, SignJWT } from "jose";
import type { KeyObject } from "node:crypto";
import { z } from "zod";

/** The base URL of Apple's authorization server, and the issuer of its identity tokens. */
export const APPLE_AUTH_URL = "https://appleid.apple.com";

const REQUEST_TIMEOUT_MS = 5000;

// Any other error from `jwtVerify` means that the key set could not be fetched.
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

const identityClaimsSchema = z.object({ sub: z.string().min(1), nonce: z.string() });
const grantResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() });
const errorResponseSchema = z.object({ error: z.string() });

type AppleAuthOptions = {
  baseUrl: string;
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  clock: { getTimeMs(): number };
};

/** Each method rejects when Apple is unreachable or refuses the client secret. */
export type AppleAuthClient = {
  /** Resolves to null when `identityToken` is invalid. */
  verifyIdentityToken(identityToken: string): Promise<{ subject: string; nonce: string } | null>;
  /** Resolves to the refresh token, or to null unless `code` is valid and belongs to `subject`. */
  exchangeAuthorizationCode(code: string, subject: string): Promise<string | null>;
  revokeRefreshToken(refreshToken: string): Promise<void>;
};

export function createAppleAuthClient(options: AppleAuthOptions): AppleAuthClient {
  const { baseUrl, bundleId, teamId, keyId, privateKey, clock } = options;
  const keySet = createRemoteJWKSet(new URL(`${baseUrl}/auth/keys`), {
    timeoutDuration: REQUEST_TIMEOUT_MS,
  });

  function signClientSecret(): Promise<string> {
    const iat = Math.floor(clock.getTimeMs() / 1000);
    return new SignJWT({ iss: teamId, sub: bundleId, aud: APPLE_AUTH_URL, iat, exp: iat + 300 })
      .setProtectedHeader({ alg: "ES256", kid: keyId })
      .sign(privateKey);
  }

  /** Resolves to the response body, or to null on `invalid_grant`. */
  async function postForm(path: string, fields: Record<string, string>): Promise<string | null> {
    const credentials = { client_id: bundleId, client_secret: await signClientSecret() };
    const response = await fetch(`${baseUrl}${path}`, {
      method: "POST",
      body: new URLSearchParams({ ...credentials, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.ok) return response.text();
    const reason = errorResponseSchema.safeParse(await response.json().catch(() => null)).data;
    if (reason?.error === "invalid_grant") return null;
    throw new Error(`Apple ${path} responded ${response.status} (${reason?.error ?? "no code"})`);
  }

  return {
    async verifyIdentityToken(identityToken) {
      try {
        const { payload } = await jwtVerify(identityToken, keySet, {
          algorithms: ["RS256"],
          issuer: APPLE_AUTH_URL,
          audience: bundleId,
          requiredClaims: ["exp"],
          currentDate: new Date(clock.getTimeMs()),
        });
        const claims = identityClaimsSchema.safeParse(payload).data;
        return claims ? { subject: claims.sub, nonce: claims.nonce } : null;
      } catch (error) {
        if (INVALID_TOKEN_ERRORS.some((errorClass) => error instanceof errorClass)) return null;
        throw error;
      }
    },
    async exchangeAuthorizationCode(code, subject) {
      const body = await postForm("/auth/token", { grant_type: "authorization_code", code });
      if (body === null) return null;
      const grant = grantResponseSchema.parse(JSON.parse(body));
      return decodeJwt(grant.id_token).sub === subject ? grant.refresh_token : null;
    },
    async revokeRefreshToken(token) {
      await postForm("/auth/revoke", { token, token_type_hint: "refresh_token" });
    },
  };
}
