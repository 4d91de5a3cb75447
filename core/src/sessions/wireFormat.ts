import type { HistorySession, SessionUpload } from "../contract/sessions";
import { getDurationMin } from "./duration";
import type { SessionRecord } from "./sessionRecord";

export function toSessionUpload(session: SessionRecord): SessionUpload {
  return {
    id: session.id,
    startAt: new Date(session.startMs).toISOString(),
    endAt: session.endMs === null ? null : new Date(session.endMs).toISOString(),
    status: session.status,
    source: session.source,
    timezone: session.timezone,
    goalMin: session.goalMin,
    focusMin: session.focusMin ?? undefined,
  };
}

export function fromSessionUpload(upload: SessionUpload, day: string): SessionRecord {
  return {
    id: upload.id,
    startMs: Date.parse(upload.startAt),
    endMs: upload.endAt === null ? null : Date.parse(upload.endAt),
    status: upload.status,
    source: upload.source,
    day,
    timezone: upload.timezone,
    goalMin: upload.goalMin,
    focusMin: upload.focusMin ?? null,
  };
}

export function toHistorySession(
  session: SessionRecord & { xp: number; counted: boolean },
  userId: string,
): HistorySession {
  const durationMin = getDurationMin(session);
  return {
    ...toSessionUpload(session),
    userId,
    day: session.day,
    durationMin,
    focusMin: session.focusMin ?? durationMin,
    xp: session.xp,
    counted: session.counted,
  };
}

export function fromHistorySession(session: HistorySession): SessionRecord {
  // The response reports an unmeasured focus time as the duration.
  const focusMin = session.focusMin === session.durationMin ? null : session.focusMin;
  return fromSessionUpload({ ...session, focusMin }, session.day);
}
