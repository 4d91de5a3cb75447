import { z } from "zod";
import {
  dailyGoalSchema,
  displayNameSchema,
  idSchema,
  instantSchema,
  timezoneSchema,
  usernameSchema,
  verificationCodeSchema,
} from "./fields";

export const personalRecordSchema = z.object({
  kind: z.enum(["longestSession", "mostWeeklyXp", "longestStreak"]),
  value: z.int(),
  sessionId: idSchema.nullable(),
  setAt: instantSchema,
});

// Character, product and achievement ids are plain strings so that an installed app still parses
// the response after the catalog grows.
export const profileSchema = z.object({
  id: idSchema,
  username: z.string(),
  displayName: z.string(),
  characterId: z.string(),
  level: z.int(),
  totalXp: z.int(),
  currentStreak: z.int(),
  bestStreak: z.int(),
  dailyGoalMin: z.int(),
  timezone: z.string(),
  isTraining: z.boolean(),
  pro: z.boolean(),
  createdAt: instantSchema,
  /** True once the user has saved a display name. */
  onboarded: z.boolean(),
  inviteCode: z.string(),
  hasPhoneNumber: z.boolean(),
  ownedCharacterIds: z.array(z.string()),
  ownedProductIds: z.array(z.string()),
  achievements: z.array(z.object({ code: z.string(), earnedAt: instantSchema })),
  records: z.array(personalRecordSchema),
});

export const profileUpdateSchema = z
  .strictObject({
    displayName: displayNameSchema,
    username: usernameSchema,
    characterId: z.string().min(1).max(40),
    dailyGoalMin: dailyGoalSchema,
    timezone: timezoneSchema,
  })
  .partial();

/** The body of `POST /me/phone/code`. */
export const phoneCodeRequestSchema = z.object({ phoneNumber: z.e164() });

/** The body of `PUT /me/phone`. */
export const phoneVerificationRequestSchema = phoneCodeRequestSchema.extend({
  code: verificationCodeSchema,
});

export type PersonalRecord = z.infer<typeof personalRecordSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
