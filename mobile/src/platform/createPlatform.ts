import { DrawnZoneMap } from "@/components/zone/DrawnZoneMap";
import type { PlatformViews, Ports } from "@/ports/ports";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { AndroidAppPicker } from "./android/AndroidAppPicker";
import { androidScreenTime } from "./android/androidScreenTime";
import { clock } from "./clock";
import { contacts } from "./contacts";
import { device } from "./device";
import { appleSignIn } from "./ios/appleSignIn";
import { AppleSignInButton } from "./ios/AppleSignInButton";
import { IosAppPicker } from "./ios/IosAppPicker";
import { iosScreenTime } from "./ios/iosScreenTime";
import { lifecycle } from "./lifecycle";
import { location } from "./location";
import { NativeHomeMap } from "./NativeHomeMap";
import { createNetwork } from "./network";
import { createNotifications } from "./notifications";
import { reportError } from "./reportError";
import { secureStorage } from "./secureStorage";
import { storage } from "./storage";

type PlatformAdapters = { ports: Omit<Ports, "billing">; views: PlatformViews };

/** Returns the real adapters of iOS or Android. The entry point adds billing. */
export function createPlatform({ apiUrl }: { apiUrl: string }): PlatformAdapters {
  const isIos = Platform.OS === "ios";
  // Google Maps crashes the app when it mounts without an API key.
  const hasNativeMap = isIos || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return {
    ports: {
      apiUrl,
      appleSignIn: isIos ? appleSignIn : null,
      clock,
      contacts,
      device,
      lifecycle,
      location,
      network: createNetwork(apiUrl),
      notifications: createNotifications(),
      screenTime: isIos ? iosScreenTime : androidScreenTime,
      secureStorage,
      storage,
      reportError,
    },
    views: {
      AppPicker: isIos ? IosAppPicker : AndroidAppPicker,
      AppleSignInButton,
      HomeMap: hasNativeMap ? NativeHomeMap : DrawnZoneMap,
    },
  };
}
