import * as argon2 from "@node-rs/argon2";
import type { ServerContext } from "@unlatch/backend/common/context";
import { passwordCredentials } from "@unlatch/backend/features/auth/tables";
import { saveSessions } from "@unlatch/backend/features/sessions/saveSessions";
import { readAllSessions } from "@unlatch/backend/features/sessions/sessionRows";
import { createUser } from "@unlatch/backend/features/users/createUser";
import { users } from "@unlatch/backend/features/users/tables";
import { millisecondsInHour } from "date-fns/constants";
import { eq } from "drizzle-orm";
import { DEMO_ACCOUNT } from "./demoAccount";
import { buildDemoHistory } from "./demoHistory";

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

/** Creates the demo account if it is missing, extends its history to yesterday and returns its id. */
export async function seedDemoAccount(context: ServerContext, timezone: string): Promise<string> {
  const userId = await ensureDemoUser(context, timezone);
  const storedSessions = await readAllSessions(context.db, userId);
  const latestStartMs = Math.max(
    0,
    ...Array.from(storedSessions.values(), ({ startMs }) => startMs),
  );
  const newSessions = buildDemoHistory(context.clock.getTimeMs(), timezone).filter(
    ({ startAt }) => Date.parse(startAt) > latestStartMs + MIN_SESSION_GAP_MS,
  );
  if (newSessions.length > 0) await saveSessions(context, userId, newSessions);
  return userId;
}
