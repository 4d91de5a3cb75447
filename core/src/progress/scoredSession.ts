import { z } from "zod";
import { personalRecordSchema } from "../contract/users";
import { getDurationMin } from "../sessions/duration";
import { sessionRecordSchema, type SessionRecord } from "../sessions/sessionRecord";

export const scoredSessionSchema = sessionRecordSchema.extend({
  /** Zero while live. */
  durationMin: z.number(),
  counted: z.boolean(),
  notCountedReason: z.enum(["tooShort", "overlap"]).nullable(),
  xp: z.number(),
  xpBreakdown: z.object({
    minuteXp: z.number(),
    goalBonusXp: z.number(),
    streakBonusXp: z.number(),
  }),
  /** The records that the session set when it ended, including those beaten since. */
  recordKinds: z.array(personalRecordSchema.shape.kind),
});

export type ScoredSession = z.infer<typeof scoredSessionSchema>;

export function toUncountedSession(
  session: SessionRecord,
  notCountedReason: ScoredSession["notCountedReason"],
): ScoredSession {
  return {
    ...session,
    durationMin: getDurationMin(session),
    counted: false,
    notCountedReason,
    xp: 0,
    xpBreakdown: { minuteXp: 0, goalBonusXp: 0, streakBonusXp: 0 },
    recordKinds: [],
  };
}
