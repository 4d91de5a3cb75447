import { z } from "zod";
import { sessionRecordSchema } from "../sessions/sessionRecord";
import { dailyGoalSchema, daySchema, idSchema, instantSchema, timezoneSchema } from "./fields";

export const MAX_UPLOAD_BATCH_SIZE = 200;

const sessionUploadSchema = z.object({
  id: idSchema,
  startAt: instantSchema,
  /** Null while the session is live. */
  endAt: instantSchema.nullable(),
  status: sessionRecordSchema.shape.status,
  source: sessionRecordSchema.shape.source,
  timezone: timezoneSchema,
  goalMin: dailyGoalSchema,
  focusMin: z.int().min(0).nullish(),
});

export const uploadRequestSchema = z.object({
  sessions: z.array(sessionUploadSchema).max(MAX_UPLOAD_BATCH_SIZE),
});

// `reason` is a `RefusalReason`. It is a plain string so that an installed app parses a new one.
const uploadResultSchema = z.object({
  id: idSchema,
  accepted: z.boolean(),
  reason: z.string().optional(),
});

export const uploadResponseSchema = z.object({ results: z.array(uploadResultSchema) });

export const historyQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{0,15}$/, "Pass the nextCursor of an earlier response.")
    .optional(),
});

const historySessionSchema = sessionUploadSchema.extend({
  userId: idSchema,
  day: daySchema,
  durationMin: z.int(),
  focusMin: z.int(),
  xp: z.int(),
  counted: z.boolean(),
});

export const historyPageSchema = z.object({
  /** In order of last change. */
  sessions: z.array(historySessionSchema),
  nextCursor: z.string(),
  hasMore: z.boolean(),
});

export type SessionUpload = z.infer<typeof sessionUploadSchema>;
export type UploadResult = z.infer<typeof uploadResultSchema>;
export type HistorySession = z.infer<typeof historySessionSchema>;
export type HistoryPage = z.infer<typeof historyPageSchema>;
