import { userInfo } from "node:os";
import pg from "pg";

function getServerUrl(): URL {
  const url = new URL(process.env.DATABASE_URL || "postgres://localhost:5432/postgres");
  url.username ||= userInfo().username;
  return url;
}

export function getDatabaseUrl(databaseName: string): string {
  const url = getServerUrl();
  url.pathname = databaseName;
  return url.href;
}

async function runAdminQuery(text: string, values: unknown[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client(getDatabaseUrl("postgres"));
  try {
    await client.connect();
  } catch (cause) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${getServerUrl().host}. Start it, or set DATABASE_URL=postgres://user:password@host:5432/database.`,
      { cause },
    );
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates `databaseName` if it is missing and returns its URL. */
export async function ensureDatabase(databaseName: string): Promise<string> {
  const { rowCount } = await runAdminQuery("select from pg_database where datname = $1", [
    databaseName,
  ]);
  if (rowCount === 0) await runAdminQuery(`create database ${pg.escapeIdentifier(databaseName)}`);
  return getDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdminQuery(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
}
