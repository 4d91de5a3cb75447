import type { AppleSignIn } from "@/ports/appleSignIn";
import { AppleAuthenticationScope, signInAsync } from "expo-apple-authentication";

function isCancellation(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_REQUEST_CANCELED";
}

export const appleSignIn: AppleSignIn = {
  async requestCredential(nonce) {
    try {
      const { identityToken, authorizationCode, fullName } = await signInAsync({
        nonce,
        requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
      });
      if (!identityToken || !authorizationCode) {
        throw new Error("The Apple credential has no identityToken or no authorizationCode");
      }
      return { identityToken, authorizationCode, givenName: fullName?.givenName ?? null };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
};
