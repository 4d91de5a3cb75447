import { execFile } from "node:child_process";
import { createRequire } from "node:module";
import { promisify } from "node:util";

const require = createRequire(import.meta.url);

const OFFLINE_ENVIRONMENT = {
  CI: "1",
  EXPO_NO_DOTENV: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

type CommandOptions = { projectDirectory: string; environment?: Record<string, string> };

async function runScript(
  script: string,
  args: string[],
  { projectDirectory, environment }: CommandOptions,
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve(script), ...args],
    { cwd: projectDirectory, env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment } },
  );
  return stdout;
}

/** Rejects with the command's stderr in the error message. */
export function runExpo(args: string[], options: CommandOptions): Promise<string> {
  return runScript("expo/bin/cli", args, options);
}

type ResolveOutput = { modules: { packageName: string; projects?: { sourceDir: string }[] }[] };

type ReactNativeConfigOutput = {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
};

async function runAutolinking<Output>(
  command: "resolve" | "react-native-config",
  platform: "apple" | "android",
  projectDirectory: string,
): Promise<Output> {
  const args = [command, "--platform", platform, "--json"];
  return JSON.parse(await runScript("expo/bin/autolinking", args, { projectDirectory }));
}

export async function listLinkedModules(
  platform: "apple" | "android",
  projectDirectory: string,
): Promise<string[]> {
  const { modules } = await runAutolinking<ResolveOutput>("resolve", platform, projectDirectory);
  return modules.map(({ packageName }) => packageName);
}

/** Returns the Gradle project of each linked Expo module and React Native library. */
export async function listAndroidLibraryDirectories(projectDirectory: string): Promise<string[]> {
  const [{ modules }, { dependencies }] = await Promise.all([
    runAutolinking<ResolveOutput>("resolve", "android", projectDirectory),
    runAutolinking<ReactNativeConfigOutput>("react-native-config", "android", projectDirectory),
  ]);
  return [
    ...modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}
