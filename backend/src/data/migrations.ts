import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type { Database } from "./database";

/** Applies pending migrations. An advisory lock serializes instances that start together. */
export async function migrateDatabase(db: Database, migrationsDirectory: string): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('unlatch_migrations'))");
    await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
