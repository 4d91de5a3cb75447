import {
  appleNonceResponseSchema,
  tokenResponseSchema,
  type AppleSignInRequest,
  type CodeRequest,
  type LoginRequest,
  type NewPasswordRequest,
  type TokenResponse,
} from "@unlatch/core/contract/auth";
import type { ApiClient } from "./client";

export function requestEmailCode(api: ApiClient, body: CodeRequest): Promise<void> {
  return api.sendRequest({ method: "POST", path: "/auth/code", body });
}

export function registerAccount(api: ApiClient, body: NewPasswordRequest): Promise<TokenResponse> {
  return api.requestJson(tokenResponseSchema, { method: "POST", path: "/auth/register", body });
}

export function resetPassword(api: ApiClient, body: NewPasswordRequest): Promise<TokenResponse> {
  return api.requestJson(tokenResponseSchema, { method: "POST", path: "/auth/reset", body });
}

export function logInWithPassword(api: ApiClient, body: LoginRequest): Promise<TokenResponse> {
  return api.requestJson(tokenResponseSchema, { method: "POST", path: "/auth/login", body });
}

export async function createAppleNonce(api: ApiClient): Promise<string> {
  const { nonce } = await api.requestJson(appleNonceResponseSchema, {
    method: "POST",
    path: "/auth/apple/nonce",
  });
  return nonce;
}

export function logInWithApple(api: ApiClient, body: AppleSignInRequest): Promise<TokenResponse> {
  return api.requestJson(tokenResponseSchema, { method: "POST", path: "/auth/apple", body });
}

export function revokeToken(api: ApiClient): Promise<void> {
  return api.sendRequest({ method: "POST", path: "/auth/logout" });
}
