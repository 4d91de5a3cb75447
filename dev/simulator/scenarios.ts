import { createAccountManager } from "@/services/auth/accountManager";
import { createRuntime } from "@/services/runtime";
import { DEFAULT_RADIUS_M } from "@unlatch/core/presence/homeZone";
import { setUpAccount } from "../phone/accountSetup";
import { ALLOW_ALL } from "../phone/permissions";
import { getPositionAtDistance, HOME_POSITION } from "../phone/positions";
import type { Simulator } from "./createSimulator";

const DRIFT_OFFSETS_M = [15, -15, 25, -10, 20, -20];
const DRIFT_ACCURACY_M = 65;
const DRIFT_STEP_MS = 20_000;
/** Long enough for the app to take the readings that confirm a side. */
const CONFIRMATION_MS = 15_000;

/** Signs `username` in and leaves the phone at home, with apps, home and permissions set. */
export async function signInAndSetUp(simulator: Simulator, username: string): Promise<void> {
  const { phone, devApi } = simulator;
  const credential = await devApi.signIn(username);
  phone.store.setState({
    permissions: ALLOW_ALL,
    isPrecise: true,
    areLocationServicesEnabled: true,
    isAirplaneMode: false,
    position: HOME_POSITION,
  });
  await phone.app.launch(createAccountManager).activateAccount(credential);
  const account = await phone.app.launch(createRuntime).auth.restoreAccount();
  if (account === null) throw new Error(`Cannot load the account of "${username}"`);
  await setUpAccount(phone, account);
  await simulator.skipTime(CONFIRMATION_MS);
  simulator.openUnlatch();
}

/** Moves the phone back and forth across the boundary with poor accuracy, then back again. */
export async function driftAtBoundary({ phone, skipTime }: Simulator): Promise<void> {
  const { position, geofence } = phone.store.getState();
  const radiusM = geofence?.region.radiusM ?? DEFAULT_RADIUS_M;
  for (const offsetM of DRIFT_OFFSETS_M) {
    const driftedPosition = getPositionAtDistance(radiusM + offsetM, geofence?.region);
    phone.location.setPosition(driftedPosition, DRIFT_ACCURACY_M);
    await skipTime(DRIFT_STEP_MS);
  }
  phone.location.setPosition(position);
}
