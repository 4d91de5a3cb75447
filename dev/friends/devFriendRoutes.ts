import type { ServerContext } from "@unlatch/backend/common/context";
import { users } from "@unlatch/backend/features/users/tables";
import { idSchema } from "@unlatch/core/contract/fields";
import { pushTokenRequestSchema } from "@unlatch/core/contract/nudges";
import { inArray } from "drizzle-orm";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { ACTION_HANDLERS } from "./friendActions";
import { FRIEND_ACTIONS, type SentPush } from "./contract";
import type { LocalPushGateway } from "./localPushGateway";

type DevFriendOptions = { context: ServerContext; pushGateway: LocalPushGateway };

const actionRequestSchema = z.object({ action: z.enum(FRIEND_ACTIONS), userId: idSchema });

/** The server side of `createFriendControls`. */
export const devFriendRoutes: FastifyPluginAsyncZod<DevFriendOptions> = async (
  app,
  { context, pushGateway },
) => {
  app.post("/dev/friends/actions", { schema: { body: actionRequestSchema } }, async ({ body }) => ({
    message: await ACTION_HANDLERS[body.action](context, body.userId),
  }));

  app.get("/dev/friends/pushes", async (): Promise<SentPush[]> => {
    const pushes = [...pushGateway.sentPushes].reverse();
    const recipientIds = pushes.map(({ userId }) => userId);
    const recipients = await context.db.select().from(users).where(inArray(users.id, recipientIds));
    return pushes.map(({ userId, payload }) => ({
      id: payload.nudgeId,
      senderName: payload.senderName,
      recipientName: recipients.find(({ id }) => id === userId)?.displayName ?? "Deleted account",
    }));
  });

  app.post(
    "/dev/friends/pushes/receive",
    { schema: { body: pushTokenRequestSchema } },
    async ({ body }) => pushGateway.takeQueuedPushes(body.token),
  );
};
