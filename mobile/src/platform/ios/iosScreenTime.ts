import type { ScreenTime, ScreenTimeAuthorization } from "@/ports/screenTime";
import * as DeviceActivity from "react-native-device-activity";
import { replaceMonitors } from "./monitors";
import { createMonitors } from "./monitorSchedule";
import {
  DRAFT_SELECTION_ID,
  clearSelection,
  getSelectionId,
  liftShield,
  shieldSelection,
} from "./selection";
import { saveShieldAppearance } from "./shieldAppearance";

// One second in total, because a background wake lasts only about ten.
const POLL_OPTIONS = { pollIntervalMs: 100, maxAttempts: 10 };
const WAS_APPROVED_KEY = "unlatch.wasApproved";

const { approved, denied, notDetermined } = DeviceActivity.AuthorizationStatus;

function toAuthorization(status: DeviceActivity.AuthorizationStatusType): ScreenTimeAuthorization {
  if (status === approved) return { status: "approved", missingPermissions: [] };
  return {
    status: status === notDetermined ? "undetermined" : "denied",
    missingPermissions: ["screenTime"],
  };
}

/** Resolves at once unless the status reads notDetermined, as it can just after launch. */
async function pollAuthorization(): Promise<ScreenTimeAuthorization> {
  return toAuthorization(await DeviceActivity.pollAuthorizationStatus(POLL_OPTIONS));
}

export const iosScreenTime: ScreenTime = {
  async getAuthorization() {
    // Before the first approval notDetermined is the true status, so polling would only add delay.
    if (DeviceActivity.userDefaultsGet(WAS_APPROVED_KEY)) return pollAuthorization();
    return toAuthorization(DeviceActivity.getAuthorizationStatus());
  },
  async requestAuthorization() {
    const wasRevoked =
      DeviceActivity.userDefaultsGet(WAS_APPROVED_KEY) &&
      DeviceActivity.getAuthorizationStatus() !== approved;
    try {
      await DeviceActivity.requestAuthorization("individual");
    } catch {
      // "Don't Allow" rejects the request and can leave the status notDetermined.
      return toAuthorization(denied);
    }
    DeviceActivity.userDefaultsSet(WAS_APPROVED_KEY, true);
    const authorization = await pollAuthorization();
    return wasRevoked ? { ...authorization, isSelectionInvalid: true } : authorization;
  },
  async applyPlan(userId, plan) {
    const selectionId = getSelectionId(userId);
    saveShieldAppearance();
    // In this order, a scheduling failure cannot leave the apps unlocked without a re-lock.
    if (plan.isShielded) shieldSelection(selectionId);
    await replaceMonitors(createMonitors(plan, selectionId));
    if (!plan.isShielded) liftShield();
  },
  async removePlan() {
    await replaceMonitors([]);
    liftShield();
  },
  getBlockedUsageMs: async () => null,
  async deleteSelection(userId) {
    clearSelection(getSelectionId(userId));
    clearSelection(DRAFT_SELECTION_ID);
  },
};
