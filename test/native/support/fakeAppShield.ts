import { jest } from "@jest/globals";
import type {
  InstalledApp,
  ShieldConfiguration,
  ShieldPermission,
  UsageChange,
} from "../../../mobile/modules/app-shield/appShieldModule";

function createState() {
  return {
    permissions: { usageAccess: "approved", overlay: "approved" },
    installedApps: [] as InstalledApp[],
    appsByUserId: new Map<string, string[]>(),
    configuration: null as ShieldConfiguration | null,
    /** The configuration that the service last loaded. */
    activeConfiguration: null as ShieldConfiguration | null,
    usageChanges: [] as UsageChange[],
  };
}

export const appShieldState = createState();

export function resetAppShield(): void {
  Object.assign(appShieldState, createState());
}

/** Lists the apps that ShieldEnforcer.kt covers at the current time. */
export function listCoveredApps(): string[] {
  if (appShieldState.activeConfiguration === null) return [];
  const { userId, plan } = appShieldState.activeConfiguration;
  const { isShielded } = plan.transitions.findLast(({ atMs }) => atMs <= Date.now()) ?? plan;
  return isShielded ? (appShieldState.appsByUserId.get(userId) ?? []) : [];
}

/** Models AppShieldModule.kt. */
export const appShieldModule = {
  getPermissionStatus: async (permission: ShieldPermission) =>
    appShieldState.permissions[permission],
  openPermissionSettings: jest.fn<(permission: ShieldPermission) => Promise<void>>(async () => {}),
  listBlockableApps: jest.fn(async () => appShieldState.installedApps),
  getSelection: async (userId: string) => appShieldState.appsByUserId.get(userId) ?? [],
  setSelection: jest.fn(async (userId: string, packageNames: string[]) => {
    appShieldState.appsByUserId.set(userId, packageNames);
  }),
  async deleteSelection(userId: string) {
    appShieldState.appsByUserId.delete(userId);
  },
  async setConfiguration(configurationJson: string) {
    appShieldState.configuration = JSON.parse(configurationJson);
  },
  async deleteConfiguration() {
    appShieldState.configuration = null;
  },
  syncService: jest.fn(async () => {
    appShieldState.activeConfiguration = appShieldState.configuration;
    return true;
  }),
  listUsageChanges: async (_userId: string, startMs: number, endMs: number) =>
    appShieldState.usageChanges.filter(({ atMs }) => atMs >= startMs && atMs < endMs),
};
