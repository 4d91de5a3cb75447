import { describe, expect, test } from "vitest";
import { createLockedPhone, DAY_MS, MINUTE_MS, type TrackingPhone } from "./trackingPhone";

const YEAR_MS = 365 * DAY_MS;

const getSessionsState = (phone: TrackingPhone) => phone.getAccount().sessions.store.getState();

async function setClock(phone: TrackingPhone, skewMs: number): Promise<void> {
  phone.setClockSkew(skewMs);
  await phone.reopenApp();
}

async function takeTrip(phone: TrackingPhone): Promise<void> {
  await phone.stayAway(45 * MINUTE_MS);
  await phone.stayHome(MINUTE_MS);
}

/** Runs `action` with the clock a year ahead, then corrects the clock. */
async function createCorrectedPhone(action: (phone: TrackingPhone) => Promise<unknown>) {
  const phone = await createLockedPhone();
  await setClock(phone, YEAR_MS);
  await action(phone);
  await setClock(phone, 0);
  return phone;
}

describe("after a clock that was a year ahead is corrected", () => {
  test("the free pause stays used for 24 hours", async () => {
    const phone = await createCorrectedPhone(({ getTracking }) => getTracking().startPause(5));
    await phone.advanceTime(DAY_MS - MINUTE_MS);
    expect(await phone.getTracking().startPause(5)).toBe("allowanceUsed");
  });

  test("the free pause is back after 24 hours", async () => {
    const phone = await createCorrectedPhone(({ getTracking }) => getTracking().startPause(5));
    await phone.advanceTime(DAY_MS);
    expect(await phone.getTracking().startPause(5)).toBe("started");
  });

  test("the manual start is back after 24 hours", async () => {
    const phone = await createCorrectedPhone(async ({ stayAway, getTracking }) => {
      await stayAway(MINUTE_MS);
      await getTracking().endSession();
      await getTracking().startSession();
    });
    await phone.advanceTime(DAY_MS);
    await phone.reopenApp();
    expect(phone.getView().canStartSession).toBe(true);
  });

  test("readings alone still unlock", async () => {
    const phone = await createCorrectedPhone(takeTrip);
    phone.geofence.setSuppressed(true);
    await phone.leaveHome();
    await phone.reopenApp();
    expect(phone.isShielded()).toBe(false);
  });

  test("the misdated session is refused instead of pending for a year", async () => {
    const phone = await createCorrectedPhone(takeTrip);
    expect(getSessionsState(phone)).toMatchObject({ pendingCount: 0, refusedCount: 1 });
  });

  test("a new trip gives the same progress as on the backend", async () => {
    const phone = await createCorrectedPhone(takeTrip);
    await takeTrip(phone);
    expect(getSessionsState(phone).progress).toMatchObject({
      totalXp: phone.user.getProfile().totalXp,
      todayMin: 45,
      weeklyXp: 70,
      currentStreak: 1,
    });
  });

  test("a new trip is the latest session and fills the ring while offline", async () => {
    const phone = await createCorrectedPhone(async (skewedPhone) => {
      await skewedPhone.setAirplaneMode(true);
      await takeTrip(skewedPhone);
    });
    await takeTrip(phone);
    expect(getSessionsState(phone)).toMatchObject({
      latestSession: { day: "2027-01-06" },
      progress: { todayMin: 45, weeklyXp: 70, currentStreak: 1 },
    });
  });
});

describe("with the clock turned back two days", () => {
  async function createPhoneWithStreak() {
    const phone = await createLockedPhone();
    for (let dayIndex = 0; dayIndex < 3; dayIndex++) {
      await phone.advanceTime(DAY_MS);
      await takeTrip(phone);
    }
    await setClock(phone, -2 * DAY_MS);
    return phone;
  }

  test("the ring, the week and the streak are those of the displayed day", async () => {
    const { progress } = getSessionsState(await createPhoneWithStreak());
    expect(progress).toMatchObject({ totalXp: 225, todayMin: 45, weeklyXp: 70, currentStreak: 1 });
  });

  test("nothing is lost once the clock is right again", async () => {
    const phone = await createPhoneWithStreak();
    await setClock(phone, 0);
    expect(getSessionsState(phone).progress).toMatchObject({ weeklyXp: 225, currentStreak: 3 });
  });
});
