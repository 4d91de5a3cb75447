import type { Account } from "@/services/account";
import { DEFAULT_RADIUS_M } from "@unlatch/core/presence/homeZone";
import { HOME_POSITION } from "./positions";
import type { SimulatedPhone } from "./simulatedPhone";

export const DEFAULT_APP_IDS = ["com.example.clips", "com.example.chirp", "com.example.snapfeed"];

/** Performs onboarding steps 2 to 4 through the app's services, with home at `HOME_POSITION`. */
export async function setUpAccount(
  phone: SimulatedPhone,
  { userId, tracking }: Account,
  radiusM = DEFAULT_RADIUS_M,
): Promise<void> {
  await tracking.requestAuthorization();
  phone.shield.selectApps(userId, DEFAULT_APP_IDS);
  await tracking.setAppCount(DEFAULT_APP_IDS.length);
  await tracking.requestLocationAccess();
  await tracking.setHomeZone({ ...HOME_POSITION, radiusM });
  await phone.permissions.requestPermission("notifications");
}
