import type { AppleCredential, AppleSignIn } from "@/ports/appleSignIn";

const APPLE_ACCOUNT = { subject: "000123.dev.0001", givenName: "Robin" };

/** Signs in one fixed Apple account. `baseUrl` serves the routes of `createAppleAuthServer`. */
export function createFakeAppleSignIn(baseUrl: string): AppleSignIn {
  return {
    async requestCredential(nonce) {
      const response = await fetch(`${baseUrl}/authorize`, {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify({ sub: APPLE_ACCOUNT.subject, nonce }),
      });
      if (!response.ok) throw new Error(`POST ${baseUrl}/authorize responded ${response.status}`);
      const tokens = (await response.json()) as Omit<AppleCredential, "givenName">;
      return { ...tokens, givenName: APPLE_ACCOUNT.givenName };
    },
  };
}
