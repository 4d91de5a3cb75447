import { existsSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { compareProperties, compareSets, findMissing } from "./comparisons";
import { findSyntaxErrorLines } from "./sourceSyntax";

// Node does not unwrap the default export of this CommonJS package in an import statement.
const require = createRequire(import.meta.url);
const { default: plist }: typeof import("@expo/plist") = require("@expo/plist");

const EXTENSIONS = ["ActivityMonitorExtension", "ShieldAction", "ShieldConfiguration"];
const BACKGROUND_MODES = ["fetch", "location", "processing"];
const USAGE_DESCRIPTIONS = [
  "NSContactsUsageDescription",
  // From expo-dev-client, whose build phase removes it from a release.
  "NSLocalNetworkUsageDescription",
  "NSLocationAlwaysAndWhenInUseUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSMotionUsageDescription",
];

function readPlist(projectDirectory: string, relativePath: string) {
  const filePath = path.join(projectDirectory, relativePath);
  return existsSync(filePath) ? plist.parse(readFileSync(filePath, "utf8")) : undefined;
}

function checkEntitlements(projectDirectory: string, bundleId: string): string[] {
  const screenTimeEntitlements = {
    "com.apple.developer.family-controls": true,
    "com.apple.security.application-groups": [`group.${bundleId}`],
  };
  const appPath = "ios/Unlatch/Unlatch.entitlements";
  const extensionPaths = EXTENSIONS.map((name) => `targets/${name}/generated.entitlements`);
  return [
    ...compareProperties(appPath, readPlist(projectDirectory, appPath), {
      ...screenTimeEntitlements,
      "com.apple.developer.applesignin": ["Default"],
    }),
    ...extensionPaths.flatMap((filePath) =>
      compareProperties(filePath, readPlist(projectDirectory, filePath), screenTimeEntitlements),
    ),
  ];
}

function checkInfoPlist(projectDirectory: string): string[] {
  const info = readPlist(projectDirectory, "ios/Unlatch/Info.plist");
  const descriptionKeys = Object.keys(info).filter((key) => key.endsWith("UsageDescription"));
  return [
    ...compareSets("Info.plist", descriptionKeys, USAGE_DESCRIPTIONS),
    ...descriptionKeys
      .filter((key) => info[key].includes("$(PRODUCT_NAME)"))
      .map((key) => `Info.plist: ${key} has a plugin's default text`),
    ...findMissing("Info.plist", Object.keys(info), ["UIApplicationSceneManifest"]),
    ...compareSets("UIBackgroundModes", info.UIBackgroundModes ?? [], BACKGROUND_MODES),
    ...compareProperties("Info.plist", info, {
      BGTaskSchedulerPermittedIdentifiers: ["com.expo.modules.backgroundtask.processing"],
    }),
  ];
}

function checkAppDelegate(projectDirectory: string): string[] {
  const source = readFileSync(path.join(projectDirectory, "ios/Unlatch/AppDelegate.swift"), "utf8");
  if (!source.includes("initializeReactHost(")) {
    return ["AppDelegate.swift does not start the React host for a background launch"];
  }
  return findSyntaxErrorLines("swift", source).map(
    (line) => `Syntax error at AppDelegate.swift:${line}`,
  );
}

function checkTargets(projectDirectory: string, bundleId: string): string[] {
  const projectPath = path.join(projectDirectory, "ios/Unlatch.xcodeproj/project.pbxproj");
  const project = readFileSync(projectPath, "utf8");
  const bundleIds = project.match(/(?<=PRODUCT_BUNDLE_IDENTIFIER = "?)[\w.]+/g) ?? [];
  const embeddedNames = project.match(/\w+(?=\.appex in Embed Foundation Extensions)/g) ?? [];
  const extensionIds = EXTENSIONS.map((name) => `${bundleId}.${name}`);
  return [
    ...compareSets("The Xcode project", bundleIds, [bundleId, ...extensionIds]),
    ...findMissing("The embed build phase", embeddedNames, EXTENSIONS),
  ];
}

export function checkIosProject(projectDirectory: string, bundleId: string): string[] {
  const privacyManifest = readPlist(projectDirectory, "ios/Unlatch/PrivacyInfo.xcprivacy");
  const podPropertiesPath = path.join(projectDirectory, "ios/Podfile.properties.json");
  const podProperties = JSON.parse(readFileSync(podPropertiesPath, "utf8"));
  return [
    ...checkEntitlements(projectDirectory, bundleId),
    ...checkInfoPlist(projectDirectory),
    ...checkAppDelegate(projectDirectory),
    ...checkTargets(projectDirectory, bundleId),
    ...compareProperties("PrivacyInfo.xcprivacy", privacyManifest, { NSPrivacyTracking: false }),
    ...compareProperties("Podfile properties", podProperties, { "ios.deploymentTarget": "18.0" }),
  ];
}
