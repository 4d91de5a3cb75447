import type { GeofenceRegion } from "@/ports/location";
import type { LocalNotification } from "@/ports/notifications";
import type { ScreenTimeAuthorization } from "@/ports/screenTime";
import type { ShieldPlan } from "@unlatch/core/lock/shieldPlan";
import type { Coordinates, LocationAccess } from "@unlatch/core/presence/types";
import type { StoreApi } from "zustand/vanilla";
import { HOME_POSITION } from "./positions";

export const DEFAULT_ACCURACY_M = 10;

export type Permissions = {
  screenTime: ScreenTimeAuthorization["status"];
  location: LocationAccess["permission"];
  notifications: "undetermined" | "granted" | "denied";
  contacts: "undetermined" | "granted" | "limited" | "denied";
};

/** The system's records about the app, which a reinstall resets. */
type InstallationState = {
  permissions: Permissions;
  isPrecise: boolean;
  /** `isInside` is the system's own side, which can differ from the position. */
  geofence: { region: GeofenceRegion; isInside: boolean } | null;
  areUpdatesRunning: boolean;
  arePeriodicWakesEnabled: boolean;
  shield: { userId: string; plan: ShieldPlan } | null;
  selectedAppIdsByUser: Record<string, string[]>;
  notifications: LocalNotification[];
};

/** The operating system's state, storage excepted. It is JSON-serializable. */
export type PhoneState = InstallationState & {
  deviceId: string;
  timezone: string;
  regionCode: string | null;
  /** The device's clock minus the true time. */
  clockSkewMs: number;
  position: Coordinates;
  accuracyM: number | null;
  areLocationServicesEnabled: boolean;
  areReadingsWithheld: boolean;
  isAirplaneMode: boolean;
};

export type PhoneStore = StoreApi<PhoneState>;

export const NEW_INSTALLATION: InstallationState = {
  permissions: {
    screenTime: "undetermined",
    location: "undetermined",
    notifications: "undetermined",
    contacts: "undetermined",
  },
  isPrecise: true,
  geofence: null,
  areUpdatesRunning: false,
  arePeriodicWakesEnabled: false,
  shield: null,
  selectedAppIdsByUser: {},
  notifications: [],
};

export function createInitialState(timezone: string): PhoneState {
  return {
    ...NEW_INSTALLATION,
    deviceId: crypto.randomUUID(),
    timezone,
    regionCode: "US",
    clockSkewMs: 0,
    position: HOME_POSITION,
    accuracyM: DEFAULT_ACCURACY_M,
    areLocationServicesEnabled: true,
    areReadingsWithheld: false,
    isAirplaneMode: false,
  };
}
