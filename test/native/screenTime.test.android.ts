import { androidScreenTime } from "@/platform/android/androidScreenTime";
import { SHIELD_COLORS } from "@/platform/shieldColors";
import { describe, expect, jest, test } from "@jest/globals";
import { AppState, type AppStateStatus } from "react-native";
import { appShieldModule, appShieldState } from "./support/fakeAppShield";
import { MINUTE_MS, START_MS, USER_ID } from "./support/fixtures";

function emitAppState(state: AppStateStatus): void {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}

describe("authorization", () => {
  test.each([
    ["undetermined", "undetermined", "undetermined", ["usageAccess", "overlay"]],
    ["denied", "undetermined", "denied", ["usageAccess", "overlay"]],
    ["denied", "approved", "denied", ["usageAccess"]],
    ["approved", "undetermined", "undetermined", ["overlay"]],
    ["approved", "denied", "denied", ["overlay"]],
    ["approved", "approved", "approved", []],
  ])(
    "with usage access %s and overlay %s is %s",
    async (usageAccess, overlay, status, missingPermissions) => {
      appShieldState.permissions = { usageAccess, overlay };

      expect(await androidScreenTime.getAuthorization()).toEqual({ status, missingPermissions });
    },
  );

  test("a request opens the first missing permission and waits for the user's return", async () => {
    appShieldState.permissions = { usageAccess: "undetermined", overlay: "undetermined" };

    const request = androidScreenTime.requestAuthorization();
    await jest.advanceTimersByTimeAsync(0);
    emitAppState("background");
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    appShieldState.permissions.usageAccess = "approved";
    emitAppState("active");

    expect((await request).missingPermissions).toEqual(["overlay"]);
    expect(appShieldModule.openPermissionSettings.mock.calls).toEqual([["usageAccess"]]);
  });

  test("a request rejects when the Settings page cannot be opened", async () => {
    appShieldState.permissions.overlay = "undetermined";
    appShieldModule.openPermissionSettings.mockRejectedValueOnce(new Error("No Activity found"));

    await expect(androidScreenTime.requestAuthorization()).rejects.toThrow("No Activity found");
  });
});

describe("when Android refuses to start the service", () => {
  test("a plan with a re-lock is rejected", async () => {
    appShieldModule.syncService.mockResolvedValueOnce(false);
    const transitions = [{ atMs: START_MS + MINUTE_MS, isShielded: true }];

    await expect(
      androidScreenTime.applyPlan(USER_ID, { isShielded: false, transitions }),
    ).rejects.toThrow("refused to start");
  });

  test("a plan that never shields is accepted", async () => {
    appShieldModule.syncService.mockResolvedValueOnce(false);

    await expect(
      androidScreenTime.applyPlan(USER_ID, { isShielded: false, transitions: [] }),
    ).resolves.toBeUndefined();
  });
});

test("removePlan leaves the service without a configuration, which stops it", async () => {
  await androidScreenTime.applyPlan(USER_ID, { isShielded: true, transitions: [] });
  await androidScreenTime.removePlan();

  expect(appShieldState.activeConfiguration).toBeNull();
});

describe("getBlockedUsageMs", () => {
  const endMs = START_MS + 45 * MINUTE_MS;

  test("counts an app that was opened before the session", async () => {
    appShieldState.usageChanges = [
      { atMs: START_MS - 10 * MINUTE_MS, isInUse: true },
      { atMs: START_MS + 3 * MINUTE_MS, isInUse: false },
    ];

    expect(await androidScreenTime.getBlockedUsageMs(USER_ID, START_MS, endMs)).toBe(3 * MINUTE_MS);
  });

  test("is null without usage access", async () => {
    appShieldState.permissions.usageAccess = "denied";

    expect(await androidScreenTime.getBlockedUsageMs(USER_ID, START_MS, endMs)).toBeNull();
  });
});

test.each(Object.entries(SHIELD_COLORS))("%s has the format that Kotlin parses", (_name, color) => {
  expect(color).toMatch(/^#[0-9a-f]{6}$/i);
});
