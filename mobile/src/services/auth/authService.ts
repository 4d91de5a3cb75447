import * as authApi from "@/api/auth";
import { createApiClient } from "@/api/client";
import type { Ports } from "@/ports/ports";
import type { LoginRequest, NewPasswordRequest } from "@unlatch/core/contract/auth";
import { requestAccountDeletion } from "./accountDeletion";
import { createAccountManager, type AccountManager } from "./accountManager";

export type AuthService = Pick<AccountManager, "store" | "restoreAccount"> & {
  requestEmailCode(email: string): Promise<void>;
  registerAccount(request: NewPasswordRequest): Promise<void>;
  resetPassword(request: NewPasswordRequest): Promise<void>;
  signInWithPassword(request: LoginRequest): Promise<void>;
  /** Resolves without signing in when the user cancels. */
  signInWithApple(): Promise<void>;
  /** The name that Apple provided for `userId`, as a default for onboarding. */
  getSuggestedName(userId: string): string | undefined;
  /** Stops tracking and keeps the account's device data. Works offline. */
  signOut(): Promise<void>;
  /** Stops tracking and deletes the account's device data, even unreadable data. Works offline. */
  eraseDeviceData(): Promise<void>;
  deleteAccount(): Promise<void>;
};

export function createAuthService(ports: Ports): AuthService {
  const { store, restoreAccount, activateAccount, deactivateAccount } = createAccountManager(ports);
  const publicApi = createApiClient(ports);
  const suggestedNames = new Map<string, string>();

  return {
    store,
    restoreAccount,
    requestEmailCode: (email) => authApi.requestEmailCode(publicApi, { email }),
    registerAccount: (request) => authApi.registerAccount(publicApi, request).then(activateAccount),
    resetPassword: (request) => authApi.resetPassword(publicApi, request).then(activateAccount),
    signInWithPassword: (request) =>
      authApi.logInWithPassword(publicApi, request).then(activateAccount),
    async signInWithApple() {
      const nonce = await authApi.createAppleNonce(publicApi);
      const credential = await ports.appleSignIn?.requestCredential(nonce);
      if (!credential) return;
      const { givenName, ...tokens } = credential;
      const response = await authApi.logInWithApple(publicApi, { ...tokens, nonce });
      if (givenName) suggestedNames.set(response.userId, givenName);
      await activateAccount(response);
    },
    getSuggestedName: (userId) => suggestedNames.get(userId),
    async signOut() {
      const { account } = store.getState();
      if (account === null) return;
      // Upload the end of a live session while the token is valid. Offline, both requests fail
      // and the session waits in the outbox for the next sign-in.
      await account.tracking.endSession();
      await Promise.allSettled([account.sessions.sync("locationWake")]);
      await Promise.allSettled([authApi.revokeToken(account.api)]);
      await deactivateAccount({ shouldEraseData: false, userId: account.userId });
    },
    eraseDeviceData: () => deactivateAccount({ shouldEraseData: true }),
    async deleteAccount() {
      const { account } = store.getState();
      if (account === null) return;
      await requestAccountDeletion(account.api);
      await deactivateAccount({ shouldEraseData: true, userId: account.userId });
    },
  };
}
