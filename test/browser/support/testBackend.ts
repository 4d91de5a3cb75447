import fastifyStatic from "@fastify/static";
import { issueToken } from "@unlatch/backend/features/auth/tokens";
import { createUser } from "@unlatch/backend/features/users/createUser";
import type { Profile, ProfileUpdate } from "@unlatch/core/contract/users";
import { millisecondsInMinute } from "date-fns/constants";
import type { InjectOptions } from "fastify";
import { randomBytes, randomUUID } from "node:crypto";
import { dropDatabase, ensureDatabase } from "../../../dev/database/postgres";
import { createDevServer } from "../../../dev/server/createDevServer";

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;

/** Starts the dev backend on a new database and a free port. It also serves the exported page. */
export async function startTestBackend(options: {
  startTimeMs: number;
  timezone: string;
  staticDirectory: string;
}) {
  const { startTimeMs, timezone, staticDirectory } = options;
  const databaseName = `unlatch_test_${randomBytes(6).toString("hex")}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const { app, context, clock } = await createDevServer({ databaseUrl, startTimeMs, timezone });
  app.register(fastifyStatic, { root: staticDirectory });
  const url = await app.listen({ host: "127.0.0.1", port: 0 });

  /** Creates an onboarded account. Its `sendRequest` returns the JSON body and throws on an error. */
  async function addUser(fields: ProfileUpdate & { username: string }) {
    const userId = await createUser(context.db, new Date(clock.getTimeMs()));
    const token = await issueToken(context.db, userId, clock.getTimeMs());
    const headers = { authorization: `Bearer ${token}` };

    async function sendRequest(method: InjectOptions["method"], path: string, payload?: object) {
      const { statusCode, body } = await app.inject({ method, url: path, payload, headers });
      if (statusCode >= 400) throw new Error(`${method} ${path} responded ${statusCode}: ${body}`);
      return body ? JSON.parse(body) : undefined;
    }

    function addSession(startAt: string, durationMin: number) {
      const endAt = new Date(Date.parse(startAt) + durationMin * millisecondsInMinute);
      const session = { id: randomUUID(), startAt, endAt, timezone, goalMin: profile.dailyGoalMin };
      const sessions = [{ ...session, status: "ended", source: "geofence" }];
      return sendRequest("POST", "/sessions", { sessions });
    }

    const update = { displayName: fields.username, timezone, ...fields };
    const profile: Profile = await sendRequest("PATCH", "/me", update);
    const getProfile = (): Promise<Profile> => sendRequest("GET", "/me");
    return { ...profile, sendRequest, addSession, getProfile };
  }

  type User = Awaited<ReturnType<typeof addUser>>;

  /** Two crossed requests become a friendship. */
  async function addFriendship(first: User, second: User) {
    await first.sendRequest("POST", "/friends/requests", { username: second.username });
    await second.sendRequest("POST", "/friends/requests", { username: first.username });
  }

  async function close() {
    await app.close();
    await dropDatabase(databaseName);
  }

  return { url, app, context, clock, addUser, addFriendship, close };
}
