import configPlugins, { type AndroidConfig } from "expo/config-plugins";
import { existsSync } from "node:fs";
import path from "node:path";
import { compareProperties, compareSets, findMissing } from "./comparisons";
import { listAndroidLibraryDirectories } from "./expoCli";

type Manifest = AndroidConfig.Manifest.AndroidManifest["manifest"];

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  configPlugins.AndroidConfig.Manifest;

const PERMISSIONS = [
  "android.permission.ACCESS_BACKGROUND_LOCATION",
  "android.permission.ACCESS_COARSE_LOCATION",
  "android.permission.ACCESS_FINE_LOCATION",
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.FOREGROUND_SERVICE",
  "android.permission.FOREGROUND_SERVICE_SPECIAL_USE",
  "android.permission.INTERNET",
  "android.permission.PACKAGE_USAGE_STATS",
  "android.permission.POST_NOTIFICATIONS",
  "android.permission.READ_CONTACTS",
  "android.permission.RECEIVE_BOOT_COMPLETED",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.VIBRATE",
  "com.android.vending.BILLING",
];

const RESTART_ACTIONS = [
  "android.intent.action.BOOT_COMPLETED",
  "android.intent.action.MY_PACKAGE_REPLACED",
];

function getManifestPath(gradleDirectory: string): string {
  return path.join(gradleDirectory, "src/main/AndroidManifest.xml");
}

async function readManifest(manifestPath: string): Promise<Manifest> {
  return (await readAndroidManifestAsync(manifestPath)).manifest;
}

/** Merges the permissions as Gradle does. Those of Maven dependencies are not visible here. */
function checkPermissions(manifests: Manifest[]): string[] {
  const declarations = manifests.flatMap((manifest) => manifest["uses-permission"] ?? []);
  const removedNames = declarations
    .filter(({ $ }) => $["tools:node"] === "remove")
    .map(({ $ }) => $["android:name"]);
  const mergedNames = declarations
    .map(({ $ }) => $["android:name"])
    .filter((name) => !removedNames.includes(name));
  return compareSets("The merged manifest", mergedNames, PERMISSIONS);
}

function checkShieldComponents(manifests: Manifest[]): string[] {
  const applications = manifests.flatMap((manifest) => manifest.application ?? []);
  const service = applications
    .flatMap((application) => application.service ?? [])
    .find(({ $ }) => $["android:name"] === "app.unlatch.shield.ShieldService");
  const receiverActions = applications
    .flatMap((application) => application.receiver ?? [])
    .filter(({ $ }) => $["android:name"] === "app.unlatch.shield.RestartReceiver")
    .flatMap((receiver) => receiver["intent-filter"] ?? [])
    .flatMap((filter) => filter.action ?? [])
    .map(({ $ }) => $["android:name"]);
  return [
    ...compareProperties("ShieldService", service?.$, {
      "android:exported": "false",
      "android:foregroundServiceType": "specialUse",
    }),
    ...findMissing("RestartReceiver", receiverActions, RESTART_ACTIONS),
  ];
}

function checkApplication(appDirectory: string, manifest: Manifest): string[] {
  const application = getMainApplicationOrThrow({ manifest });
  const activity = getMainActivityOrThrow({ manifest });
  const rulesPath = path.join(appDirectory, "src/main/res/xml/data_extraction_rules.xml");
  return [
    ...compareProperties("<application>", application.$, {
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    }),
    ...compareProperties("MainActivity", activity.$, { "android:launchMode": "singleTop" }),
    ...(existsSync(rulesPath) ? [] : ["data_extraction_rules.xml is missing"]),
  ];
}

export async function checkAndroidProject(projectDirectory: string): Promise<string[]> {
  const appDirectory = path.join(projectDirectory, "android/app");
  const appManifest = await readManifest(getManifestPath(appDirectory));
  const libraryDirectories = await listAndroidLibraryDirectories(projectDirectory);
  const libraryManifestPaths = libraryDirectories.map(getManifestPath).filter(existsSync);
  const manifests = [appManifest, ...(await Promise.all(libraryManifestPaths.map(readManifest)))];
  return [
    ...checkPermissions(manifests),
    ...checkShieldComponents(manifests),
    ...checkApplication(appDirectory, appManifest),
  ];
}
