import { GEOFENCE_TASK } from "@/platform/backgroundTasks";
import { location } from "@/platform/location";
import { toLocationReading } from "@/platform/locationMapping";
import { expect, test } from "@jest/globals";
import type { LocationObject } from "expo-location";
import { locationModule, locationState } from "./support/fakeLocation";
import { HOME_ZONE, START_MS } from "./support/fixtures";

function createPermission(status: string) {
  return { status, granted: status === "granted" };
}

test.each([
  ["undetermined", "undetermined", "undetermined"],
  ["denied", "denied", "denied"],
  ["granted", "undetermined", "whileUsing"],
  ["granted", "denied", "whileUsing"],
  ["granted", "granted", "always"],
])("foreground %s with background %s is %s", async (foreground, background, expected) => {
  locationState.foregroundPermission = createPermission(foreground);
  locationState.backgroundPermission = createPermission(background);

  expect((await location.getAccess()).permission).toBe(expected);
});

test.each([
  [{ ios: { accuracy: "full" } }, true],
  [{ ios: { accuracy: "reduced" } }, false],
  [{ android: { accuracy: "fine" } }, true],
  [{ android: { accuracy: "coarse" } }, false],
])("%j gives isPrecise %s", async (details, expected) => {
  locationState.foregroundPermission = { ...createPermission("granted"), ...details };

  expect((await location.getAccess()).isPrecise).toBe(expected);
});

test("background permission is not requested after foreground permission is refused", async () => {
  locationState.foregroundPermission = createPermission("denied");
  await location.requestAccess();

  expect(locationModule.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

test("the geofence carries the zone's id, center and radius", async () => {
  await location.startGeofence(HOME_ZONE);

  expect(locationState.optionsByTaskName.get(GEOFENCE_TASK)).toEqual({
    regions: [{ identifier: "home-1", latitude: 59.91, longitude: 10.75, radius: 200 }],
  });
});

test("starting updates twice registers the task once", async () => {
  await location.startUpdates();
  await location.startUpdates();

  expect(locationModule.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test("stopping succeeds when nothing was started", async () => {
  await expect(location.stopUpdates()).resolves.toBeUndefined();
  await expect(location.stopGeofence()).resolves.toBeUndefined();
});

test.each([-1, 0, null])("a native accuracy of %s becomes an unknown accuracy", (accuracy) => {
  const position = { coords: { latitude: 1, longitude: 2, accuracy }, timestamp: START_MS };

  expect(toLocationReading(position as LocationObject).accuracyM).toBeNull();
});
