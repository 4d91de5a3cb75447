import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";
import { createTestPhone, type TestPhone } from "../../support/testPhone";
import { startTestServer, type TestServer } from "../../support/testServer";
import { registerAccount } from "./registerAccount";
import { MINUTE_MS } from "./trackingPhone";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const getAuth = (phone: TestPhone) => phone.getRuntime().auth;
const getAuthStatus = (phone: TestPhone) => getAuth(phone).store.getState().status;
const getSessionsState = (phone: TestPhone) => phone.getAccount().sessions.store.getState();

async function createRegisteredPhone() {
  const phone = createTestPhone(server, { periodicWakeIntervalMs: Infinity });
  const credentials = await registerAccount(server, phone);
  await phone.finishSetup();
  await phone.advanceTime(MINUTE_MS);

  async function signInAgain() {
    await getAuth(phone).signInWithPassword(credentials);
    await phone.advanceTime(MINUTE_MS);
  }
  return { phone, signInAgain };
}

async function takeTrip(phone: TestPhone): Promise<void> {
  await phone.leaveHome();
  await phone.advanceTime(45 * MINUTE_MS);
  await phone.returnHome();
  await phone.advanceTime(MINUTE_MS);
}

async function expireToken(phone: TestPhone): Promise<void> {
  await phone.getAccount().api.sendRequest({ method: "POST", path: "/auth/logout" });
  await phone.getAccount().sync("foreground");
}

function expectTrackingStopped(phone: TestPhone): void {
  expect(phone.store.getState()).toMatchObject({
    shield: null,
    geofence: null,
    areUpdatesRunning: false,
    arePeriodicWakesEnabled: false,
  });
}

function expectDeviceErased(phone: TestPhone): void {
  expect([...phone.storage.items.keys(), ...phone.secureStorage.items.keys()]).toEqual([]);
  expect(Object.values(phone.store.getState().selectedAppIdsByUser).flat()).toEqual([]);
  expect(getAuthStatus(phone)).toBe("signedOut");
}

describe("signing out", () => {
  test("lifts the shield and stops all monitoring during a dwell", async () => {
    const { phone } = await createRegisteredPhone();
    await phone.leaveHome();

    await getAuth(phone).signOut();
    await phone.advanceTime(5 * MINUTE_MS);

    expectTrackingStopped(phone);
    expect(phone.reportedErrors).toEqual([]);
  });

  test("keeps an unsent session and the home zone for the next sign-in", async () => {
    const { phone, signInAgain } = await createRegisteredPhone();
    await phone.setAirplaneMode(true);
    await phone.leaveHome();
    await phone.advanceTime(30 * MINUTE_MS);
    await getAuth(phone).signOut();
    await phone.advanceTime(30 * MINUTE_MS);
    await phone.returnHome();
    await phone.setAirplaneMode(false);

    await signInAgain();

    expect(getSessionsState(phone).latestSession).toMatchObject({
      durationMin: 30,
      syncStatus: "synced",
    });
    expect(phone.isShielded()).toBe(true);
  });

  test("completes when the periodic task cannot be unregistered", async () => {
    const { phone } = await createRegisteredPhone();
    const { lifecycle } = phone.getRuntime().ports;
    vi.spyOn(lifecycle, "setPeriodicWakesEnabled").mockRejectedValueOnce(new Error("Refused"));

    await getAuth(phone).signOut();
    await phone.deliverWake({ kind: "periodic" });

    expectTrackingStopped(phone);
  });

  test("leaves alone an account that signed in while its requests were in flight", async () => {
    const { phone } = await createRegisteredPhone();
    let finishRequest = () => {};
    vi.spyOn(phone.getAccount().api, "sendRequest").mockReturnValueOnce(
      new Promise((resolve) => (finishRequest = resolve)),
    );
    const signOut = getAuth(phone).signOut();
    await registerAccount(server, phone);

    finishRequest();
    await signOut;

    expect(getAuthStatus(phone)).toBe("signedIn");
  });

  test("stops a geofence that is left over", async () => {
    const { phone } = await createRegisteredPhone();
    const { geofence } = phone.store.getState();
    await getAuth(phone).signOut();
    phone.store.setState({ geofence });

    await phone.leaveHome();

    expectTrackingStopped(phone);
  });
});

describe("another account on the phone", () => {
  test.each([
    ["a sign-out", (phone: TestPhone) => getAuth(phone).signOut()],
    ["an expired token", async (phone: TestPhone) => phone.secureStorage.items.clear()],
  ])("gets none of the first one's data after %s", async (_name, endSignIn) => {
    const { phone } = await createRegisteredPhone();
    phone.network.setUnreachable(true);
    await takeTrip(phone);
    await endSignIn(phone);
    phone.killApp();
    phone.network.setUnreachable(false);

    await registerAccount(server, phone);
    await takeTrip(phone);

    const { tracking, profile } = phone.getAccount();
    expect(tracking.store.getState()).toMatchObject({ homeZone: null, appCount: 0 });
    expect(getSessionsState(phone)).toMatchObject({ latestSession: null, pendingCount: 0 });
    expect((await profile.refreshProfile()).totalXp).toBe(0);
    expect(phone.isShielded()).toBe(false);
  });
});

describe("after a 401", () => {
  test("the lock and the recording carry on, and the next sign-in uploads", async () => {
    const { phone, signInAgain } = await createRegisteredPhone();
    await expireToken(phone);
    phone.killApp();
    await takeTrip(phone);
    await phone.openApp();
    expect(getAuthStatus(phone)).toBe("tokenExpired");
    expect(phone.isShielded()).toBe(true);

    await signInAgain();

    expect(getSessionsState(phone).latestSession).toMatchObject({
      durationMin: 45,
      syncStatus: "synced",
    });
  });

  test("the user can stop locking and erase the phone's data", async () => {
    const { phone } = await createRegisteredPhone();
    await expireToken(phone);

    await getAuth(phone).eraseDeviceData();

    expectTrackingStopped(phone);
    expectDeviceErased(phone);
  });
});

describe("deleting the account", () => {
  test("lifts the shield, stops the geofence and clears storage", async () => {
    const { phone } = await createRegisteredPhone();
    await takeTrip(phone);

    await getAuth(phone).deleteAccount();
    await phone.advanceTime(5 * MINUTE_MS);

    expectTrackingStopped(phone);
    expectDeviceErased(phone);
  });

  test("leaves nothing behind when a sync and a crossing are in flight", async () => {
    const { phone } = await createRegisteredPhone();
    await takeTrip(phone);

    const deletion = getAuth(phone).deleteAccount();
    await Promise.all([deletion, phone.getAccount().sync("foreground"), phone.leaveHome()]);
    await phone.advanceTime(5 * MINUTE_MS);

    expectTrackingStopped(phone);
    expectDeviceErased(phone);
    expect(phone.reportedErrors).toEqual([]);
  });

  test("completes when the response is lost", async () => {
    const { phone } = await createRegisteredPhone();
    phone.network.loseNextResponse(/DELETE \/me$/);

    await getAuth(phone).deleteAccount();

    expectDeviceErased(phone);
  });

  test("does not mistake a revoked token for a deletion", async () => {
    const { phone } = await createRegisteredPhone();
    await phone.getAccount().api.sendRequest({ method: "POST", path: "/auth/logout" });
    phone.network.loseNextResponse(/DELETE \/me$/);

    await expect(getAuth(phone).deleteAccount()).rejects.toMatchObject({ status: 401 });

    expect(getAuthStatus(phone)).toBe("tokenExpired");
  });

  test("changes nothing on the phone when the request fails", async () => {
    const { phone } = await createRegisteredPhone();
    await phone.setAirplaneMode(true);

    await expect(getAuth(phone).deleteAccount()).rejects.toMatchObject({ code: "unreachable" });

    expect(phone.isShielded()).toBe(true);
    expect(getAuthStatus(phone)).toBe("signedIn");
  });
});

describe("corrupt device data", () => {
  test("can be erased, which lifts the shield", async () => {
    const { phone } = await createRegisteredPhone();
    phone.storage.items.set(`account/${phone.getAccount().userId}/tracking`, "{");
    phone.killApp();
    await phone.openApp();
    expect(getAuthStatus(phone)).toBe("storageUnreadable");

    await getAuth(phone).eraseDeviceData();

    expectTrackingStopped(phone);
    expectDeviceErased(phone);
  });
});

describe("a reinstall", () => {
  test("brings the history back with the lock off", async () => {
    const { phone, signInAgain } = await createRegisteredPhone();
    await takeTrip(phone);
    phone.reinstallApp();
    await phone.openApp();
    expect(getAuthStatus(phone)).toBe("signedOut");

    await signInAgain();

    expect(getSessionsState(phone).progress.totalXp).toBe(70);
    expect(phone.getAccount().tracking.store.getState().lock.state).toBe("off");
  });
});
