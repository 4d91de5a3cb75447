import type { Profile } from "@unlatch/core/contract/users";
import type { PhoneOptions } from "../../../dev/phone/simulatedPhone";
import { createFakeBackend } from "../../support/fakeBackend";
import { createTestPhone } from "../../support/testPhone";

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

type Options = Partial<PhoneOptions> & { profile?: Partial<Profile> };

export type TrackingPhone = Awaited<ReturnType<typeof createSignedInPhone>>;

/** Starts at noon UTC with the app open. Periodic wakes are off, so a killed app stays dead. */
export async function createSignedInPhone({ profile, ...options }: Options = {}) {
  const backend = createFakeBackend();
  const user = backend.addUser(profile);
  const phone = createTestPhone(backend, { periodicWakeIntervalMs: Infinity, ...options });
  await phone.signIn(user);
  const getTracking = () => phone.getAccount().tracking;

  return {
    ...phone,
    backend,
    user,
    getTracking,
    getView: () => getTracking().store.getState(),
    getAuthStatus: () => phone.getRuntime().auth.store.getState().status,
    getTimeMs: phone.clock.getTimeMs,
    areUpdatesRunning: () => phone.store.getState().areUpdatesRunning,
    listUploadedSessions: user.listSessions,
    async stayAway(durationMs: number) {
      await phone.leaveHome();
      await phone.advanceTime(durationMs);
    },
    async stayHome(durationMs: number) {
      await phone.returnHome();
      await phone.advanceTime(durationMs);
    },
    /** Brings the app to the foreground again and lets its position check finish. */
    async reopenApp() {
      await phone.backgroundApp();
      await phone.openApp();
      await phone.advanceTime(10 * SECOND_MS);
    },
  };
}

/** Returns a phone that is set up, at home and locked. */
export async function createLockedPhone(options: Options = {}) {
  const phone = await createSignedInPhone(options);
  await phone.finishSetup();
  await phone.advanceTime(MINUTE_MS);
  return phone;
}
