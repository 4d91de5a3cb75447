import type { ScreenTimeAuthorization } from "@/ports/screenTime";
import type { SessionsService } from "@/services/sessions/types";
import type { AccountContext } from "@/services/types";
import { getPauseOptionsMin } from "@unlatch/core/lock/allowances";
import type { TrackingInput } from "@unlatch/core/lock/trackingReducer";
import pLimit from "p-limit";
import { addFocusTime } from "./focusTime";
import type { LocationMonitor } from "./locationMonitor";
import { readPermissions } from "./permissions";
import type { Shield } from "./shield";
import type { InboxEntry } from "./trackingDocuments";
import type { TrackingRepository } from "./trackingRepository";
import type { PauseResult } from "./types";

type Dependencies = {
  repository: TrackingRepository;
  shield: Shield;
  monitor: LocationMonitor;
  sessions: Pick<SessionsService, "recordSession">;
  onChange(): void;
};

/** Runs every state change and its effects, one at a time. No task waits for a reading. */
export type TrackingQueue = {
  submitLocationInputs(entries: InboxEntry[]): Promise<void>;
  submitCommand(command: TrackingInput): Promise<void>;
  /** Applies the current permissions and the deadlines that have passed. */
  refreshState(): Promise<void>;
  /** Stores the user's answer to the system prompt. */
  submitAuthorization(authorization: ScreenTimeAuthorization): Promise<void>;
  registerGeofence(): Promise<void>;
  startPause(durationMin: number, isPro: boolean): Promise<PauseResult>;
  /** Rejects, and keeps tracking, when the shield cannot be lifted. */
  stopTracking(): Promise<void>;
  dispose(): void;
};

export function createTrackingQueue(
  context: AccountContext,
  { repository, shield, monitor, sessions, onChange }: Dependencies,
): TrackingQueue {
  const { ports } = context;
  const runSerially = pLimit(1);
  let isStopped = false;

  function enqueueTask(task: () => Promise<void>): Promise<void> {
    return runSerially(() => (isStopped ? undefined : task()));
  }

  async function commitInputs(command?: TrackingInput): Promise<void> {
    const permissions = await readPermissions(ports, repository.getPermissions());
    await repository.commitInputs(permissions, command);
  }

  /** After a kill between the two writes, the next run records the same session ids again. */
  async function recordSessions(): Promise<void> {
    const { unrecordedSessions } = repository.getState();
    if (unrecordedSessions.length === 0) return;
    for (const session of unrecordedSessions) {
      await sessions.recordSession(await addFocusTime(context, session));
    }
    await repository.clearUnrecordedSessions();
  }

  /** Each effect follows from the stored state alone, so the next run repeats one that failed. */
  async function applyEffects(): Promise<void> {
    await shield.applyPlanWithFallback(repository.getState()).catch(ports.reportError);
    await monitor.reconcileUpdates(repository.getState()).catch(ports.reportError);
    await recordSessions().catch(ports.reportError);
    onChange();
  }

  async function processInputs(command?: TrackingInput): Promise<void> {
    await commitInputs(command);
    await applyEffects();
  }

  /** Schedules the re-lock first, so that a pause without one is neither started nor charged. */
  async function startPause(durationMin: number, isPro: boolean): Promise<PauseResult> {
    await commitInputs();
    const today = ports.clock.getLocalDay(ports.clock.getTimeMs());
    const optionsMin = getPauseOptionsMin(repository.getState(), today, isPro);
    if (!optionsMin.includes(durationMin)) return "allowanceUsed";

    const untilMs = ports.clock.getTimeMs() + durationMin * 60_000;
    const command: TrackingInput = { kind: "startPause", untilMs };
    try {
      await shield.applyFullPlan(repository.previewCommand(command));
    } catch (error) {
      ports.reportError(error);
      return "schedulingFailed";
    }
    await repository.commitInputs(repository.getPermissions(), command);
    return "started";
  }

  async function stopTracking(): Promise<void> {
    await shield.removePlan();
    isStopped = true;
    await monitor.stopMonitoring().catch(ports.reportError);
    await commitInputs({ kind: "stopTracking" }).then(recordSessions).catch(ports.reportError);
  }

  return {
    submitLocationInputs: (entries) =>
      enqueueTask(async () => {
        await repository.appendToInbox(entries);
        await processInputs();
      }),
    submitCommand: (command) => enqueueTask(() => processInputs(command)),
    refreshState: () => enqueueTask(processInputs),
    submitAuthorization: (authorization) =>
      enqueueTask(async () => {
        await repository.commitInputs({ ...repository.getPermissions(), authorization });
        await applyEffects();
      }),
    registerGeofence: () =>
      enqueueTask(() => monitor.registerGeofence(repository.getState()).catch(ports.reportError)),
    startPause: (durationMin, isPro) =>
      runSerially(async () =>
        isStopped ? "schedulingFailed" : startPause(durationMin, isPro).finally(applyEffects),
      ),
    stopTracking: () => enqueueTask(stopTracking),
    dispose() {
      isStopped = true;
    },
  };
}
