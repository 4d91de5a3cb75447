import { createAccountManager } from "@/services/auth/accountManager";
import { createRuntime } from "@/services/runtime";
import { setUpAccount } from "../phone/accountSetup";
import { simulateBoundaryDrift } from "../phone/boundaryDrift";
import { ALLOW_ALL } from "../phone/permissions";
import { HOME_POSITION } from "../phone/positions";
import type { Simulator } from "./createSimulator";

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

export function driftAtBoundary({ phone, skipTime }: Simulator): Promise<void> {
  return simulateBoundaryDrift(phone, skipTime);
}
