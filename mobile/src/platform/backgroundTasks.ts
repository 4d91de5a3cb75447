import type { Wake } from "@/ports/lifecycle";
import { BackgroundTaskResult } from "expo-background-task";
import type { LocationObject } from "expo-location";
import * as TaskManager from "expo-task-manager";
import { toGeofenceEvent, toLocationReading, type GeofenceTaskData } from "./locationMapping";
import { reportError } from "./reportError";

// Registrations persist across app updates under these names. Renaming one unregisters its task.
export const GEOFENCE_TASK = "unlatch.geofence";
export const LOCATION_UPDATES_TASK = "unlatch.locationUpdates";
export const PERIODIC_TASK = "unlatch.periodic";

/** Must run while the entry point loads: an event for an undefined task unregisters the task. */
export function defineBackgroundTasks(handleWake: (wake: Wake) => Promise<void>): void {
  TaskManager.defineTask<GeofenceTaskData>(GEOFENCE_TASK, async ({ data, error }) => {
    if (error) return reportError(error);
    const event = toGeofenceEvent(data);
    if (event) await handleWake({ kind: "geofence", event });
  });

  TaskManager.defineTask<{ locations: LocationObject[] }>(
    LOCATION_UPDATES_TASK,
    async ({ data, error }) => {
      if (error) return reportError(error);
      await handleWake({ kind: "readings", readings: data.locations.map(toLocationReading) });
    },
  );

  TaskManager.defineTask(PERIODIC_TASK, async () => {
    await handleWake({ kind: "periodic" });
    return BackgroundTaskResult.Success;
  });
}

/** Unlike expo-location's stop functions, this works on Android without background permission. */
export async function unregisterTask(taskName: string): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(taskName)) {
    await TaskManager.unregisterTaskAsync(taskName);
  }
}
