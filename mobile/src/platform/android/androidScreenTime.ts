import { blockingText } from "@/i18n/blocking";
import type { ScreenTime, ScreenTimeAuthorization } from "@/ports/screenTime";
import { AppState } from "react-native";
import {
  getAppShieldModule,
  type ShieldConfiguration,
  type ShieldPermission,
} from "../../../modules/app-shield/appShieldModule";
import { SHIELD_COLORS } from "../shieldColors";
import { sumUsageMs } from "./usageTime";

const PERMISSIONS: ShieldPermission[] = ["usageAccess", "overlay"];
// An app that is open at the start of a session was resumed before it.
const USAGE_LOOKBACK_MS = 3 * 60 * 60_000;

const APPEARANCE: ShieldConfiguration["appearance"] = {
  ...SHIELD_COLORS,
  title: blockingText.shield.title,
  message: blockingText.shield.message,
  buttonLabel: blockingText.shield.homeScreenButton,
  notificationChannelName: blockingText.serviceNotification.channelName,
  notificationText: blockingText.serviceNotification.body,
};

type AndroidAuthorization = {
  status: ScreenTimeAuthorization["status"];
  missingPermissions: ShieldPermission[];
};

/** The status is that of the first missing permission. */
async function getAuthorization(): Promise<AndroidAuthorization> {
  const statuses = await Promise.all(
    PERMISSIONS.map((permission) => getAppShieldModule().getPermissionStatus(permission)),
  );
  return {
    status: statuses.find((status) => status !== "approved") ?? "approved",
    missingPermissions: PERMISSIONS.filter((_, index) => statuses[index] !== "approved"),
  };
}

/** Opens the Settings page of `permission`, and resolves when the user returns to the app. */
function requestPermission(permission: ShieldPermission): Promise<void> {
  return new Promise((resolve, reject) => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      subscription.remove();
      resolve();
    });
    getAppShieldModule()
      .openPermissionSettings(permission)
      .catch((error: unknown) => {
        subscription.remove();
        reject(error);
      });
  });
}

export const androidScreenTime: ScreenTime = {
  getAuthorization,
  async requestAuthorization() {
    const [firstMissingPermission] = (await getAuthorization()).missingPermissions;
    if (firstMissingPermission) await requestPermission(firstMissingPermission);
    return getAuthorization();
  },
  async applyPlan(userId, plan) {
    const configuration: ShieldConfiguration = { userId, plan, appearance: APPEARANCE };
    await getAppShieldModule().setConfiguration(JSON.stringify(configuration));
    const isServiceSynced = await getAppShieldModule().syncService();
    const needsService = plan.isShielded || plan.transitions.some(({ isShielded }) => isShielded);
    if (needsService && !isServiceSynced) {
      throw new Error("Android refused to start ShieldService from the background");
    }
  },
  async removePlan() {
    await getAppShieldModule().deleteConfiguration();
    await getAppShieldModule().syncService();
  },
  async getBlockedUsageMs(userId, startMs, endMs) {
    const appShield = getAppShieldModule();
    if ((await appShield.getPermissionStatus("usageAccess")) !== "approved") return null;
    const changes = await appShield.listUsageChanges(userId, startMs - USAGE_LOOKBACK_MS, endMs);
    return sumUsageMs(changes, startMs, endMs);
  },
  async deleteSelection(userId) {
    await getAppShieldModule().deleteSelection(userId);
    await getAppShieldModule().syncService();
  },
};
