import type { Wake } from "@/ports/lifecycle";
import type { ProfileService } from "@/services/profile/profileService";
import type { SessionsService, SessionsState } from "@/services/sessions/types";
import type { AccountContext } from "@/services/types";
import { needsLocationUpdates } from "@unlatch/core/presence/presenceState";
import { createLocationMonitor } from "./locationMonitor";
import { createPositionChecker } from "./positionChecker";
import { createShield } from "./shield";
import { createTrackingQueue } from "./trackingQueue";
import { createTrackingRepository } from "./trackingRepository";
import type { TrackingService } from "./types";
import { createViewPublisher } from "./viewPublisher";

export function createTrackingService(
  context: AccountContext,
  { profile, sessions }: { profile: ProfileService; sessions: SessionsService },
): TrackingService {
  const { ports } = context;
  const repository = createTrackingRepository(context, profile);
  const shield = createShield(context);
  const view = createViewPublisher({
    clock: ports.clock,
    profile,
    repository,
    onDeadline: () => void queue.refreshState().then(resyncGeofence).catch(ports.reportError),
  });
  const queue = createTrackingQueue(context, {
    repository,
    shield,
    monitor: createLocationMonitor(ports),
    sessions,
    onChange: view.publishView,
  });
  const position = createPositionChecker(ports, { queue, getState: repository.getState });
  const unsubscribeFromSessions = sessions.store.subscribe(handleSessionsChange);

  /** Drops the live session once another phone has ended it. The earlier end wins the merge. */
  function handleSessionsChange({ latestSession }: SessionsState): void {
    const { liveSession } = repository.getState();
    if (liveSession && latestSession?.id === liveSession.id && latestSession.status !== "live") {
      queue.submitCommand({ kind: "endSession" }).catch(ports.reportError);
    }
  }

  /** Makes the system judge the position again if it still disagrees after the verification. */
  async function resyncGeofence(): Promise<void> {
    const { presence } = repository.getState();
    if (presence.side === presence.systemSide || needsLocationUpdates(presence)) return;
    await queue.registerGeofence();
  }

  /** Resolves without waiting for the position, which can take several readings. */
  async function restartMonitoring(): Promise<void> {
    await queue.registerGeofence();
    position.checkLocation().catch(ports.reportError);
  }

  async function handleWake(wake: Wake, receivedAtMs: number): Promise<void> {
    if (wake.kind === "readings") {
      await queue.submitLocationInputs(
        wake.readings.map((reading) => ({ kind: "reading", reading, receivedAtMs })),
      );
      return resyncGeofence();
    }
    // The platform can miss a scheduled transition, so apply the plan again.
    shield.invalidatePlan();
    if (wake.kind === "geofence") {
      await queue.submitLocationInputs([{ ...wake, receivedAtMs }]);
      return position.checkLocationInWake();
    }
    await queue.refreshState();
    // Android drops geofences when location is switched off, even briefly, and sends no event.
    await queue.registerGeofence();
    await position.checkLocationInWake();
  }

  async function handleForeground(): Promise<void> {
    shield.invalidatePlan();
    await queue.refreshState();
    await restartMonitoring();
  }

  return {
    store: view.store,
    async load() {
      await repository.load();
      view.publishView();
    },
    handleWake,
    handleForeground,
    checkLocation: () => queue.refreshState().then(position.checkLocation),
    getCurrentReading: position.getCurrentReading,
    requestLocationAccess: () => ports.location.requestAccess().then(handleForeground),
    async requestAuthorization() {
      const { isSelectionInvalid, ...authorization } =
        await ports.screenTime.requestAuthorization();
      if (isSelectionInvalid) {
        await queue.submitCommand({ kind: "setAppCount", appCount: 0 });
        await ports.screenTime.deleteSelection(context.userId);
      }
      await queue.submitAuthorization(authorization);
    },
    async setHomeZone({ lat, lng, radiusM }) {
      const homeZone = { id: ports.device.createUuid(), lat, lng, radiusM };
      await queue.submitCommand({ kind: "setHomeZone", homeZone });
      await restartMonitoring();
    },
    setAppCount(appCount) {
      // The selection can change while its size and the plan stay the same.
      shield.invalidatePlan();
      return queue.submitCommand({ kind: "setAppCount", appCount });
    },
    setLockEnabled: (isEnabled) => queue.submitCommand({ kind: "setLockEnabled", isEnabled }),
    startPause: (durationMin) =>
      queue.startPause(durationMin, profile.store.getState().profile?.pro ?? false),
    startSession: () => queue.submitCommand({ kind: "startSession" }),
    endSession: () => queue.submitCommand({ kind: "endSession" }),
    stopTracking: queue.stopTracking,
    dispose() {
      unsubscribeFromSessions();
      queue.dispose();
      view.dispose();
    },
  };
}
