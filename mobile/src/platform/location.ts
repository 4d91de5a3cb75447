import type { LocationProvider } from "@/ports/location";
import type { LocationAccess } from "@unlatch/core/presence/types";
import * as Location from "expo-location";
import { isTaskRegisteredAsync } from "expo-task-manager";
import { GEOFENCE_TASK, LOCATION_UPDATES_TASK, unregisterTask } from "./backgroundTasks";
import { isPreciseLocation, toLocationPermission, toLocationReading } from "./locationMapping";

const READING_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  // Android uses timeInterval as the maximum age of a cached position.
  timeInterval: 0,
  mayShowUserSettingsDialog: false,
};

// iOS suspends the app if updates have low accuracy, a distance filter or automatic pausing.
const UPDATE_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  timeInterval: 10_000,
  // iOS ignores timeInterval and would otherwise run the task once per second.
  deferredUpdatesInterval: 5000,
};

async function getAccess(): Promise<LocationAccess> {
  const [foreground, background, areServicesEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  return {
    permission: toLocationPermission(foreground, background),
    isPrecise: isPreciseLocation(foreground),
    areServicesEnabled,
  };
}

export const location: LocationProvider = {
  getAccess,
  async requestAccess() {
    const foreground = await Location.requestForegroundPermissionsAsync();
    if (foreground.granted) await Location.requestBackgroundPermissionsAsync();
    return getAccess();
  },
  async getReading() {
    return toLocationReading(await Location.getCurrentPositionAsync(READING_OPTIONS));
  },
  startGeofence: ({ id, lat, lng, radiusM }) =>
    Location.startGeofencingAsync(GEOFENCE_TASK, [
      { identifier: id, latitude: lat, longitude: lng, radius: radiusM },
    ]),
  stopGeofence: () => unregisterTask(GEOFENCE_TASK),
  async startUpdates() {
    if (await isTaskRegisteredAsync(LOCATION_UPDATES_TASK)) return;
    await Location.startLocationUpdatesAsync(LOCATION_UPDATES_TASK, UPDATE_OPTIONS);
  },
  stopUpdates: () => unregisterTask(LOCATION_UPDATES_TASK),
};
