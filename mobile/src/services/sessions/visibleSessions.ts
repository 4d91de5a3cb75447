import { compareSessions } from "@unlatch/core/sessions/order";
import type { SessionRecord } from "@unlatch/core/sessions/sessionRecord";

/** Keeps the last of the `versions` of each session unless it is discarded, in start order. */
export function listVisibleSessions<Session extends SessionRecord>(versions: Session[]): Session[] {
  const sessionsById = new Map(versions.map((session) => [session.id, session]));
  return [...sessionsById.values()]
    .filter(({ status }) => status !== "discarded")
    .sort(compareSessions);
}
