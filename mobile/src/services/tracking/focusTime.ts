import type { AccountContext } from "@/services/types";
import type { SessionRecord } from "@unlatch/core/sessions/sessionRecord";

/** Sets `focusMin` of an ended session. It stays null when the platform reports no usage. */
export async function addFocusTime(
  { ports, userId }: AccountContext,
  session: SessionRecord,
): Promise<SessionRecord> {
  const { startMs, endMs } = session;
  if (endMs === null) return session;
  const usageMs = await ports.screenTime
    .getBlockedUsageMs(userId, startMs, endMs)
    .catch(ports.reportError);
  if (typeof usageMs !== "number") return session;
  return { ...session, focusMin: Math.max(0, Math.floor((endMs - startMs - usageMs) / 60_000)) };
}
