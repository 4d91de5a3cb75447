import { jest } from "@jest/globals";

type SelectionInput = { activitySelectionId: string };
type SetOperationOptions = { persistAsActivitySelectionId: string };
type StoredAction = { neverTriggerBefore: number } & (
  { type: "resetBlocks" } | { type: "blockSelection"; familyActivitySelectionId: string }
);

const APPROVED_STATUS = 2;

function createState() {
  return {
    authorizationStatus: APPROVED_STATUS,
    userDefaults: new Map<string, unknown>(),
    appsBySelectionId: new Map<string, string[]>(),
    blockedApps: [] as string[],
    activityNames: [] as string[],
  };
}

export const deviceActivityState = createState();

export function resetDeviceActivity(): void {
  Object.assign(deviceActivityState, createState());
}

function listApps({ activitySelectionId }: SelectionInput): string[] {
  return deviceActivityState.appsBySelectionId.get(activitySelectionId) ?? [];
}

function blockSelection(selection: SelectionInput): void {
  const { blockedApps } = deviceActivityState;
  deviceActivityState.blockedApps = [...new Set([...blockedApps, ...listApps(selection)])];
}

function resetBlocks(): void {
  deviceActivityState.blockedApps = [];
}

/** Runs the stored actions, as DeviceActivityMonitorExtension.swift does. */
export function runMonitorCallback(
  activityName: string,
  callbackName: "intervalDidStart" | "intervalDidEnd",
): void {
  const key = `actions_for_${activityName}_${callbackName}`;
  const actions = (deviceActivityState.userDefaults.get(key) ?? []) as StoredAction[];
  for (const action of actions) {
    if (Date.now() < action.neverTriggerBefore) continue;
    if (action.type === "resetBlocks") resetBlocks();
    else blockSelection({ activitySelectionId: action.familyActivitySelectionId });
  }
}

/** Models the functions of ReactNativeDeviceActivityModule.swift that the app reaches. */
export const deviceActivityModule = {
  authorizationStatus: () => deviceActivityState.authorizationStatus,
  requestAuthorization: jest.fn(async () => {
    deviceActivityState.authorizationStatus = APPROVED_STATUS;
  }),
  userDefaultsGet: (key: string) => deviceActivityState.userDefaults.get(key),
  userDefaultsSet({ key, value }: { key: string; value: unknown }) {
    if (/[:,[]null/.test(JSON.stringify(value))) throw new Error(`"${key}" contains null`);
    deviceActivityState.userDefaults.set(key, value);
  },
  userDefaultsRemove: (key: string) => deviceActivityState.userDefaults.delete(key),
  userDefaultsClearWithPrefix(prefix: string) {
    for (const key of deviceActivityState.userDefaults.keys()) {
      if (key.startsWith(prefix)) deviceActivityState.userDefaults.delete(key);
    }
  },
  union(first: SelectionInput, second: SelectionInput, options: SetOperationOptions) {
    const apps = [...new Set([...listApps(first), ...listApps(second)])];
    deviceActivityState.appsBySelectionId.set(options.persistAsActivitySelectionId, apps);
  },
  difference(first: SelectionInput, second: SelectionInput, options: SetOperationOptions) {
    const apps = listApps(first).filter((app) => !listApps(second).includes(app));
    deviceActivityState.appsBySelectionId.set(options.persistAsActivitySelectionId, apps);
  },
  blockSelection,
  resetBlocks: jest.fn(resetBlocks),
  isShieldActive: () => deviceActivityState.blockedApps.length > 0,
  activities: () => [...deviceActivityState.activityNames],
  startMonitoring: jest.fn(async (activityName: string) => {
    deviceActivityState.activityNames.push(activityName);
  }),
  stopMonitoring(names: string[] = []) {
    const { activityNames } = deviceActivityState;
    const stoppedNames = activityNames.filter((name) => names.length === 0 || names.includes(name));
    deviceActivityState.activityNames = activityNames.filter(
      (name) => !stoppedNames.includes(name),
    );
    for (const name of stoppedNames) runMonitorCallback(name, "intervalDidEnd");
  },
};
