import { clampSession } from "./duration";
import { sessionRecordSchema, type SessionRecord } from "./sessionRecord";

const STATUS_ORDER = { live: 0, ended: 1, discarded: 2 };
const RECORD_FIELDS = sessionRecordSchema.keyof().options;

/** The earliest end wins. For equal ends, the lower measured focus time does. */
function selectByEnd(left: SessionRecord, right: SessionRecord): SessionRecord {
  const field = left.endMs === right.endMs ? "focusMin" : "endMs";
  return (left[field] ?? Infinity) <= (right[field] ?? Infinity) ? left : right;
}

/**
 * Combines two versions of one session. The status, end and focus time do not depend on the
 * argument order. The other fields are fixed when the session starts, and come from `base`.
 */
export function mergeSessions(base: SessionRecord, update: SessionRecord): SessionRecord {
  const { id, startMs, source, day, timezone, goalMin } = base;
  const { status } = STATUS_ORDER[update.status] > STATUS_ORDER[base.status] ? update : base;
  const { endMs, focusMin } = selectByEnd(base, update);
  return clampSession({ id, startMs, endMs, status, source, day, timezone, goalMin, focusMin });
}

export function areSessionsEqual(left: SessionRecord, right: SessionRecord | undefined): boolean {
  return RECORD_FIELDS.every((field) => left[field] === right?.[field]);
}
