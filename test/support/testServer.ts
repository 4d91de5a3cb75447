import type { ServerServices } from "@unlatch/backend/common/context";
import { createServer } from "@unlatch/backend/createServer";
import type { Mail } from "@unlatch/backend/features/auth/services";
import { issueToken } from "@unlatch/backend/features/auth/tokens";
import { createUser } from "@unlatch/backend/features/users/createUser";
import { users } from "@unlatch/backend/features/users/tables";
import { eq } from "drizzle-orm";
import type { InjectOptions } from "fastify";
import { randomBytes } from "node:crypto";
import { dropDatabase, ensureDatabase } from "../../dev/database/postgres";

export const WEDNESDAY_NOON_MS = Date.parse("2027-01-06T12:00:00Z");

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer["addUser"]>>;

/** Builds the real server on a new database, with a clock that only the test moves. */
export async function startTestServer(overrides: Partial<ServerServices> = {}) {
  const databaseName = `unlatch_test_${randomBytes(6).toString("hex")}`;
  const clock = { timeMs: WEDNESDAY_NOON_MS, getTimeMs: () => clock.timeMs };
  const sentMail: Mail[] = [];
  const { app, context } = await createServer({
    databaseUrl: await ensureDatabase(databaseName),
    appSecret: randomBytes(32).toString("hex"),
    logLevel: "error",
    clock,
    mailer: {
      async sendMail(mail) {
        sentMail.push(mail);
      },
    },
    ...overrides,
  });

  function createClient(token?: string) {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    return {
      sendRequest: (method: InjectOptions["method"], url: string, payload?: object) =>
        app.inject({ method, url, payload, headers }),
    };
  }

  /** Inserts an onboarded, signed-in user. */
  async function addUser(fields: Partial<typeof users.$inferInsert> = {}) {
    const nowMs = context.clock.getTimeMs();
    const userId = await createUser(context.db, new Date(nowMs));
    const [user] = await context.db
      .update(users)
      .set({ onboarded: true, ...fields })
      .where(eq(users.id, userId))
      .returning();
    const token = await issueToken(context.db, userId, nowMs);
    return { ...user!, token, ...createClient(token) };
  }

  /** Returns the verification code in the subject of the latest mail. */
  function getLatestCode() {
    return sentMail.at(-1)!.subject.match(/\d{6}/)![0];
  }

  async function close() {
    await app.close();
    await dropDatabase(databaseName);
  }

  return { app, context, clock, sentMail, getLatestCode, createClient, addUser, close };
}
