import type { Unsubscribe } from "@/ports/subscription";
import type { ProfileService } from "@/services/profile/profileService";
import type { AccountContext } from "@/services/types";
import type { SessionRecord } from "@unlatch/core/sessions/sessionRecord";
import { startMinuteTicker } from "./minuteTicker";
import { createSessionRepository } from "./sessionRepository";
import { createSessionSync } from "./sessionSync";
import type { SessionsService } from "./types";

export function createSessionsService(
  context: AccountContext,
  { profile }: { profile: Pick<ProfileService, "refreshProfile"> },
): SessionsService {
  const { ports } = context;
  const repository = createSessionRepository(context);
  const sessionSync = createSessionSync(context, repository, profile);
  let stopTicker: Unsubscribe | undefined;

  async function recordSession(session: SessionRecord): Promise<void> {
    await repository.saveSession(session);
    sessionSync.startSync();
  }

  function refreshState(): Promise<void> {
    return repository.refreshState().catch(ports.reportError);
  }

  return {
    store: repository.store,
    loadMonth: repository.loadMonth,
    previewDeletion: repository.previewDeletion,
    recordSession,
    deleteSession: (session) => recordSession({ ...session, status: "discarded" }),
    load() {
      stopTicker ??= startMinuteTicker(ports, () => void refreshState());
      return repository.load();
    },
    async sync(trigger) {
      await refreshState();
      await sessionSync.sync(trigger);
    },
    dispose() {
      stopTicker?.();
      sessionSync.dispose();
    },
  };
}
