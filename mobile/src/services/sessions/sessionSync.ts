import { ApiError } from "@/api/apiError";
import type { ProfileService } from "@/services/profile/profileService";
import { createRetryScheduler } from "@/services/retry/retryScheduler";
import type { AccountContext, SyncTrigger } from "@/services/types";
import pLimit from "p-limit";
import { downloadHistory } from "./downloadHistory";
import type { SessionRepository } from "./sessionRepository";
import { uploadOutbox } from "./uploadOutbox";

/** Decides when the outbox is uploaded and the history is downloaded. */
type SessionSync = {
  sync(trigger: SyncTrigger): Promise<void>;
  /** Starts an attempt without waiting for it. */
  startSync(): void;
  dispose(): void;
};

export function createSessionSync(
  context: AccountContext,
  repository: SessionRepository,
  profile: Pick<ProfileService, "refreshProfile">,
): SessionSync {
  const { ports, reportUnexpectedError } = context;
  const retryScheduler = createRetryScheduler(ports.clock, startSync);
  const enqueue = pLimit(1);
  let lastAttempt = Promise.resolve();
  let unfinishedAttemptCount = 0;
  let isDownloadDue = false;
  let isDisposed = false;

  async function exchangeSessions(): Promise<void> {
    const acceptedCount = await uploadOutbox(context, repository);
    // The profile carries the achievements and characters that the upload may have unlocked.
    if (acceptedCount > 0 && ports.lifecycle.isForeground()) {
      profile.refreshProfile().catch(reportUnexpectedError);
    }
    if (isDownloadDue) await downloadHistory(context, repository);
    isDownloadDue = false;
  }

  async function runAttempt(shouldDownload: boolean): Promise<void> {
    isDownloadDue ||= shouldDownload;
    try {
      if (isDisposed || retryScheduler.isThrottled()) return;
      await exchangeSessions();
      if (repository.listPendingSessions().length > 0) retryScheduler.scheduleRetry();
      else retryScheduler.reset();
    } catch (error) {
      // After a 401 no retry can succeed. The next sign-in triggers a sync.
      const isUnauthorized = error instanceof ApiError && error.status === 401;
      if (!isUnauthorized) retryScheduler.scheduleRetry(error);
      throw error;
    } finally {
      unfinishedAttemptCount -= 1;
    }
  }

  function enqueueAttempt({ shouldDownload }: { shouldDownload: boolean }): Promise<void> {
    unfinishedAttemptCount += 1;
    lastAttempt = enqueue(runAttempt, shouldDownload);
    return lastAttempt;
  }

  function startSync(): void {
    enqueueAttempt({ shouldDownload: false }).catch(reportUnexpectedError);
  }

  return {
    startSync,
    async sync(trigger) {
      if (trigger !== "locationWake") return enqueueAttempt({ shouldDownload: true });
      if (repository.listPendingSessions().length === 0) return;
      // A wake has time for one request timeout, so it joins an attempt that is under way.
      return unfinishedAttemptCount > 0 ? lastAttempt : enqueueAttempt({ shouldDownload: false });
    },
    dispose() {
      isDisposed = true;
      retryScheduler.dispose();
    },
  };
}
