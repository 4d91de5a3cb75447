import { describe, expect, test } from "vitest";
import { getPositionAtDistance, HOME_POSITION } from "../../../dev/phone/positions";
import {
  createLockedPhone,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type TrackingPhone,
} from "./trackingPhone";

describe("a trip with the app dead", () => {
  test("unlocks, locks again and uploads the session", async () => {
    const phone = await createLockedPhone();
    phone.killApp();

    await phone.stayAway(45 * MINUTE_MS);
    expect(phone.isShielded()).toBe(false);
    expect(phone.user.getProfile().isTraining).toBe(true);
    await phone.stayHome(MINUTE_MS);

    expect(phone.isShielded()).toBe(true);
    expect(phone.listUploadedSessions()).toMatchObject([{ durationMin: 45, xp: 70 }]);
    expect(phone.reportedErrors).toEqual([]);
  });

  test("opens the apps 60 seconds after an exit without readings", async () => {
    const phone = await createLockedPhone();
    phone.location.setReadingsWithheld(true);
    const exitMs = phone.getTimeMs();
    await phone.leaveHome();
    phone.killApp();

    await phone.advanceTime(59 * SECOND_MS);
    expect(phone.isShielded()).toBe(true);
    await phone.advanceTime(SECOND_MS);
    expect(phone.isShielded()).toBe(false);

    await phone.advanceTime(HOUR_MS);
    await phone.openApp();
    expect(phone.getView().liveSession?.startMs).toBe(exitMs);
  });

  test("locks the apps 60 seconds after an enter without readings", async () => {
    const phone = await createLockedPhone();
    await phone.stayAway(45 * MINUTE_MS);
    phone.location.setReadingsWithheld(true);
    const enterMs = phone.getTimeMs();
    await phone.returnHome();
    phone.killApp();

    await phone.advanceTime(59 * SECOND_MS);
    expect(phone.isShielded()).toBe(false);
    await phone.advanceTime(SECOND_MS);
    expect(phone.isShielded()).toBe(true);

    await phone.advanceTime(HOUR_MS);
    await phone.openApp();
    expect(phone.listUploadedSessions()).toMatchObject([{ endMs: enterMs }]);
  });

  test("keeps an offline trip across a relaunch and uploads it on reconnect", async () => {
    const phone = await createLockedPhone();
    await phone.setAirplaneMode(true);
    phone.killApp();
    await phone.stayAway(45 * MINUTE_MS);
    await phone.stayHome(MINUTE_MS);
    await phone.openApp();
    expect(phone.getAccount().sessions.store.getState().pendingCount).toBe(1);

    await phone.setAirplaneMode(false);

    expect(phone.listUploadedSessions()).toMatchObject([{ durationMin: 45, xp: 70 }]);
  });
});

describe("repeated events", () => {
  test("records one session when the exit is replayed and enter arrives twice", async () => {
    const phone = await createLockedPhone();
    const exitMs = phone.getTimeMs();
    await phone.stayAway(20 * MINUTE_MS);
    phone.killApp();
    await phone.openApp();
    await phone.advanceTime(25 * MINUTE_MS);

    await phone.stayHome(20 * SECOND_MS);
    phone.geofence.replaySide();
    await phone.advanceTime(5 * MINUTE_MS);

    expect(phone.listUploadedSessions()).toMatchObject([{ startMs: exitMs, durationMin: 45 }]);
    expect(phone.user.getProfile().totalXp).toBe(70);
  });
});

describe("drift at home", () => {
  async function expectLockedThroughout(phone: TrackingPhone) {
    for (let step = 0; step < 60; step++) {
      expect(phone.isShielded()).toBe(true);
      await phone.advanceTime(10 * SECOND_MS);
    }
    expect(phone.listUploadedSessions()).toEqual([]);
  }

  test("stays locked when enter follows an exit after 20 seconds", async () => {
    const phone = await createLockedPhone();
    phone.location.setReadingsWithheld(true);
    await phone.stayAway(20 * SECOND_MS);
    await phone.returnHome();
    await expectLockedThroughout(phone);
  });

  test("stays locked when the accuracy swings to 5 km", async () => {
    const phone = await createLockedPhone();
    for (const distanceM of [900, 2500, 1800]) {
      phone.location.injectReading({ ...getPositionAtDistance(distanceM), accuracyM: 5000 });
      await phone.advanceTime(10 * SECOND_MS);
    }
    await expectLockedThroughout(phone);
  });

  test("stays locked after one accurate reading outside the zone", async () => {
    const phone = await createLockedPhone();
    phone.location.injectReading(getPositionAtDistance(900));
    await expectLockedThroughout(phone);
  });

  test("stays locked when a reading overrules an exit", async () => {
    const phone = await createLockedPhone();
    phone.geofence.injectEvent("exit");
    await expectLockedThroughout(phone);
  });

  test("stays locked when the radius is edited", async () => {
    const phone = await createLockedPhone();
    await phone.getTracking().setHomeZone({ ...HOME_POSITION, radiusM: 100 });
    await expectLockedThroughout(phone);
  });

  test("stays locked when an exit arrives for the old home", async () => {
    const phone = await createLockedPhone();
    const oldRegionId = phone.store.getState().geofence?.region.id;
    phone.location.setReadingsWithheld(true);
    await phone.getTracking().setHomeZone({ ...HOME_POSITION, radiusM: 300 });
    await phone.waitUntilIdle();
    phone.geofence.injectEvent("exit", oldRegionId);
    await expectLockedThroughout(phone);
  });
});

describe("missing events", () => {
  test("unlocks and starts the session when the app is opened at the gym", async () => {
    const phone = await createLockedPhone();
    phone.killApp();
    phone.geofence.setSuppressed(true);
    await phone.stayAway(30 * MINUTE_MS);
    const openedAtMs = phone.getTimeMs();

    await phone.reopenApp();

    expect(phone.isShielded()).toBe(false);
    expect(phone.getView().liveSession?.startMs).toBe(openedAtMs);
  });

  test.each([1, 10, 120])("unlocks on leaving %i min after an overruled exit", async (delayMin) => {
    const phone = await createLockedPhone();
    phone.killApp();
    phone.geofence.injectEvent("exit");
    await phone.advanceTime(delayMin * MINUTE_MS);

    await phone.stayAway(MINUTE_MS);

    expect(phone.isShielded()).toBe(false);
  });

  test.each([2, 45])(
    "locks on returning %i min after readings unlocked first",
    async (delayMin) => {
      const phone = await createLockedPhone();
      phone.killApp();
      phone.geofence.setSuppressed(true);
      await phone.leaveHome();
      phone.geofence.setSuppressed(false);
      phone.location.deliverUpdate();
      await phone.advanceTime(delayMin * MINUTE_MS);
      expect(phone.isShielded()).toBe(false);

      await phone.stayHome(MINUTE_MS);

      expect(phone.isShielded()).toBe(true);
    },
  );

  test("unlocks in a periodic wake when neither events nor updates arrive", async () => {
    const phone = await createLockedPhone({
      periodicWakeIntervalMs: 15 * MINUTE_MS,
      locationUpdateIntervalMs: Infinity,
    });
    phone.killApp();
    phone.geofence.injectEvent("exit");
    phone.geofence.setSuppressed(true);
    await phone.advanceTime(HOUR_MS);

    await phone.stayAway(16 * MINUTE_MS);

    expect(phone.isShielded()).toBe(false);
  });
});

describe("location updates", () => {
  test("run only while a crossing is pending", async () => {
    const phone = await createLockedPhone();
    expect(phone.areUpdatesRunning()).toBe(false);
    await phone.leaveHome();
    expect(phone.areUpdatesRunning()).toBe(true);
    await phone.advanceTime(20 * SECOND_MS);
    expect(phone.areUpdatesRunning()).toBe(false);
  });

  test("stop within six minutes when the system keeps disagreeing", async () => {
    const phone = await createLockedPhone();
    phone.killApp();
    phone.geofence.injectEvent("exit");
    phone.geofence.setSuppressed(true);
    await phone.advanceTime(6 * MINUTE_MS);
    expect(phone.areUpdatesRunning()).toBe(false);
  });

  test("stop at launch when an earlier process left them running", async () => {
    const phone = await createLockedPhone();
    phone.killApp();
    await phone.location.port.startUpdates();
    await phone.openApp();
    expect(phone.areUpdatesRunning()).toBe(false);
  });

  test("are not replaced by readings in periodic wakes at home", async () => {
    const phone = await createLockedPhone({ periodicWakeIntervalMs: 15 * MINUTE_MS });
    phone.killApp();
    const readingCount = phone.location.getReadingCount();
    await phone.advanceTime(8 * HOUR_MS);
    expect(phone.location.getReadingCount()).toBe(readingCount);
  });
});
