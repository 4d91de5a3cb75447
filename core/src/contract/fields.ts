import { z } from "zod";

export const MIN_DAILY_GOAL_MIN = 15;
export const MAX_DAILY_GOAL_MIN = 180;
export const DEFAULT_DAILY_GOAL_MIN = 30;

const CODE_SEPARATORS = /[\s\u2010-\u2015-]/g;
// Control characters, lone surrogates, line separators and bidirectional overrides.
const FORBIDDEN_NAME_CHARACTERS = /[\p{Cc}\p{Cs}\u2028-\u202e\u2066-\u2069]/u;
const VISIBLE_CHARACTER = /[^\s\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;

/** The response of a route that returns only a status. */
export const emptyResponseSchema = z.undefined();

export const idSchema = z.uuid().toLowerCase();

export const instantSchema = z.iso.datetime({ offset: true });

/** A calendar date, `YYYY-MM-DD`. */
export const daySchema = z.iso.date();

export const timezoneSchema = z.string().min(1).max(64);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, "That email address is too long.")
  .pipe(z.email("Enter an email address, like name@example.com."));

export const passwordSchema = z
  .string()
  .min(8, "Use at least 8 characters.")
  .max(256, "Use at most 256 characters.");

export const verificationCodeSchema = z
  .string()
  .overwrite((text) => text.normalize("NFKC").replace(CODE_SEPARATORS, ""))
  .regex(/^\d{6}$/, "Enter the 6-digit code.");

export const inviteCodeSchema = z
  .string()
  .overwrite((text) => text.normalize("NFKC").replace(CODE_SEPARATORS, "").toUpperCase())
  .regex(/^[A-Z0-9]{8}$/, "An invite code has 8 letters and digits.");

export const usernameSchema = z
  .string()
  .overwrite((text) => text.normalize("NFKC").trim().replace(/^@/, "").toLowerCase())
  .min(3, "Use at least 3 characters.")
  .max(20, "Use at most 20 characters.")
  .regex(/^[a-z0-9_]*$/, "Use only the letters a–z, digits and _.");

export const displayNameSchema = z
  .string()
  .trim()
  .normalize("NFC")
  .refine((name) => [...name].length >= 2, "Use at least 2 characters.")
  .regex(VISIBLE_CHARACTER, "Use a name that others can read.")
  .refine((name) => [...name].length <= 24, "Use at most 24 characters.")
  .refine(
    (name) => !FORBIDDEN_NAME_CHARACTERS.test(name),
    "Leave out line breaks and control characters.",
  );

export const dailyGoalSchema = z.int().min(MIN_DAILY_GOAL_MIN).max(MAX_DAILY_GOAL_MIN);
