import { jest } from "@jest/globals";
import type { ComponentType } from "react";
import { AppRegistry } from "react-native";
import { emitNativeEvent, installExpoModules } from "./expoModules";
import { taskManagerModule } from "./fakeLocation";

const WAKE_DURATION_MS = 10_000;
const TIMER_STEP_MS = 100;

function loadEntryPoint(): void {
  jest.requireActual("../../../mobile/index");
}

/** Loads the production entry and returns the component that it registers. */
export function loadRootComponent(): ComponentType {
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  loadEntryPoint();
  const [, getRootComponent] = registerComponent.mock.lastCall!;
  return getRootComponent();
}

async function waitForTaskToFinish(taskName: string): Promise<void> {
  const deadlineMs = Date.now() + WAKE_DURATION_MS;
  await jest.advanceTimersByTimeAsync(0);
  while (taskManagerModule.notifyTaskFinishedAsync.mock.calls.length === 0) {
    if (Date.now() >= deadlineMs) {
      throw new Error(`Task "${taskName}" did not finish in ${WAKE_DURATION_MS} ms`);
    }
    await jest.advanceTimersByTimeAsync(TIMER_STEP_MS);
  }
}

/** Loads the production entry in a new module registry, runs one task, and kills the process. */
export async function runBackgroundTask(taskName: string, data: unknown): Promise<void> {
  jest.resetModules();
  installExpoModules();
  loadEntryPoint();
  taskManagerModule.notifyTaskFinishedAsync.mockClear();
  emitNativeEvent("ExpoTaskManager", taskManagerModule.EVENT_NAME, {
    data,
    error: null,
    executionInfo: { taskName, eventId: crypto.randomUUID() },
  });
  await waitForTaskToFinish(taskName);
  const killedAtMs = Date.now();
  jest.clearAllTimers();
  // clearAllTimers also resets the fake clock.
  jest.setSystemTime(killedAtMs);
}
