import { sql } from "drizzle-orm";
import pg from "pg";
import { afterAll, expect, test } from "vitest";
import { getDatabaseUrl } from "../../dev/database/postgres";
import { startTestServer } from "../support/testServer";

const POOL_SIZE = 2;

const server = await startTestServer({ logLevel: "silent", databasePoolSize: POOL_SIZE });
const { db, databaseUrl } = server.context;
const databaseName = new URL(databaseUrl).pathname.slice(1);
const admin = new pg.Client(getDatabaseUrl("postgres"));
await admin.connect();
afterAll(() => Promise.all([admin.end(), server.close()]));

test.each(["/health", "/me"])("GET %s gets a 503 in an outage and a 200 after it", async (url) => {
  const user = await server.addUser();
  await server.app.ready();

  await admin.query(`alter database ${databaseName} allow_connections false`);
  await admin.query(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user",
    [databaseName],
  );
  const response = await user.sendRequest("GET", url);
  await admin.query(`alter database ${databaseName} allow_connections true`);

  expect([response.statusCode, response.json().code]).toEqual([503, "database_unavailable"]);
  await expect
    .poll(async () => (await user.sendRequest("GET", url)).statusCode, { timeout: 10_000 })
    .toBe(200);
});

test("a transaction whose connection closes before begin returns it to the pool", async () => {
  await server.context.jobs.stop();
  for (let index = 0; index < POOL_SIZE; index++) {
    db.$client.once("acquire", (client: pg.Client) => client.end());
    await expect(db.transaction(async () => {})).rejects.toThrow();
  }

  await expect(db.execute(sql`select 1`)).resolves.toMatchObject({ rowCount: 1 });
});
