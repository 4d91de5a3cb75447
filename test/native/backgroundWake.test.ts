import { GEOFENCE_TASK, LOCATION_UPDATES_TASK, PERIODIC_TASK } from "@/platform/backgroundTasks";
import { afterEach, beforeEach, expect, jest, test } from "@jest/globals";
import { DWELL_MS } from "@unlatch/core/presence/presenceState";
import { GeofencingEventType, GeofencingRegionState } from "expo-location";
import { runBackgroundTask } from "./support/appProcess";
import { locationState } from "./support/fakeLocation";
import { HOME_ZONE, MINUTE_MS, SELECTED_APPS, START_MS } from "./support/fixtures";
import {
  advanceNativeClock,
  listBlockedApps,
  listUnsentSessions,
  seedLockedPhone,
} from "./support/lockedPhone";

function createGeofenceData(eventType: GeofencingEventType, state: GeofencingRegionState) {
  return { eventType, region: { identifier: HOME_ZONE.id, state } };
}

function createGymReadingData() {
  const coords = { latitude: HOME_ZONE.lat + 0.01, longitude: HOME_ZONE.lng, accuracy: 10 };
  return { locations: [{ coords, timestamp: Date.now() }] };
}

const EXIT = createGeofenceData(GeofencingEventType.Exit, GeofencingRegionState.Outside);
const ENTER = createGeofenceData(GeofencingEventType.Enter, GeofencingRegionState.Inside);
const UNKNOWN_EXIT = createGeofenceData(GeofencingEventType.Exit, GeofencingRegionState.Unknown);

const consoleError = jest.spyOn(console, "error");

beforeEach(seedLockedPhone);

afterEach(() => {
  expect(consoleError).not.toHaveBeenCalled();
});

test("an exit leaves the apps locked during the dwell", async () => {
  await runBackgroundTask(GEOFENCE_TASK, EXIT);
  advanceNativeClock(DWELL_MS / 2);

  expect(listBlockedApps()).toEqual(SELECTED_APPS);
});

test("an exit unlocks the apps after the dwell, with the app killed", async () => {
  await runBackgroundTask(GEOFENCE_TASK, EXIT);
  advanceNativeClock(DWELL_MS);

  expect(listBlockedApps()).toEqual([]);
});

test("an enter locks the apps after the dwell, with the app killed", async () => {
  await runBackgroundTask(GEOFENCE_TASK, EXIT);
  advanceNativeClock(45 * MINUTE_MS);

  await runBackgroundTask(GEOFENCE_TASK, ENTER);
  expect(listBlockedApps()).toEqual([]);
  advanceNativeClock(DWELL_MS);

  expect(listBlockedApps()).toEqual(SELECTED_APPS);
});

test("an enter during the dwell cancels the scheduled unlock", async () => {
  await runBackgroundTask(GEOFENCE_TASK, EXIT);
  advanceNativeClock(20_000);
  await runBackgroundTask(GEOFENCE_TASK, ENTER);
  advanceNativeClock(DWELL_MS);

  expect(listBlockedApps()).toEqual(SELECTED_APPS);
});

test("an exit with an unknown region state never unlocks the apps", async () => {
  await runBackgroundTask(GEOFENCE_TASK, UNKNOWN_EXIT);
  advanceNativeClock(DWELL_MS);

  expect(listBlockedApps()).toEqual(SELECTED_APPS);
});

test("two readings from location updates unlock the apps before the dwell ends", async () => {
  await runBackgroundTask(GEOFENCE_TASK, EXIT);
  advanceNativeClock(10_000);
  await runBackgroundTask(LOCATION_UPDATES_TASK, createGymReadingData());
  advanceNativeClock(10_000);
  await runBackgroundTask(LOCATION_UPDATES_TASK, createGymReadingData());

  expect(listBlockedApps()).toEqual([]);
});

test("location updates run from the exit until a wake finds the side settled", async () => {
  await runBackgroundTask(GEOFENCE_TASK, EXIT);
  expect(locationState.optionsByTaskName.has(LOCATION_UPDATES_TASK)).toBe(true);

  advanceNativeClock(15 * MINUTE_MS);
  await runBackgroundTask(PERIODIC_TASK, null);

  expect(locationState.optionsByTaskName.has(LOCATION_UPDATES_TASK)).toBe(false);
});

test("an offline trip is stored as one session from the exit to the enter", async () => {
  await runBackgroundTask(GEOFENCE_TASK, EXIT);
  advanceNativeClock(45 * MINUTE_MS);
  await runBackgroundTask(GEOFENCE_TASK, ENTER);
  advanceNativeClock(15 * MINUTE_MS);
  await runBackgroundTask(PERIODIC_TASK, null);

  expect(await listUnsentSessions()).toMatchObject([
    { status: "ended", startMs: START_MS, endMs: START_MS + 45 * MINUTE_MS },
  ]);
});
