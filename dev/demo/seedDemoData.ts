import * as argon2 from "@node-rs/argon2";
import type { ServerContext } from "@unlatch/backend/common/context";
import { passwordCredentials } from "@unlatch/backend/features/auth/tables";
import { saveSessions } from "@unlatch/backend/features/sessions/saveSessions";
import { readAllSessions } from "@unlatch/backend/features/sessions/sessionRows";
import { createUser } from "@unlatch/backend/features/users/createUser";
import { users } from "@unlatch/backend/features/users/tables";
import type { SessionUpload } from "@unlatch/core/contract/sessions";
import { millisecondsInHour } from "date-fns/constants";
import { eq } from "drizzle-orm";
import { DEMO_FRIENDS } from "../friends/demoPeople";
import { ensureDemoPerson, seedDemoFriends } from "../friends/seedDemoFriends";
import { DEMO_ACCOUNT } from "./demoAccount";
import { buildDemoHistory, DEMO_DURATIONS_MIN } from "./demoHistory";

const MIN_SESSION_GAP_MS = 12 * millisecondsInHour;

async function ensureDemoUser({ db, clock }: ServerContext, timezone: string): Promise<string> {
  const { username, displayName, email, password } = DEMO_ACCOUNT;
  const [credential] = await db
    .select()
    .from(passwordCredentials)
    .where(eq(passwordCredentials.email, email));
  if (credential) return credential.userId;

  const passwordHash = await argon2.hash(password);
  return db.transaction(async (transaction) => {
    const userId = await createUser(transaction, new Date(clock.getTimeMs()));
    await transaction
      .update(users)
      .set({ username, displayName, timezone, onboarded: true })
      .where(eq(users.id, userId));
    await transaction.insert(passwordCredentials).values({ userId, email, passwordHash });
    return userId;
  });
}

/** Stores the sessions of `history` that follow the user's latest one. */
async function extendHistory(
  context: ServerContext,
  userId: string,
  history: SessionUpload[],
): Promise<void> {
  const storedSessions = await readAllSessions(context.db, userId);
  const startTimesMs = Array.from(storedSessions.values(), ({ startMs }) => startMs);
  const minStartMs = Math.max(0, ...startTimesMs) + MIN_SESSION_GAP_MS;
  const newSessions = history.filter(({ startAt }) => Date.parse(startAt) > minStartMs);
  if (newSessions.length > 0) await saveSessions(context, userId, newSessions);
}

/**
 * Creates the demo account and its friends if they are missing, and extends their histories to
 * yesterday. Resolves to the demo account's id.
 */
export async function seedDemoData(context: ServerContext, timezone: string): Promise<string> {
  const nowMs = context.clock.getTimeMs();
  const userId = await ensureDemoUser(context, timezone);
  await extendHistory(context, userId, buildDemoHistory(DEMO_DURATIONS_MIN, nowMs, timezone));

  await seedDemoFriends(context, userId);
  for (const friend of DEMO_FRIENDS) {
    if (!friend.routine) continue;
    const { dayCount, durationMin, restInterval } = friend.routine;
    const durationsMin = Array.from({ length: dayCount }, (_, index) =>
      (index + 1) % restInterval === 0 ? 0 : durationMin,
    );
    const friendId = await ensureDemoPerson(context, friend);
    await extendHistory(context, friendId, buildDemoHistory(durationsMin, nowMs, timezone));
  }
  return userId;
}
