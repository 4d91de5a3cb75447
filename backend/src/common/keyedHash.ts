import { createHmac } from "node:crypto";

/** `purpose` separates the uses of `secret`, so that a hash from one is useless in another. */
export function computeKeyedHash(secret: string, purpose: string, value: string): string {
  return createHmac("sha256", secret).update(`${purpose}:${value}`).digest("base64url");
}
