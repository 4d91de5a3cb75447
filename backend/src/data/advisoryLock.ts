import { sql } from "drizzle-orm";
import type { QueryRunner } from "./database";

/** Locks `key` until `transaction` ends. For a unique value that may have no row to lock yet. */
export async function lockKey(transaction: QueryRunner, key: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}
