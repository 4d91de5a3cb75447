import { iosScreenTime } from "@/platform/ios/iosScreenTime";
import { getSelectionId } from "@/platform/ios/selection";
import { beforeEach, describe, expect, jest, test } from "@jest/globals";
import { AuthorizationStatus } from "react-native-device-activity";
import {
  deviceActivityModule,
  deviceActivityState,
  runMonitorCallback,
} from "./support/fakeDeviceActivity";
import { MINUTE_MS, SELECTED_APPS, START_MS, USER_ID } from "./support/fixtures";

const PAUSE_END_MS = START_MS + 5 * MINUTE_MS;
const PAUSE_MONITOR = `transition-${PAUSE_END_MS}`;
const RELOCK = { atMs: PAUSE_END_MS, isShielded: true };
const LOCKED_PLAN = { isShielded: true, transitions: [] };
const UNLOCKED_PLAN = { isShielded: false, transitions: [] };
const PAUSED_PLAN = { isShielded: false, transitions: [RELOCK] };

beforeEach(() => {
  deviceActivityState.appsBySelectionId.set(getSelectionId(USER_ID), SELECTED_APPS);
});

describe("applyPlan", () => {
  test("does not lift the shield when a locked plan repeats", async () => {
    await iosScreenTime.applyPlan(USER_ID, LOCKED_PLAN);
    deviceActivityModule.resetBlocks.mockClear();
    await iosScreenTime.applyPlan(USER_ID, LOCKED_PLAN);

    expect(deviceActivityModule.resetBlocks).not.toHaveBeenCalled();
  });

  test("keeps the monitor running when a plan repeats", async () => {
    await iosScreenTime.applyPlan(USER_ID, PAUSED_PLAN);
    await iosScreenTime.applyPlan(USER_ID, PAUSED_PLAN);

    expect(deviceActivityModule.startMonitoring).toHaveBeenCalledTimes(1);
    expect(deviceActivityState.activityNames).toEqual([PAUSE_MONITOR]);
  });

  test("re-locks at the end of the interval when the start callback is missed", async () => {
    await iosScreenTime.applyPlan(USER_ID, PAUSED_PLAN);
    jest.setSystemTime(PAUSE_END_MS + 16 * MINUTE_MS);
    runMonitorCallback(PAUSE_MONITOR, "intervalDidEnd");

    expect(deviceActivityState.blockedApps).toEqual(SELECTED_APPS);
  });

  test.each(["intervalDidStart", "intervalDidEnd"] as const)(
    "does not let a late %s undo a transition that a later plan added",
    async (callbackName) => {
      const unlock = { atMs: PAUSE_END_MS + 30_000, isShielded: false };
      await iosScreenTime.applyPlan(USER_ID, PAUSED_PLAN);
      await iosScreenTime.applyPlan(USER_ID, { isShielded: false, transitions: [RELOCK, unlock] });
      jest.setSystemTime(PAUSE_END_MS + 16 * MINUTE_MS);
      runMonitorCallback(PAUSE_MONITOR, callbackName);

      expect(deviceActivityState.blockedApps).toEqual([]);
    },
  );

  test("does not run the actions of a monitor that it stops", async () => {
    const unlock = { atMs: START_MS + MINUTE_MS, isShielded: false };
    await iosScreenTime.applyPlan(USER_ID, { isShielded: true, transitions: [unlock] });
    jest.setSystemTime(START_MS + 10 * MINUTE_MS);
    await iosScreenTime.applyPlan(USER_ID, LOCKED_PLAN);

    expect(deviceActivityState.blockedApps).toEqual(SELECTED_APPS);
  });

  test("stops the monitors of the previous plan", async () => {
    await iosScreenTime.applyPlan(USER_ID, PAUSED_PLAN);
    await iosScreenTime.applyPlan(USER_ID, UNLOCKED_PLAN);

    expect(deviceActivityState.activityNames).toEqual([]);
  });

  test("rejects and keeps the shield when the re-lock cannot be scheduled", async () => {
    await iosScreenTime.applyPlan(USER_ID, LOCKED_PLAN);
    deviceActivityModule.startMonitoring.mockRejectedValueOnce(new Error("excessiveActivities"));

    await expect(iosScreenTime.applyPlan(USER_ID, PAUSED_PLAN)).rejects.toThrow("excessive");
    expect(deviceActivityState.blockedApps).toEqual(SELECTED_APPS);
  });

  test("replaces the apps of the previous account", async () => {
    deviceActivityState.appsBySelectionId.set(getSelectionId("other-user"), ["com.example.game"]);
    await iosScreenTime.applyPlan("other-user", LOCKED_PLAN);
    await iosScreenTime.applyPlan(USER_ID, LOCKED_PLAN);

    expect(deviceActivityState.blockedApps).toEqual(SELECTED_APPS);
  });

  test("blocks nothing after the selection is deleted", async () => {
    await iosScreenTime.deleteSelection(USER_ID);
    await iosScreenTime.applyPlan(USER_ID, LOCKED_PLAN);

    expect(deviceActivityState.blockedApps).toEqual([]);
  });
});

describe("removePlan", () => {
  test("lifts the shield", async () => {
    await iosScreenTime.applyPlan(USER_ID, LOCKED_PLAN);
    await iosScreenTime.removePlan();

    expect(deviceActivityState.blockedApps).toEqual([]);
  });

  test("stops the monitors", async () => {
    await iosScreenTime.applyPlan(USER_ID, PAUSED_PLAN);
    await iosScreenTime.removePlan();

    expect(deviceActivityState.activityNames).toEqual([]);
  });
});

describe("authorization", () => {
  beforeEach(() => {
    deviceActivityState.authorizationStatus = AuthorizationStatus.notDetermined;
  });

  test("is undetermined, without a delay, before the first request", async () => {
    expect(await iosScreenTime.getAuthorization()).toEqual({
      status: "undetermined",
      missingPermissions: ["screenTime"],
    });
  });

  test("is denied when the user refuses the prompt", async () => {
    deviceActivityModule.requestAuthorization.mockRejectedValueOnce(new Error("canceled"));

    expect((await iosScreenTime.requestAuthorization()).status).toBe("denied");
  });

  test("does not report an invalid selection at the first approval", async () => {
    expect(await iosScreenTime.requestAuthorization()).not.toHaveProperty("isSelectionInvalid");
  });

  test("reports an invalid selection at an approval after a revocation", async () => {
    await iosScreenTime.requestAuthorization();
    deviceActivityState.authorizationStatus = AuthorizationStatus.denied;

    expect(await iosScreenTime.requestAuthorization()).toMatchObject({ isSelectionInvalid: true });
  });

  test("waits for an approved status that reads notDetermined just after launch", async () => {
    await iosScreenTime.requestAuthorization();
    deviceActivityState.authorizationStatus = AuthorizationStatus.notDetermined;

    const authorization = iosScreenTime.getAuthorization();
    await jest.advanceTimersByTimeAsync(300);
    deviceActivityState.authorizationStatus = AuthorizationStatus.approved;
    await jest.advanceTimersByTimeAsync(100);

    expect(await authorization).toEqual({ status: "approved", missingPermissions: [] });
  });
});
