import type { Wake } from "@/ports/lifecycle";
import { createCredentialStore } from "@/services/auth/credentialStore";
import { createRuntime, type Runtime } from "@/services/runtime";
import { DEFAULT_APP_IDS, setUpAccount } from "../../dev/phone/accountSetup";
import { ALLOW_ALL } from "../../dev/phone/permissions";
import { AWAY_DISTANCE_M, getPositionAtDistance } from "../../dev/phone/positions";
import { createSimulatedPhone, type PhoneOptions } from "../../dev/phone/simulatedPhone";
import { createInjectAdapter } from "./injectAdapter";
import type { TestServer } from "./testServer";

export const SELECTED_APP_IDS = DEFAULT_APP_IDS;

export type TestPhone = ReturnType<typeof createTestPhone>;

/** A `TestServer`, or any axios adapter with the clock that its fake backend reads. */
type Backend =
  | Pick<TestServer, "app" | "clock">
  | { httpAdapter: PhoneOptions["httpAdapter"]; clock: PhoneOptions["timeSource"] };

/**
 * Builds a simulated phone at `HOME_POSITION`, with the app killed and every prompt allowed. Time
 * moves only through `advanceTime`, which moves `backend.clock` too. Each async helper resolves
 * once the app is idle. After using a part directly (`phone.geofence`), call `waitUntilIdle`.
 */
export function createTestPhone(backend: Backend, options: Partial<PhoneOptions> = {}) {
  const reportedErrors: unknown[] = [];
  const phone = createSimulatedPhone({
    apiUrl: "http://localhost",
    httpAdapter: "httpAdapter" in backend ? backend.httpAdapter : createInjectAdapter(backend.app),
    timeSource: backend.clock,
    autoAnswers: ALLOW_ALL,
    reportError: (error) => reportedErrors.push(error),
    ...options,
  });
  let runtime: Runtime | null = null;
  phone.app.statusStore.subscribe(({ status }) => {
    if (status === "killed") runtime = null;
  });

  /** Also fires timers that are already due. */
  const waitUntilIdle = () => phone.clock.advanceTime(0);

  function getRuntime() {
    if (runtime === null) throw new Error("The app is not launched: call openApp first");
    return runtime;
  }

  function getAccount() {
    const { status, account } = getRuntime().auth.store.getState();
    if (account === null) throw new Error(`No active account: the auth status is "${status}"`);
    return account;
  }

  /** Brings the app to the foreground, and launches it if it was killed. */
  async function openApp() {
    if (runtime === null) runtime = phone.app.launch(createRuntime);
    else phone.app.setForeground(true);
    await waitUntilIdle();
  }

  /** Stores the credentials of `user` and relaunches the app. */
  async function signIn({ id: userId, token }: { id: string; token: string }) {
    const { storedToken, activeAccount } = phone.app.launch(createCredentialStore);
    await storedToken.write({ userId, token });
    await activeAccount.write({ userId, isTokenExpired: false });
    phone.app.kill();
    await openApp();
  }

  /** Performs onboarding steps 2 to 4, with home at `HOME_POSITION`. No time passes. */
  async function finishSetup({ radiusM = 200 } = {}) {
    await setUpAccount(phone, getAccount(), radiusM);
    await waitUntilIdle();
  }

  /** No time passes, so a crossing is still pending afterwards. */
  function moveToDistance(distanceM: number, accuracyM?: number | null) {
    phone.location.setPosition(getPositionAtDistance(distanceM), accuracyM);
    return waitUntilIdle();
  }

  return {
    ...phone,
    reportedErrors,
    waitUntilIdle,
    getRuntime,
    getAccount,
    openApp,
    signIn,
    finishSetup,
    moveToDistance,
    leaveHome: () => moveToDistance(AWAY_DISTANCE_M),
    returnHome: () => moveToDistance(0),
    advanceTime: phone.clock.advanceTime,
    isShielded: phone.shield.isShielded,
    isLaunched: () => runtime !== null,
    killApp: phone.app.kill,
    backgroundApp() {
      phone.app.setForeground(false);
      return waitUntilIdle();
    },
    deliverWake(wake: Wake) {
      phone.app.deliverWake(wake);
      return waitUntilIdle();
    },
    setAirplaneMode(isAirplaneMode: boolean) {
      phone.network.setAirplaneMode(isAirplaneMode);
      return waitUntilIdle();
    },
    /** Kills the app once `writeCount` more writes are stored. Returns a function that cancels. */
    killAfterWrites(writeCount: number) {
      let remainingCount = writeCount;
      const unsubscribe = phone.storage.subscribeToWrites(() => {
        remainingCount -= 1;
        if (remainingCount > 0) return;
        unsubscribe();
        phone.app.kill();
      });
      return unsubscribe;
    },
  };
}
