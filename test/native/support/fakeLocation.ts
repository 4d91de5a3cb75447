import { jest } from "@jest/globals";

const GRANTED = { status: "granted", granted: true };

function createState() {
  return {
    foregroundPermission: GRANTED as object,
    backgroundPermission: GRANTED as object,
    optionsByTaskName: new Map<string, unknown>(),
  };
}

export const locationState = createState();

export function resetLocation(): void {
  Object.assign(locationState, createState());
}

async function registerTask(taskName: string, options: unknown): Promise<void> {
  locationState.optionsByTaskName.set(taskName, options);
}

/** The phone has no position fix, so readings arrive only through the location updates task. */
export const locationModule = {
  getForegroundPermissionsAsync: async () => locationState.foregroundPermission,
  getBackgroundPermissionsAsync: async () => locationState.backgroundPermission,
  requestForegroundPermissionsAsync: async () => locationState.foregroundPermission,
  requestBackgroundPermissionsAsync: jest.fn(async () => locationState.backgroundPermission),
  hasServicesEnabledAsync: async () => true,
  getCurrentPositionAsync: () => Promise.reject(new Error("Current location is unavailable")),
  startGeofencingAsync: registerTask,
  startLocationUpdatesAsync: jest.fn(registerTask),
};

export const taskManagerModule = {
  EVENT_NAME: "TaskManager.executeTask",
  isTaskRegisteredAsync: async (taskName: string) => locationState.optionsByTaskName.has(taskName),
  async unregisterTaskAsync(taskName: string) {
    const wasRegistered = locationState.optionsByTaskName.delete(taskName);
    if (!wasRegistered) throw new Error(`Task "${taskName}" is not registered`);
  },
  notifyTaskFinishedAsync: jest.fn(async () => {}),
};

const BACKGROUND_TASKS_AVAILABLE = 2;

export const backgroundTaskModule = {
  getStatusAsync: async () => BACKGROUND_TASKS_AVAILABLE,
  registerTaskAsync: registerTask,
  unregisterTaskAsync: taskManagerModule.unregisterTaskAsync,
};
