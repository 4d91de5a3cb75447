import type { ProfileService } from "@/services/profile/profileService";
import type { AccountContext } from "@/services/types";
import { DEFAULT_DAILY_GOAL_MIN } from "@unlatch/core/contract/fields";
import { getLockEntries, type LockEntry } from "@unlatch/core/lock/lockTimeline";
import { reduceTracking, type TrackingInput } from "@unlatch/core/lock/trackingReducer";
import type { TrackingState } from "@unlatch/core/lock/trackingState";
import type { SessionRecord } from "@unlatch/core/sessions/sessionRecord";
import { createLockHistory } from "./lockHistory";
import type { Permissions } from "./permissions";
import {
  createTrackingDocuments,
  INITIAL_TRACKING_DATA,
  isStorableEntry,
  type InboxEntry,
  type TrackingData,
} from "./trackingDocuments";

/** The stored tracking state. Memory changes only after a write succeeds. Writes must not overlap. */
export type TrackingRepository = {
  load(): Promise<void>;
  getState(): TrackingState;
  getPermissions(): Permissions;
  getLockHistory(): LockEntry[];
  appendToInbox(entries: InboxEntry[]): Promise<void>;
  /** Reduces the inbox, `permissions` and `command` in that order, and saves once. */
  commitInputs(permissions: Permissions, command?: TrackingInput): Promise<void>;
  /** Returns the state that `command` would produce, without saving it. */
  previewCommand(command: TrackingInput): TrackingState;
  clearUnrecordedSessions(): Promise<void>;
};

export function createTrackingRepository(
  context: AccountContext,
  profile: ProfileService,
): TrackingRepository {
  const { ports, storage } = context;
  const { clock } = ports;
  const { dataDocument } = createTrackingDocuments(storage);
  const lockHistory = createLockHistory(context);
  let data = INITIAL_TRACKING_DATA;

  function createLiveSession(startMs: number, source: SessionRecord["source"]): SessionRecord {
    return {
      id: ports.device.createUuid(),
      startMs,
      endMs: null,
      status: "live",
      source,
      day: clock.getLocalDay(startMs),
      timezone: clock.getTimezone(),
      goalMin: profile.store.getState().profile?.dailyGoalMin ?? DEFAULT_DAILY_GOAL_MIN,
      focusMin: null,
    };
  }

  function reduceInput(state: TrackingState, input: TrackingInput | InboxEntry): TrackingState {
    const nowMs = "receivedAtMs" in input ? input.receivedAtMs : clock.getTimeMs();
    const today = clock.getLocalDay(nowMs);
    return reduceTracking(state, input, { nowMs, today, createLiveSession });
  }

  async function saveData(nextData: TrackingData): Promise<void> {
    await dataDocument.write(nextData);
    data = nextData;
  }

  return {
    async load() {
      const [storedData] = await Promise.all([dataDocument.read(), lockHistory.load()]);
      data = storedData ?? INITIAL_TRACKING_DATA;
    },
    getState: () => data.state,
    getPermissions: () => ({
      locationAccess: data.state.locationAccess,
      authorization: data.authorization,
    }),
    getLockHistory: lockHistory.listEntries,
    appendToInbox: (entries) =>
      saveData({ ...data, inbox: [...data.inbox, ...entries.filter(isStorableEntry)] }),
    async commitInputs({ locationAccess, authorization }, command) {
      const isAuthorized = authorization.status === "approved";
      const inputs: TrackingInput[] = [
        ...data.inbox,
        { kind: "setPermissions", locationAccess, isAuthorized },
        ...(command ? [command] : []),
      ];
      const lockEntries: LockEntry[] = [];
      let { state } = data;
      for (const input of inputs) {
        const nextState = reduceInput(state, input);
        lockEntries.push(...getLockEntries(state, nextState));
        state = nextState;
      }
      await saveData({ inbox: [], state, authorization });
      await lockHistory.addEntries(lockEntries);
    },
    previewCommand: (command) => reduceInput(data.state, command),
    clearUnrecordedSessions: () =>
      saveData({ ...data, state: { ...data.state, unrecordedSessions: [] } }),
  };
}
