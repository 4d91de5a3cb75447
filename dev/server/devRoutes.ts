import type { ServerContext } from "@unlatch/backend/common/context";
import { NotFoundError } from "@unlatch/backend/common/errors";
import { issueToken } from "@unlatch/backend/features/auth/tokens";
import { users } from "@unlatch/backend/features/users/tables";
import { usernameSchema } from "@unlatch/core/contract/fields";
import { eq } from "drizzle-orm";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { DEMO_ACCOUNT } from "../demo/demoAccount";
import { seedDemoData } from "../demo/seedDemoData";
import type { DevClock } from "./devClock";
import type { Mailbox, MailboxMessage } from "./mailbox";

/** What the simulator polls. */
export type DevState = { clockOffsetMs: number; messages: MailboxMessage[] };

type DevRouteOptions = {
  context: ServerContext;
  clock: DevClock;
  mailbox: Mailbox;
  timezone: string;
};

const skipSchema = z.object({ durationMs: z.int().positive() });
const signInSchema = z.object({ username: usernameSchema });

export const devRoutes: FastifyPluginAsyncZod<DevRouteOptions> = async (app, options) => {
  const { context, clock, mailbox, timezone } = options;

  async function findUserId(username: string): Promise<string> {
    // Seeding again restores a deleted demo account and fills the days since the last start.
    if (username === DEMO_ACCOUNT.username) return seedDemoData(context, timezone);
    const [user] = await context.db.select().from(users).where(eq(users.username, username));
    if (!user) throw new NotFoundError("unknown_user", `No account is named “${username}”.`);
    return user.id;
  }

  app.get("/dev/state", async (): Promise<DevState> => {
    return { clockOffsetMs: clock.getOffsetMs(), messages: mailbox.messages };
  });

  app.post("/dev/clock/skip", { schema: { body: skipSchema } }, ({ body }) =>
    clock.skipTime(body.durationMs),
  );

  app.post("/dev/sign-in", { schema: { body: signInSchema } }, async ({ body }) => {
    const userId = await findUserId(body.username);
    return { userId, token: await issueToken(context.db, userId, clock.getTimeMs()) };
  });
};
