import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";
import privacyManifest from "./privacy-manifest.json";

const BACKGROUND_COLOR = "#0F172A";
const ACCENT_COLOR = "#22D3EE";

function assertHttpsApiUrl(apiUrl = ""): void {
  if (URL.canParse(apiUrl) && new URL(apiUrl).protocol === "https:") return;
  throw new Error(`A release build needs an HTTPS URL in EXPO_PUBLIC_API_URL, got "${apiUrl}"`);
}

const BUILD_PROPERTIES = {
  // The app-shield module uses the usage events of Android 10.
  android: { minSdkVersion: 29 },
  // Without the scene life cycle, an app built with Xcode 27 crashes at launch on iOS 27.
  ios: { enableSceneSupport: true },
};

const LOCATION_OPTIONS = {
  locationWhenInUsePermission:
    "Unlatch uses your location to set your home and to tell whether you are there. It stays on your phone.",
  locationAlwaysAndWhenInUsePermission:
    "Allow “Always” so that your apps unlock when you leave home and lock when you return, even while Unlatch is closed.",
  locationAlwaysPermission: false,
  // Never requested. App Store Connect rejects the upload without it: expo-location links CoreMotion.
  motionUsagePermission: "Unlatch does not read your motion or fitness data.",
  isIosBackgroundLocationEnabled: true,
  isAndroidBackgroundLocationEnabled: true,
  isAndroidForegroundServiceEnabled: false,
};

// A function, because Expo CLI loads this module before it sets NODE_ENV and reads .env files.
export default function createConfig(): ExpoConfig {
  // Expo CLI sets NODE_ENV to "production" whenever it exports or builds a release.
  if (process.env.NODE_ENV === "production") assertHttpsApiUrl(process.env.EXPO_PUBLIC_API_URL);

  const bundleId = process.env.APP_BUNDLE_ID ?? "app.unlatch";
  const buildNumber = process.env.APP_BUILD_NUMBER ?? "1";
  const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY;

  return {
    name: "Unlatch",
    slug: "unlatch",
    scheme: "unlatch",
    version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "dark",
    backgroundColor: BACKGROUND_COLOR,
    primaryColor: ACCENT_COLOR,
    icon: "./assets/icon.png",
    experiments: { reactCompiler: true },
    extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
    ios: {
      bundleIdentifier: bundleId,
      buildNumber,
      appleTeamId: process.env.APPLE_TEAM_ID,
      // The Screen Time extensions target iOS 18.
      deploymentTarget: "18.0",
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
      privacyManifests: privacyManifest,
    },
    android: {
      package: bundleId,
      versionCode: Number(buildNumber),
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/monochrome-icon.png",
        backgroundColor: BACKGROUND_COLOR,
      },
      // expo-task-manager schedules persisted jobs, which crash without this permission.
      permissions: ["android.permission.RECEIVE_BOOT_COMPLETED"],
    },
    plugins: [
      ["expo-build-properties", BUILD_PROPERTIES],
      "expo-apple-authentication",
      "expo-background-task",
      [
        "expo-contacts",
        {
          contactsPermission:
            "Unlatch compares scrambled phone numbers to find friends who use it. Your contact list is not stored.",
        },
      ],
      ["expo-location", LOCATION_OPTIONS],
      ["expo-notifications", { icon: "./assets/monochrome-icon.png", color: ACCENT_COLOR }],
      ["expo-secure-store", { configureAndroidBackup: false, faceIDPermission: false }],
      [
        "expo-splash-screen",
        { image: "./assets/splash-icon.png", imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
      ],
      ["react-native-device-activity", { appGroup: `group.${bundleId}` }],
      ["react-native-maps", { androidGoogleMapsApiKey: googleMapsKey }],
      "./plugins/withBackgroundLaunch",
      "./plugins/withDataExtractionRules",
      "./plugins/withoutUnusedPermissions",
      "./plugins/withSingleTopLaunchMode",
    ],
  };
}
