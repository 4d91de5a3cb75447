import { jest } from "@jest/globals";
import { Platform } from "react-native";
import { appShieldModule } from "./fakeAppShield";
import { deviceActivityModule } from "./fakeDeviceActivity";
import { backgroundTaskModule, locationModule, taskManagerModule } from "./fakeLocation";
import { secureStoreModule } from "./fakeStorage";

type NativeModule = { emit(eventName: string, payload: unknown): void };

type ExpoModulesCore = {
  NativeModule: new () => NativeModule;
  requireNativeModule(name: string): NativeModule;
  requireOptionalNativeModule(name: string): NativeModule | null;
};

const FAKE_MODULES: Record<string, object> = {
  ExpoBackgroundTask: backgroundTaskModule,
  ExpoContactsNext: { Contact: class {}, Container: class {}, Group: class {} },
  ExpoCrypto: { randomUUID: () => crypto.randomUUID() },
  ExpoLocation: locationModule,
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {},
  ExpoSecureStore: secureStoreModule,
  ExpoTaskManager: taskManagerModule,
  StoreBilling: { listTransactions: async () => [] },
  // Each platform links only its own blocking module.
  ...(Platform.OS === "ios"
    ? { ReactNativeDeviceActivity: deviceActivityModule }
    : { AppShield: appShieldModule }),
};

/** Adds the fakes to the native modules of jest-expo. Call it again after `jest.resetModules`. */
export function installExpoModules(): void {
  const core = jest.requireMock<ExpoModulesCore>("expo-modules-core");
  const { requireNativeModule, requireOptionalNativeModule } = core;
  const modulesByName = new Map<string, NativeModule>();
  for (const [name, functions] of Object.entries(FAKE_MODULES)) {
    // Expo recognizes a native module as its own event emitter by __expo_module_name__.
    const properties = { ...functions, __expo_module_name__: name };
    modulesByName.set(name, Object.assign(new core.NativeModule(), properties));
  }
  core.requireNativeModule = (name) => {
    // jest-expo provides this module, which makes libraries behave as they do in Expo Go.
    if (name === "ExpoGo") throw new Error("Cannot find native module 'ExpoGo'");
    return modulesByName.get(name) ?? requireNativeModule(name);
  };
  core.requireOptionalNativeModule = (name) =>
    modulesByName.get(name) ?? requireOptionalNativeModule(name);
}

export function emitNativeEvent(moduleName: string, eventName: string, payload: unknown): void {
  const core = jest.requireMock<ExpoModulesCore>("expo-modules-core");
  core.requireNativeModule(moduleName).emit(eventName, payload);
}
