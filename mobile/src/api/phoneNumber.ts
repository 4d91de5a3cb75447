import type { ApiClient } from "./client";

/** `phoneNumber` is in E.164. */
export function requestPhoneCode(api: ApiClient, phoneNumber: string): Promise<void> {
  return api.sendRequest({ method: "POST", path: "/me/phone/code", body: { phoneNumber } });
}

export function verifyPhoneNumber(
  api: ApiClient,
  phoneNumber: string,
  code: string,
): Promise<void> {
  return api.sendRequest({ method: "PUT", path: "/me/phone", body: { phoneNumber, code } });
}

export function removePhoneNumber(api: ApiClient): Promise<void> {
  return api.sendRequest({ method: "DELETE", path: "/me/phone" });
}
