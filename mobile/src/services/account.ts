import { createApiClient, type ApiClient, type Credentials } from "@/api/client";
import { ApiError } from "@/api/apiError";
import type { Ports } from "@/ports/ports";
import { createBoardService, type BoardService } from "./board/boardService";
import { createNudgeService, type NudgeService } from "./nudges/nudgeService";
import { createProfileService, type ProfileService } from "./profile/profileService";
import { createPurchaseService, type PurchaseService } from "./purchases/purchaseService";
import { createSessionsService } from "./sessions/sessionsService";
import type { SessionsService } from "./sessions/types";
import { createAccountStorage } from "./storage/accountStorage";
import { createTrackingService } from "./tracking/trackingService";
import type { TrackingService } from "./tracking/types";
import type { AccountContext, AccountService, SyncTrigger } from "./types";

/** The services of one account on this device. */
export type Account = Required<AccountService> & {
  userId: string;
  api: ApiClient;
  reportUnexpectedError: AccountContext["reportUnexpectedError"];
  profile: ProfileService;
  sessions: SessionsService;
  tracking: TrackingService;
  purchases: PurchaseService;
  board: BoardService;
  nudges: NudgeService;
};

export function createAccount(ports: Ports, userId: string, credentials: Credentials): Account {
  const disposal = new AbortController();
  const api = createApiClient(ports, credentials);
  const storage = createAccountStorage(ports.storage, userId, disposal.signal);
  const context: AccountContext = { userId, ports, api, storage, reportUnexpectedError };

  const profile = createProfileService(context);
  const sessions = createSessionsService(context, { profile });
  const tracking = createTrackingService(context, { profile, sessions });
  const purchases = createPurchaseService(context, { profile });
  const board = createBoardService(context);
  const nudges = createNudgeService(context);
  const services: AccountService[] = [profile, sessions, purchases, board, nudges];

  function reportUnexpectedError(error: unknown): void {
    // Failed requests are expected offline, and the next trigger retries them.
    if (!(error instanceof ApiError) && !disposal.signal.aborted) ports.reportError(error);
  }

  return {
    userId,
    api,
    reportUnexpectedError,
    profile,
    sessions,
    tracking,
    purchases,
    board,
    nudges,
    async load() {
      // The lock needs only its own state. The other services recover in their next sync.
      const optionalLoads = services.map((service) => service.load?.().catch(ports.reportError));
      await Promise.all([tracking.load(), ...optionalLoads]);
    },
    async sync(trigger: SyncTrigger) {
      await Promise.all(
        services.map((service) => service.sync(trigger).catch(reportUnexpectedError)),
      );
    },
    dispose() {
      disposal.abort();
      for (const service of [...services, tracking]) service.dispose?.();
    },
  };
}
