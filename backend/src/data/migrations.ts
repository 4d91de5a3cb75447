import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { CONNECTION_TIMEOUT_MS } from "./database";

/**
 * Runs `action` under an advisory lock that serializes the schema changes of instances that start
 * together. `action` receives the lock's own connection, which has no query timeout.
 */
export async function runWithSchemaLock(
  databaseUrl: string,
  action: (client: pg.Client) => PromiseLike<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`Cannot connect to DATABASE_URL: ${cause.message || cause.code}`, { cause });
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('unlatch_migrations'))");
    await action(client);
  } finally {
    // Closing the connection releases the lock.
    await client.end();
  }
}

export function migrateDatabase(client: pg.Client, migrationsDirectory: string): Promise<void> {
  return migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
}
