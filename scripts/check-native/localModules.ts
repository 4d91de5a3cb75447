import { readFileSync } from "node:fs";
import path from "node:path";
import { findMissing } from "./comparisons";
import { listLinkedModules } from "./expoCli";
import { listFiles } from "./files";
import { findSyntaxErrorLines } from "./sourceSyntax";

const SHARED_MODULES = [
  "expo-background-task",
  "expo-location",
  "expo-secure-store",
  "expo-task-manager",
  "store-billing",
];
const IOS_MODULES = [
  ...SHARED_MODULES,
  "expo-apple-authentication",
  "react-native-device-activity",
];
const ANDROID_MODULES = [...SHARED_MODULES, "app-shield"];

type ModuleConfig = { apple?: { modules: string[] }; android?: { modules: string[] } };

/** Autolinking lists the classes in expo-module.config.json without checking that they exist. */
function checkModuleClasses(configPath: string): string[] {
  const { apple, android }: ModuleConfig = JSON.parse(readFileSync(configPath, "utf8"));
  const moduleDirectory = path.dirname(configPath);
  const swiftPaths = apple?.modules.map((name) => path.join("ios", `${name}.swift`));
  const kotlinPaths = android?.modules.map(
    (name) => `${path.join("android/src/main/java", ...name.split("."))}.kt`,
  );
  return findMissing(
    path.basename(moduleDirectory),
    listFiles(moduleDirectory).map((filePath) => path.relative(moduleDirectory, filePath)),
    [...(swiftPaths ?? []), ...(kotlinPaths ?? [])],
  );
}

export async function checkLinkedModules(projectDirectory: string): Promise<string[]> {
  const iosModules = await listLinkedModules("apple", projectDirectory);
  const androidModules = await listLinkedModules("android", projectDirectory);
  return [
    ...findMissing("iOS autolinking", iosModules, IOS_MODULES),
    ...findMissing("Android autolinking", androidModules, ANDROID_MODULES),
    ...listFiles(path.join(projectDirectory, "modules"))
      .filter((filePath) => path.basename(filePath) === "expo-module.config.json")
      .flatMap(checkModuleClasses),
  ];
}

export function checkModuleSyntax(projectDirectory: string): string[] {
  return listFiles(path.join(projectDirectory, "modules"))
    .filter((filePath) => /\.(kt|swift)$/.test(filePath))
    .flatMap((filePath) => {
      const language = filePath.endsWith(".kt") ? "kotlin" : "swift";
      return findSyntaxErrorLines(language, readFileSync(filePath, "utf8")).map(
        (line) => `Syntax error at ${path.relative(projectDirectory, filePath)}:${line}`,
      );
    });
}
