import type { Clock } from "@/ports/clock";
import type { Unsubscribe } from "@/ports/subscription";
import type { ProfileService } from "@/services/profile/profileService";
import type { ReadonlyStore } from "@/services/types";
import { canStartManualSession, getPauseOptionsMin } from "@unlatch/core/lock/allowances";
import { advanceTracking, getNextDeadlineMs } from "@unlatch/core/lock/deadlines";
import { getLockStatus } from "@unlatch/core/lock/lockStatus";
import { isCrossingLikely } from "@unlatch/core/presence/presenceState";
import { MAX_SESSION_MS } from "@unlatch/core/sessions/limits";
import { createStore } from "zustand/vanilla";
import type { TrackingRepository } from "./trackingRepository";
import type { TrackingView } from "./types";

/** Every UTC offset is a multiple of this, so local midnight is too. */
const QUARTER_HOUR_MS = 15 * 60_000;

type Dependencies = {
  clock: Clock;
  profile: ProfileService;
  repository: TrackingRepository;
  /** Must save the state and then call `publishView`, which schedules the next deadline. */
  onDeadline(): void;
};

/** Derives what screens show from the stored state, and keeps it current while the process lives. */
type ViewPublisher = {
  store: ReadonlyStore<TrackingView>;
  publishView(): void;
  dispose(): void;
};

export function createViewPublisher({
  clock,
  profile,
  repository,
  onDeadline,
}: Dependencies): ViewPublisher {
  const store = createStore(buildView);
  const unsubscribeFromProfile = profile.store.subscribe(updateStore);
  let cancelDeadlineTimer: Unsubscribe | undefined;
  let cancelDayTimer: Unsubscribe | undefined;

  function buildView(): TrackingView {
    const state = advanceTracking(repository.getState(), clock.getTimeMs());
    const today = clock.getLocalDay(clock.getTimeMs());
    const isPro = profile.store.getState().profile?.pro ?? false;
    const pending = isCrossingLikely(state.presence) ? state.presence.pending : null;
    return {
      ...repository.getPermissions(),
      lock: getLockStatus(state),
      side: state.presence.side,
      pendingCrossing: pending && { side: pending.side, confirmAtMs: pending.confirmAtMs },
      homeZone: state.homeZone,
      appCount: state.appCount,
      isLockEnabled: state.isLockEnabled,
      liveSession: state.liveSession,
      canStartSession: canStartManualSession(state, today),
      pauseOptionsMin: getPauseOptionsMin(state, today, isPro),
      lockHistory: repository.getLockHistory(),
    };
  }

  /** While a daily allowance is used, repeats until midnight renews it. */
  function updateStore(): void {
    store.setState(buildView());
    cancelDayTimer?.();
    const nowMs = clock.getTimeMs();
    const today = clock.getLocalDay(nowMs);
    const { lastPauseDay, lastManualStartDay } = repository.getState();
    if ([lastPauseDay, lastManualStartDay].some((day) => day !== null && day >= today)) {
      cancelDayTimer = clock.startTimer(QUARTER_HOUR_MS - (nowMs % QUARTER_HOUR_MS), updateStore);
    }
  }

  return {
    store,
    publishView() {
      updateStore();
      cancelDeadlineTimer?.();
      const delayMs = getNextDeadlineMs(repository.getState()) - clock.getTimeMs();
      if (delayMs === Infinity) return;
      // A clock that was set back by weeks would overflow a 32-bit timer delay.
      cancelDeadlineTimer = clock.startTimer(
        Math.min(Math.max(0, delayMs), MAX_SESSION_MS),
        onDeadline,
      );
    },
    dispose() {
      unsubscribeFromProfile();
      cancelDeadlineTimer?.();
      cancelDayTimer?.();
    },
  };
}
