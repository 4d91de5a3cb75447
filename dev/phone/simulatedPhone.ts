import type { AppleSignIn } from "@/ports/appleSignIn";
import type { Billing } from "@/ports/billing";
import type { Contact } from "@/ports/contacts";
import type { Lifecycle } from "@/ports/lifecycle";
import type { Ports } from "@/ports/ports";
import type { AxiosAdapter } from "axios";
import { createStore } from "zustand/vanilla";
import { createAppHost, type AppHost } from "./appHost";
import { EMPTY_BILLING, trackBilling } from "./billing";
import { createClock, type SimulatedClock, type TimeSource } from "./clock";
import { createContacts } from "./contacts";
import { createDevice, type SimulatedDevice } from "./device";
import { createGeofence, type SimulatedGeofence } from "./geofence";
import { createIdleTracker } from "./idleTracker";
import { createLocation, type SimulatedLocation } from "./location";
import { createNetwork, type SimulatedNetwork } from "./network";
import { createNotifications, type SimulatedNotifications } from "./notifications";
import { createPermissions, type PromptAnswers, type SimulatedPermissions } from "./permissions";
import {
  createInitialState,
  NEW_INSTALLATION,
  type PhoneState,
  type PhoneStore,
} from "./phoneState";
import { createShield, type SimulatedShield } from "./shield";
import { createStorage, type SimulatedStorage } from "./storage";

export type PhoneSnapshot = {
  state: PhoneState;
  storage: Record<string, string>;
  secureStorage: Record<string, string>;
};

export type PhoneOptions = {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  /** Pass `{ timeMs: startMs }` for a frozen clock. */
  timeSource: TimeSource;
  reportError(error: unknown): void;
  timezone?: string;
  billing?: Billing;
  appleSignIn?: AppleSignIn;
  contacts?: Contact[];
  autoAnswers?: Partial<PromptAnswers>;
  /** Defaults to 5 seconds. `Infinity` delivers no updates. */
  locationUpdateIntervalMs?: number;
  /** Defaults to 15 minutes. `Infinity` delivers no periodic wakes. */
  periodicWakeIntervalMs?: number;
  snapshot?: PhoneSnapshot;
};

export type SimulatedPhone = {
  store: PhoneStore;
  app: AppHost;
  clock: SimulatedClock;
  device: SimulatedDevice;
  geofence: SimulatedGeofence;
  location: SimulatedLocation;
  network: SimulatedNetwork;
  notifications: SimulatedNotifications;
  permissions: SimulatedPermissions;
  shield: SimulatedShield;
  storage: SimulatedStorage;
  secureStorage: SimulatedStorage;
  waitUntilIdle(): Promise<void>;
  /** Sets the device's clock relative to the true time. A negative `skewMs` sets it back. */
  setClockSkew(skewMs: number): void;
  /** Kills the app and deletes its data and permissions. Secure storage stays, as on iOS. */
  reinstallApp(): void;
  takeSnapshot(): PhoneSnapshot;
};

/** Models the operating system behind every port. Runs in Node and in a browser. */
export function createSimulatedPhone(options: PhoneOptions): SimulatedPhone {
  const { snapshot, locationUpdateIntervalMs = 5000, periodicWakeIntervalMs = 900_000 } = options;
  const store = createStore<PhoneState>(() => ({
    ...createInitialState(options.timezone ?? "UTC"),
    ...snapshot?.state,
  }));
  const idleTracker = createIdleTracker();
  const clock = createClock(store, options.timeSource, idleTracker);
  const permissions = createPermissions(store, { ...options.autoAnswers });
  const geofence = createGeofence(store, (wake) => app.deliverWake(wake));
  const app = createAppHost(store, { clock, createPorts, onProcessStart: geofence.replaySide });
  const location = createLocation(store, { app, clock, geofence, permissions });
  const device = createDevice(store, idleTracker);
  const network = createNetwork(store, options.httpAdapter, idleTracker);
  const notifications = createNotifications(store, permissions);
  const shield = createShield(store, clock, permissions);
  const storage = createStorage(snapshot?.storage);
  const secureStorage = createStorage(snapshot?.secureStorage);

  function createPorts(lifecycle: Lifecycle): Ports {
    return {
      apiUrl: options.apiUrl,
      appleSignIn: options.appleSignIn ?? null,
      billing: trackBilling(options.billing ?? EMPTY_BILLING, idleTracker),
      clock,
      contacts: createContacts(store, permissions, options.contacts ?? []),
      device: device.port,
      lifecycle,
      location: location.port,
      network: network.port,
      notifications: notifications.port,
      screenTime: shield.port,
      secureStorage: secureStorage.port,
      storage: storage.port,
      reportError: options.reportError,
    };
  }

  clock.repeatWhile(
    (state) => state.areUpdatesRunning && !state.areReadingsWithheld,
    locationUpdateIntervalMs,
    location.deliverUpdate,
  );
  clock.repeatWhile(
    (state) => state.arePeriodicWakesEnabled,
    periodicWakeIntervalMs,
    () => app.deliverWake({ kind: "periodic" }),
  );

  return {
    store,
    app,
    clock,
    device,
    geofence,
    location,
    network,
    notifications,
    permissions,
    shield,
    storage,
    secureStorage,
    waitUntilIdle: idleTracker.waitUntilIdle,
    setClockSkew(clockSkewMs) {
      shield.commitDueTransitions();
      store.setState({ clockSkewMs });
    },
    reinstallApp() {
      app.kill();
      storage.items.clear();
      store.setState(NEW_INSTALLATION);
    },
    takeSnapshot: () => ({
      state: store.getState(),
      storage: Object.fromEntries(storage.items),
      secureStorage: Object.fromEntries(secureStorage.items),
    }),
  };
}
