import { spawn, type ChildProcess } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");
const PROJECT_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));

/** Runs the Expo CLI on dev/, with no network access. Without `apiPort`, the page calls its origin. */
export function spawnExpo(args: string[], apiPort?: number): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: PROJECT_DIRECTORY,
    stdio: ["ignore", "inherit", "inherit"],
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      EXPO_NO_TYPESCRIPT_SETUP: "1",
      EXPO_PUBLIC_DEV_API_PORT: String(apiPort ?? ""),
    },
  });
}
