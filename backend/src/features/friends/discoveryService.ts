import type { Person, PhoneMatch } from "@unlatch/core/contract/friends";
import { and, eq, inArray, like, ne, sql, type SQL } from "drizzle-orm";
import type { ServerContext } from "../../common/context";
import { computeStoredPhoneHash } from "../users/phoneHash";
import { users } from "../users/tables";
import { matchVisibleUsers, PERSON_COLUMNS } from "./friendshipQueries";

const MAX_SEARCH_RESULTS = 20;

function matchDiscoverableUsers(viewerId: string): SQL | undefined {
  return and(eq(users.onboarded, true), ne(users.id, viewerId), matchVisibleUsers(viewerId));
}

/** Returns the shortest usernames that start with `prefix`, so an exact match comes first. */
export function searchPeople(
  { db }: ServerContext,
  viewerId: string,
  prefix: string,
): Promise<Person[]> {
  // `_` is the only LIKE wildcard that a username can contain.
  const pattern = `${prefix.replaceAll("_", "\\_")}%`;
  return db
    .select(PERSON_COLUMNS)
    .from(users)
    .where(and(like(users.username, pattern), matchDiscoverableUsers(viewerId)))
    .orderBy(sql`length(${users.username})`, users.username)
    .limit(MAX_SEARCH_RESULTS);
}

/** Looks up the owners of `phoneHashes`, and stores none of them. */
export async function matchPhoneHashes(
  { db, appSecret }: ServerContext,
  viewerId: string,
  phoneHashes: string[],
): Promise<PhoneMatch[]> {
  const hashesByStoredHash = new Map(
    phoneHashes.map((hash) => [computeStoredPhoneHash(appSecret, hash), hash]),
  );
  const hasMatchingNumber = inArray(users.phoneHash, [...hashesByStoredHash.keys()]);
  const rows = await db
    .select({ storedHash: users.phoneHash, person: PERSON_COLUMNS })
    .from(users)
    .where(and(hasMatchingNumber, matchDiscoverableUsers(viewerId)));
  return rows.flatMap(({ storedHash, person }) => {
    const phoneHash = storedHash && hashesByStoredHash.get(storedHash);
    return phoneHash ? [{ phoneHash, person }] : [];
  });
}
