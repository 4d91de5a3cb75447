import { computeKeyedHash } from "../../common/keyedHash";

/**
 * `deviceHash` is the hex SHA-256 of an E.164 number. That hash is cheap to reverse by enumeration,
 * so the database holds only a keyed hash of it.
 */
export function computeStoredPhoneHash(appSecret: string, deviceHash: string): string {
  return computeKeyedHash(appSecret, "phone", deviceHash);
}
