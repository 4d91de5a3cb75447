import { toSessionUpload } from "@unlatch/core/sessions/wireFormat";
import { describe, expect, test } from "vitest";
import {
  AWAY_DISTANCE_M,
  getPositionAtDistance,
  HOME_POSITION,
} from "../../../dev/phone/positions";
import { endSession } from "../../support/sessionFixtures";
import { createTestPhone } from "../../support/testPhone";
import {
  createLockedPhone,
  createSignedInPhone,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from "./trackingPhone";

async function createPhoneSetUpAway() {
  const phone = await createSignedInPhone();
  await phone.leaveHome();
  await phone.finishSetup();
  await phone.advanceTime(MINUTE_MS);
  return phone;
}

describe("starting a session", () => {
  test("unlocks without a session when the phone is first found away", async () => {
    const phone = await createPhoneSetUpAway();
    expect(phone.getView()).toMatchObject({ lock: { state: "unlocked" }, liveSession: null });
  });

  test("records a trip while the lock is switched off", async () => {
    const phone = await createLockedPhone();
    await phone.getTracking().setLockEnabled(false);
    await phone.stayAway(45 * MINUTE_MS);
    await phone.stayHome(MINUTE_MS);

    expect(phone.isShielded()).toBe(false);
    expect(phone.listUploadedSessions()).toMatchObject([{ durationMin: 45 }]);
  });

  test("records a trip during a pause", async () => {
    const phone = await createLockedPhone();
    await phone.getTracking().startPause(30);
    await phone.stayAway(25 * MINUTE_MS);
    await phone.stayHome(MINUTE_MS);
    expect(phone.listUploadedSessions()).toMatchObject([{ durationMin: 25 }]);
  });

  test("keeps the goal and time zone of the exit when it is confirmed later", async () => {
    const phone = await createLockedPhone({ profile: { dailyGoalMin: 60 } });
    phone.location.setReadingsWithheld(true);
    await phone.leaveHome();
    await phone.getAccount().profile.updateProfile({ dailyGoalMin: 15 });
    phone.killApp();
    await phone.advanceTime(3 * HOUR_MS);

    phone.clock.setTimezone("Europe/Helsinki");
    await phone.openApp();

    expect(phone.getView().liveSession).toMatchObject({ goalMin: 60, timezone: "UTC" });
  });
});

describe("a manual session", () => {
  test("cannot start at home", async () => {
    const phone = await createLockedPhone();
    await phone.getTracking().startSession();
    expect(phone.getView()).toMatchObject({ canStartSession: false, liveSession: null });
  });

  test("ends on coming home", async () => {
    const phone = await createPhoneSetUpAway();
    await phone.getTracking().startSession();
    await phone.advanceTime(40 * MINUTE_MS);
    await phone.stayHome(MINUTE_MS);
    expect(phone.listUploadedSessions()).toMatchObject([{ source: "manual", durationMin: 40 }]);
  });

  test("is available once a day", async () => {
    const phone = await createPhoneSetUpAway();
    await phone.getTracking().startSession();
    await phone.getTracking().endSession();
    expect(phone.getView().canStartSession).toBe(false);

    await phone.advanceTime(DAY_MS / 2);

    expect(phone.getView().canStartSession).toBe(true);
  });
});

describe("ending a session", () => {
  test("does nothing when none is live", async () => {
    const phone = await createLockedPhone();
    await phone.getTracking().endSession();
    await phone.waitUntilIdle();
    expect(phone.listUploadedSessions()).toEqual([]);
  });

  test("by hand leaves the apps open and starts no other", async () => {
    const phone = await createLockedPhone();
    await phone.stayAway(30 * MINUTE_MS);

    await phone.getTracking().endSession();
    await phone.advanceTime(HOUR_MS);
    await phone.reopenApp();

    expect(phone.isShielded()).toBe(false);
    expect(phone.listUploadedSessions()).toMatchObject([{ status: "ended", durationMin: 30 }]);
  });

  test("is stamped at 8 hours when it is noticed later", async () => {
    const phone = await createLockedPhone();
    await phone.setAirplaneMode(true);
    phone.killApp();
    await phone.stayAway(11 * HOUR_MS);

    await phone.reopenApp();

    const { latestSession } = phone.getAccount().sessions.store.getState();
    expect(latestSession).toMatchObject({ durationMin: 480, counted: true });
    expect(phone.getView()).toMatchObject({ lock: { state: "unlocked" }, liveSession: null });
  });

  test("is dated from an enter whose dwell spans the 8-hour limit", async () => {
    const phone = await createLockedPhone();
    phone.killApp();
    await phone.stayAway(479.5 * MINUTE_MS);
    phone.location.setReadingsWithheld(true);

    await phone.stayHome(5 * MINUTE_MS);
    await phone.openApp();

    expect(phone.listUploadedSessions()).toMatchObject([{ durationMin: 479 }]);
  });

  test("subtracts the use of blocked apps from the focus time", async () => {
    const phone = await createLockedPhone();
    phone.shield.setBlockedUsageMs(7 * MINUTE_MS);
    await phone.stayAway(45 * MINUTE_MS);
    await phone.stayHome(MINUTE_MS);
    expect(phone.listUploadedSessions()).toMatchObject([{ focusMin: 38, xp: 70 }]);
  });

  test("is not done by a second phone that comes home", async () => {
    const phone = await createLockedPhone();
    await phone.stayAway(10 * MINUTE_MS);
    const secondPhone = createTestPhone(phone.backend);
    await secondPhone.leaveHome();
    await secondPhone.signIn(phone.user);
    await secondPhone.finishSetup();
    await secondPhone.advanceTime(MINUTE_MS);

    await secondPhone.returnHome();
    await secondPhone.advanceTime(MINUTE_MS);

    expect(phone.listUploadedSessions()).toMatchObject([{ status: "live" }]);
  });

  test("on another phone clears the live session here", async () => {
    const phone = await createLockedPhone();
    await phone.stayAway(40 * MINUTE_MS);
    phone.user.saveSessions([toSessionUpload(endSession(phone.getView().liveSession!, 30))]);

    await phone.reopenApp();

    expect(phone.getView().liveSession).toBeNull();
    expect(phone.listUploadedSessions()).toMatchObject([{ durationMin: 30 }]);
  });
});

describe("editing home", () => {
  test("clamps the radius", async () => {
    const phone = await createLockedPhone();
    await phone.getTracking().setHomeZone({ ...HOME_POSITION, radiusM: 5000 });
    expect(phone.getView().homeZone?.radiusM).toBe(1000);
  });

  test("unlocks without a session when a smaller zone excludes the position", async () => {
    const phone = await createLockedPhone();
    await phone.moveToDistance(150);

    await phone.getTracking().setHomeZone({ ...HOME_POSITION, radiusM: 100 });
    expect(phone.isShielded()).toBe(true);
    await phone.advanceTime(MINUTE_MS);

    expect(phone.isShielded()).toBe(false);
    expect(phone.listUploadedSessions()).toEqual([]);
  });

  test("locks and ends the session when home moves to the current position", async () => {
    const phone = await createLockedPhone();
    await phone.stayAway(30 * MINUTE_MS);

    const position = getPositionAtDistance(AWAY_DISTANCE_M);
    await phone.getTracking().setHomeZone({ ...position, radiusM: 200 });
    await phone.advanceTime(MINUTE_MS);

    expect(phone.isShielded()).toBe(true);
    expect(phone.listUploadedSessions()).toMatchObject([{ status: "ended", durationMin: 30 }]);
  });
});
