import { z } from "zod";
import { MAX_FRIENDS } from "../social/limits";
import { idSchema } from "./fields";
import type { NudgePayload } from "./pushGateway";

const nudgePayloadSchema = z.object({
  nudgeId: idSchema,
  senderId: idSchema,
  senderName: z.string(),
}) satisfies z.ZodType<NudgePayload>;

/** The response of `POST /friends/:userId/nudge`. */
export const sentNudgeSchema = z.object({ id: idSchema, nudgeCooldownMs: z.int() });

/** The response of `GET /nudges`: the nudges that neither a push nor a refresh has delivered. */
export const undeliveredNudgesSchema = z.object({ nudges: z.array(nudgePayloadSchema) });

/** The body of `POST /nudges/acknowledge`. */
export const nudgeAcknowledgementSchema = z.object({
  nudgeIds: z.array(idSchema).min(1).max(MAX_FRIENDS),
});

/** The body of `PUT /me/push-token`. */
export const pushTokenRequestSchema = z.object({ token: z.string().min(1).max(4096) });

export type SentNudge = z.infer<typeof sentNudgeSchema>;
