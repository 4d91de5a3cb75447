import type { ComponentType } from "react";
import type { AppleSignIn } from "./appleSignIn";
import type { Billing } from "./billing";
import type { Clock } from "./clock";
import type { Contacts } from "./contacts";
import type { Device } from "./device";
import type { Lifecycle } from "./lifecycle";
import type { LocationProvider } from "./location";
import type { HomeMapProps } from "./mapView";
import type { Network } from "./network";
import type { Notifications } from "./notifications";
import type { AppPicker, ScreenTime } from "./screenTime";
import type { KeyValueStorage, SecureStorage } from "./storage";

/** Everything that services need from the platform. An entry point provides it. */
export type Ports = {
  apiUrl: string;
  /** Null on platforms without Sign in with Apple. */
  appleSignIn: AppleSignIn | null;
  billing: Billing;
  clock: Clock;
  contacts: Contacts;
  device: Device;
  lifecycle: Lifecycle;
  location: LocationProvider;
  network: Network;
  notifications: Notifications;
  screenTime: ScreenTime;
  secureStorage: SecureStorage;
  storage: KeyValueStorage;
  /** Receives failures of background work, which has no screen to show them. */
  reportError(error: unknown): void;
};

/** Native views that screens render. An entry point provides them. */
export type PlatformViews = {
  AppPicker: AppPicker;
  /** Rendered only when `Ports.appleSignIn` is not null. */
  AppleSignInButton: ComponentType<{ onPress: () => void }>;
  /** Fills its parent. */
  HomeMap: ComponentType<HomeMapProps>;
};
