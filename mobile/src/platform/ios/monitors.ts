import * as DeviceActivity from "react-native-device-activity";
import type { Monitor } from "./monitorSchedule";

function saveActions({ activityName, startActions, endActions }: Monitor): void {
  DeviceActivity.configureActions({
    activityName,
    callbackName: "intervalDidStart",
    actions: startActions,
  });
  DeviceActivity.configureActions({
    activityName,
    callbackName: "intervalDidEnd",
    actions: endActions,
  });
}

function stopMonitors(activityNames: string[]): void {
  // stopMonitoring stops every monitor when its list is empty.
  if (activityNames.length === 0) return;
  // Stopping a monitor runs its end callback, so the actions are removed first.
  for (const activityName of activityNames) DeviceActivity.cleanUpAfterActivity(activityName);
  DeviceActivity.stopMonitoring(activityNames);
}

async function startMonitors(monitors: Monitor[]): Promise<void> {
  try {
    for (const monitor of monitors) {
      saveActions(monitor);
      await DeviceActivity.startMonitoring(monitor.activityName, monitor.schedule, []);
    }
  } catch (error) {
    stopMonitors(monitors.map(({ activityName }) => activityName));
    throw error;
  }
}

/**
 * Makes `monitors` the only running ones, without restarting those that already run. If one cannot
 * start, this rejects and the previous monitors are unchanged.
 */
export async function replaceMonitors(monitors: Monitor[]): Promise<void> {
  const runningNames = DeviceActivity.getActivities();
  const requiredNames = monitors.map(({ activityName }) => activityName);
  const isRunning = (monitor: Monitor) => runningNames.includes(monitor.activityName);

  await startMonitors(monitors.filter((monitor) => !isRunning(monitor)));
  monitors.filter(isRunning).forEach(saveActions);
  stopMonitors(runningNames.filter((name) => !requiredNames.includes(name)));
}
