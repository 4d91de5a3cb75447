import { inArray } from "drizzle-orm";
import type { QueryRunner } from "../../data/database";
import { users } from "./tables";

/**
 * Locks the rows of `userIds` until `transaction` ends, in id order to avoid deadlocks.
 * Returns the ids of the users that exist.
 */
export async function lockUsers(transaction: QueryRunner, userIds: string[]): Promise<string[]> {
  const rows = await transaction
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for("no key update");
  return rows.map((row) => row.id);
}
