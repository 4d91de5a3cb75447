import { getSelectionId } from "@/platform/ios/selection";
import { createPlatform } from "@/platform/createPlatform";
import { createStoreBilling } from "@/platform/billing";
import { createCredentialStore } from "@/services/auth/credentialStore";
import { createOutbox } from "@/services/sessions/outbox";
import { createAccountStorage } from "@/services/storage/accountStorage";
import { createStoredDocument } from "@/services/storage/storedDocument";
import { createTrackingDocuments } from "@/services/tracking/trackingDocuments";
import { jest } from "@jest/globals";
import { profileSchema } from "@unlatch/core/contract/users";
import { INITIAL_TRACKING_STATE } from "@unlatch/core/lock/trackingState";
import { UNKNOWN_PRESENCE } from "@unlatch/core/presence/presenceState";
import { Platform } from "react-native";
import { appShieldState, listCoveredApps } from "./fakeAppShield";
import { deviceActivityState, runMonitorCallback } from "./fakeDeviceActivity";
import { API_URL, HOME_ZONE, PROFILE, SELECTED_APPS, START_MS, USER_ID } from "./fixtures";

const ports = { ...createPlatform({ apiUrl: API_URL }).ports, billing: createStoreBilling() };
const accountStorage = createAccountStorage(ports.storage, USER_ID);

/** Stores the state of a signed-in phone that is at home with SELECTED_APPS locked. */
export async function seedLockedPhone(): Promise<void> {
  const { activeAccount, storedToken } = createCredentialStore(ports);
  await activeAccount.write({ userId: USER_ID, isTokenExpired: false });
  await storedToken.write({ userId: USER_ID, token: "session-token" });
  await createStoredDocument(accountStorage, { key: "profile", schema: profileSchema }).write(
    PROFILE,
  );
  await createTrackingDocuments(accountStorage).dataDocument.write({
    inbox: [],
    authorization: { status: "approved", missingPermissions: [] },
    state: {
      ...INITIAL_TRACKING_STATE,
      updatedAtMs: START_MS,
      homeZone: HOME_ZONE,
      appCount: SELECTED_APPS.length,
      isAuthorized: true,
      locationAccess: { permission: "always", isPrecise: true, areServicesEnabled: true },
      presence: { ...UNKNOWN_PRESENCE, side: "home", systemSide: "home", provenAtMs: START_MS },
    },
  });
  deviceActivityState.appsBySelectionId.set(getSelectionId(USER_ID), SELECTED_APPS);
  appShieldState.appsByUserId.set(USER_ID, SELECTED_APPS);
  await ports.screenTime.applyPlan(USER_ID, { isShielded: true, transitions: [] });
}

/** Moves the clock with no JavaScript running. Only the native side can change the shield. */
export function advanceNativeClock(durationMs: number): void {
  jest.setSystemTime(Date.now() + durationMs);
  for (const activityName of deviceActivityState.activityNames) {
    runMonitorCallback(activityName, "intervalDidStart");
  }
}

export function listBlockedApps(): string[] {
  return Platform.OS === "ios" ? deviceActivityState.blockedApps : listCoveredApps();
}

export async function listUnsentSessions() {
  const outbox = createOutbox(accountStorage);
  await outbox.load();
  return outbox.listSessions("pending");
}
