import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";

const CONNECTION_TIMEOUT_MS = 5000;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or an open transaction. */
export type QueryRunner = PgDatabase<NodePgQueryResultHKT>;

export function connectDatabase(url: string, onConnectionError: (error: Error) => void): Database {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A dropped connection emits "error" on the client, and also on the pool when the client is idle.
  pool.on("error", onConnectionError);
  pool.on("connect", (client) => client.on("error", onConnectionError));
  return drizzle(pool, { casing: "snake_case" });
}
