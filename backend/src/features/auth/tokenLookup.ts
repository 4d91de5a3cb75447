import DataLoader from "dataloader";
import { eq, sql } from "drizzle-orm";
import type { Database } from "../../data/database";
import { users } from "../users/tables";
import { accessTokens } from "./tables";

type TokenRow = { userId: string; expiresAt: Date; timezone: string };

/** Requests that arrive in one turn of the event loop share a query. No result is cached. */
export function createTokenLookup(
  db: Database,
): (tokenHash: string) => Promise<TokenRow | undefined> {
  const { tokenHash, userId, expiresAt } = accessTokens;
  const selectTokens = db
    .select({ tokenHash, userId, expiresAt, timezone: users.timezone })
    .from(accessTokens)
    .innerJoin(users, eq(users.id, userId))
    .where(sql`${tokenHash} = any(${sql.placeholder("hashes")})`)
    .prepare("select_tokens");

  async function findTokens(hashes: readonly string[]): Promise<(TokenRow | undefined)[]> {
    const rows = await selectTokens.execute({ hashes });
    const rowsByHash = new Map(rows.map((row) => [row.tokenHash, row]));
    return hashes.map((hash) => rowsByHash.get(hash));
  }

  const loader = new DataLoader(findTokens, { cache: false, batchScheduleFn: setImmediate });
  return (hash) => loader.load(hash);
}
