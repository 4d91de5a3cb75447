import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";
import { isTransientDatabaseError } from "./databaseErrors";

export const CONNECTION_TIMEOUT_MS = 5000;
const DRIZZLE_CONFIG = { casing: "snake_case" } as const;

export type PoolSettings = {
  /** Defaults to 10 connections. */
  databasePoolSize?: number;
  /** Unset lets a query run without a time limit. */
  queryTimeoutMs?: number;
};

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or an open transaction. */
export type QueryRunner = PgDatabase<NodePgQueryResultHKT>;

/**
 * Replaces drizzle's pooled `transaction`, which in 0.45 never releases a client whose `begin`
 * fails. Each dropped connection would shrink the pool until no request could be served.
 */
function createTransactionRunner(pool: pg.Pool): Database["transaction"] {
  return async (action, config) => {
    const client = await pool.connect();
    let shouldDestroyClient = false;
    try {
      return await drizzle(client, DRIZZLE_CONFIG).transaction(action, config);
    } catch (error) {
      shouldDestroyClient = isTransientDatabaseError(error);
      throw error;
    } finally {
      client.release(shouldDestroyClient);
    }
  };
}

export function connectDatabase(
  url: string,
  onConnectionError: (error: Error) => void,
  settings: PoolSettings = {},
): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: settings.databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: settings.queryTimeoutMs,
  });
  // A dropped connection emits "error" on the client, and also on the pool when the client is idle.
  pool.on("error", onConnectionError);
  pool.on("connect", (client) => client.on("error", onConnectionError));
  const db = drizzle(pool, DRIZZLE_CONFIG);
  db.transaction = createTransactionRunner(pool);
  return db;
}
