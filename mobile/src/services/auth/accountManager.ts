import { ApiError } from "@/api/apiError";
import type { Credentials } from "@/api/client";
import type { Ports } from "@/ports/ports";
import { createAccount, type Account } from "@/services/account";
import { clearAccountStorage } from "@/services/storage/accountStorage";
import type { ReadonlyStore } from "@/services/types";
import type { TokenResponse } from "@unlatch/core/contract/auth";
import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { createCredentialStore } from "./credentialStore";

const MISSING_TOKEN_RESPONSE = {
  status: 401,
  headers: {},
  data: { code: "invalid_token", message: "Sign in again to continue." },
};

export type AuthState =
  | { status: "loading" | "storageUnreadable" | "signedOut"; account: null }
  /** With an expired token, the account's lock, recording and outbox keep running. */
  | { status: "signedIn" | "tokenExpired"; account: Account };

/** Tracks which account is active on this device. */
export type AccountManager = {
  store: ReadonlyStore<AuthState>;
  /** Loads the active account once. After a failed read, the next call tries again. */
  restoreAccount(): Promise<Account | null>;
  activateAccount(credential: TokenResponse): Promise<void>;
  /** Does nothing if `userId` is given and another account has become active. */
  deactivateAccount(options: { shouldEraseData: boolean; userId?: string }): Promise<void>;
};

export function createAccountManager(ports: Ports): AccountManager {
  const { activeAccount, storedToken } = createCredentialStore(ports);
  const store = createStore<AuthState>(() => ({ status: "loading", account: null }));
  const enqueue = pLimit(1);

  async function readToken(userId: string): Promise<string | null> {
    const stored = await storedToken.read();
    return stored?.userId === userId ? stored.token : null;
  }

  /** Ignores `token` if a newer sign-in has replaced it. */
  async function expireToken(userId: string, token: string | null): Promise<void> {
    const { status, account } = store.getState();
    if (status !== "signedIn" || account.userId !== userId) return;
    if (token !== (await readToken(userId))) return;
    await activeAccount.write({ userId, isTokenExpired: true });
    store.setState({ status: "tokenExpired", account });
  }

  function createCredentials(userId: string): Credentials {
    return {
      async getToken() {
        const token = await readToken(userId);
        if (token !== null && store.getState().status !== "tokenExpired") return token;
        await enqueue(expireToken, userId, null);
        throw new ApiError(MISSING_TOKEN_RESPONSE);
      },
      handleRejectedToken: (token) => enqueue(expireToken, userId, token),
    };
  }

  async function loadAccount(userId: string): Promise<Account> {
    const account = createAccount(ports, userId, createCredentials(userId));
    try {
      await account.load();
      return account;
    } catch (error) {
      account.dispose();
      throw error;
    }
  }

  async function readAuthState(): Promise<AuthState> {
    const active = await activeAccount.read();
    if (active === null) return { status: "signedOut", account: null };
    const account = await loadAccount(active.userId);
    return { status: active.isTokenExpired ? "tokenExpired" : "signedIn", account };
  }

  async function restoreAccount(): Promise<Account | null> {
    const { status, account } = store.getState();
    if (status !== "loading" && status !== "storageUnreadable") return account;
    try {
      store.setState(await readAuthState());
    } catch (error) {
      ports.reportError(error);
      store.setState({ status: "storageUnreadable", account: null });
    }
    return store.getState().account;
  }

  /** Lets the user lift the shield and erase data that can no longer be read. */
  async function createUnloadedAccount(): Promise<Account | null> {
    const active = await activeAccount.read();
    return active && createAccount(ports, active.userId, createCredentials(active.userId));
  }

  async function deactivateAccount(shouldEraseData: boolean, userId?: string): Promise<void> {
    let account = await restoreAccount();
    if (shouldEraseData) account ??= await createUnloadedAccount();
    if (account === null || (userId !== undefined && account.userId !== userId)) return;
    await account.tracking.stopTracking();
    await ports.lifecycle.setPeriodicWakesEnabled(false).catch(ports.reportError);
    account.dispose();
    try {
      if (shouldEraseData) {
        await ports.screenTime.deleteSelection(account.userId).catch(ports.reportError);
        await clearAccountStorage(ports.storage, account.userId);
      }
      // In this order, a kill between the two leaves the user signed out.
      await activeAccount.remove();
      await storedToken.remove();
    } finally {
      store.setState({ status: "signedOut", account: null });
    }
  }

  async function activateAccount({ userId, token }: TokenResponse): Promise<void> {
    if ((await restoreAccount())?.userId !== userId) await deactivateAccount(false);
    await storedToken.write({ userId, token });
    await activeAccount.write({ userId, isTokenExpired: false });
    const account = store.getState().account ?? (await loadAccount(userId));
    store.setState({ status: "signedIn", account });
  }

  return {
    store,
    restoreAccount: () => enqueue(restoreAccount),
    activateAccount: (credential) => enqueue(activateAccount, credential),
    deactivateAccount: ({ shouldEraseData, userId }) =>
      enqueue(deactivateAccount, shouldEraseData, userId),
  };
}
