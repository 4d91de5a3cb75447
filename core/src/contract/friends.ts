import { z } from "zod";
import { daySchema, idSchema, inviteCodeSchema, usernameSchema } from "./fields";

export const MAX_PHONE_HASHES_PER_REQUEST = 1000;

/** Everything that a stranger may see of a user. */
const personSchema = z.object({
  id: idSchema,
  username: z.string(),
  displayName: z.string(),
  characterId: z.string(),
});

const friendSchema = personSchema.extend({
  level: z.int(),
  currentStreak: z.int(),
  isTraining: z.boolean(),
});

const friendRequestSchema = z.object({ id: idSchema, person: personSchema });

export const userParamsSchema = z.object({ userId: idSchema });

export const friendRequestParamsSchema = z.object({ id: idSchema });

/** The response of `GET /friends`. Friends who are training come first. */
export const friendListSchema = z.object({
  friends: z.array(friendSchema),
  incoming: z.array(friendRequestSchema),
  outgoing: z.array(friendRequestSchema),
});

/** The response of `GET /friends/:userId`. It holds days and no clock times. */
export const friendProfileSchema = friendSchema.extend({
  bestStreak: z.int(),
  /** The viewer's Monday, as on the board. */
  weekStart: daySchema,
  weeklyXp: z.int(),
  /** The days with a counted session in the last four weeks, newest first. */
  recentDays: z.array(daySchema),
  /** The time until the viewer may nudge again. A duration is immune to a wrong phone clock. */
  nudgeCooldownMs: z.int(),
});

/** The body of `POST /friends/requests`. */
export const newFriendRequestSchema = z.union([
  z.strictObject({ username: usernameSchema }),
  z.strictObject({ inviteCode: inviteCodeSchema }),
]);

/** The response of `POST /friends/requests`. `status` is `accepted` when two requests crossed. */
export const sentFriendRequestSchema = friendRequestSchema.extend({
  status: z.enum(["pending", "accepted"]),
});

/** The query of `GET /people`. `username` is a prefix. */
export const peopleSearchSchema = z.object({ username: usernameSchema });

/** The response of `GET /people` and `GET /blocks`. */
export const peopleSchema = z.object({ people: z.array(personSchema) });

/** The body of `POST /contacts/match`. Each hash is the hex SHA-256 of an E.164 number. */
export const contactMatchRequestSchema = z.object({
  phoneHashes: z.array(z.hash("sha256").toLowerCase()).min(1).max(MAX_PHONE_HASHES_PER_REQUEST),
});

const phoneMatchSchema = z.object({ phoneHash: z.string(), person: personSchema });

export const contactMatchResponseSchema = z.object({ matches: z.array(phoneMatchSchema) });

export type Person = z.infer<typeof personSchema>;
export type Friend = z.infer<typeof friendSchema>;
export type FriendRequest = z.infer<typeof friendRequestSchema>;
export type FriendList = z.infer<typeof friendListSchema>;
export type FriendProfile = z.infer<typeof friendProfileSchema>;
export type NewFriendRequest = z.infer<typeof newFriendRequestSchema>;
export type SentFriendRequest = z.infer<typeof sentFriendRequestSchema>;
export type PhoneMatch = z.infer<typeof phoneMatchSchema>;
