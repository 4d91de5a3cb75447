import { z } from "zod";

/** What a device records about a session. Scores are derived from these fields. */
export const sessionRecordSchema = z.object({
  id: z.string(),
  startMs: z.number(),
  /** Null while the session is live. */
  endMs: z.number().nullable(),
  status: z.enum(["live", "ended", "discarded"]),
  source: z.enum(["geofence", "manual"]),
  /** The calendar date of `startMs` in `timezone`. */
  day: z.string(),
  timezone: z.string(),
  goalMin: z.number(),
  /** Null when the platform reports no usage: focus time then equals the duration. */
  focusMin: z.number().nullable(),
});

export type SessionRecord = z.infer<typeof sessionRecordSchema>;
