import { personalRecordSchema, type PersonalRecord } from "../contract/users";
import type { ProgressState } from "./progressState";

type RecordKind = PersonalRecord["kind"];
type Records = ProgressState["records"];

const RECORD_KINDS = personalRecordSchema.shape.kind.options;

/** Sets each record that `values` exceeds. An equal value sets none. */
export function updateRecords(
  previousRecords: Records,
  values: Record<RecordKind, number>,
  origin: { sessionId: string; setAtMs: number },
): { records: Records; recordKinds: RecordKind[] } {
  const records = { ...previousRecords };
  const recordKinds = RECORD_KINDS.filter((kind) => values[kind] > (records[kind]?.value ?? 0));
  for (const kind of recordKinds) records[kind] = { value: values[kind], ...origin };
  return { records, recordKinds };
}

export function listRecords({ records }: ProgressState): PersonalRecord[] {
  return RECORD_KINDS.flatMap((kind) => {
    const record = records[kind];
    if (record === null) return [];
    const setAt = new Date(record.setAtMs).toISOString();
    return { kind, value: record.value, sessionId: record.sessionId, setAt };
  });
}
