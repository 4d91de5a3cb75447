import { describe, expect, test } from "vitest";
import { ALLOW_ALL } from "../../../dev/phone/permissions";
import {
  createLockedPhone,
  createSignedInPhone,
  HOUR_MS,
  MINUTE_MS,
  type TrackingPhone,
} from "./trackingPhone";

type AccessChange = [name: string, applyChange: (phone: TrackingPhone) => void];

describe("screen time", () => {
  test("turns the lock off when it is refused, and on after trying again", async () => {
    const phone = await createLockedPhone({ autoAnswers: { ...ALLOW_ALL, screenTime: "denied" } });
    expect(phone.getView().lock).toEqual({ state: "off", reason: "notAuthorized" });

    phone.permissions.autoAnswers.screenTime = "approved";
    await phone.getTracking().requestAuthorization();

    expect(phone.isShielded()).toBe(true);
  });

  test("asks for the apps again when a new approval invalidates the selection", async () => {
    const phone = await createLockedPhone();
    phone.killApp();
    phone.shield.port.requestAuthorization = async () => ({
      status: "approved",
      missingPermissions: [],
      isSelectionInvalid: true,
    });
    await phone.openApp();

    await phone.getTracking().requestAuthorization();

    expect(phone.getView().lock).toEqual({ state: "off", reason: "noApps" });
  });

  test("stays denied when iOS reports undetermined after a refusal", async () => {
    const phone = await createSignedInPhone();
    phone.killApp();
    phone.shield.port.requestAuthorization = async () => ({
      status: "denied",
      missingPermissions: ["screenTime"],
    });
    await phone.openApp();

    await phone.getTracking().requestAuthorization();
    await phone.reopenApp();

    expect(phone.getView().authorization.status).toBe("denied");
  });

  test("keeps the shield when a background wake reads undetermined", async () => {
    const phone = await createLockedPhone();
    phone.killApp();

    phone.permissions.setPermission("screenTime", "undetermined");
    await phone.deliverWake({ kind: "periodic" });
    phone.permissions.setPermission("screenTime", "approved");

    expect(phone.isShielded()).toBe(true);
  });
});

describe("location refused in onboarding", () => {
  test("keeps the lock on away from home", async () => {
    const phone = await createLockedPhone({ autoAnswers: { ...ALLOW_ALL, location: "denied" } });
    await phone.stayAway(HOUR_MS);
    await phone.reopenApp();
    expect(phone.getView().lock).toEqual({ state: "locked", reason: "locationDenied" });
  });

  test("starts the geofence in a periodic wake once it is allowed in Settings", async () => {
    const phone = await createLockedPhone({ autoAnswers: { ...ALLOW_ALL, location: "denied" } });
    phone.killApp();
    phone.permissions.setPermission("location", "always");
    await phone.deliverWake({ kind: "periodic" });

    await phone.stayAway(MINUTE_MS);

    expect(phone.isShielded()).toBe(false);
  });
});

describe.each<AccessChange>([
  ["permission denied", (phone) => phone.permissions.setPermission("location", "denied")],
  ["services off", (phone) => phone.location.setServicesEnabled(false)],
])("location withdrawn mid-session: %s", (_name, applyChange) => {
  test("ends the session and locks when it is noticed", async () => {
    const phone = await createLockedPhone();
    await phone.stayAway(30 * MINUTE_MS);
    applyChange(phone);
    await phone.advanceTime(10 * MINUTE_MS);

    await phone.reopenApp();

    expect(phone.isShielded()).toBe(true);
    expect(phone.listUploadedSessions()).toMatchObject([{ status: "ended", durationMin: 40 }]);
  });
});

describe.each<AccessChange>([
  ["while using", (phone) => phone.permissions.setPermission("location", "whileUsing")],
  ["precise off", (phone) => phone.location.setPrecise(false)],
])("geofences cannot fire: %s", (_name, applyChange) => {
  async function createPhoneOpenedAtGym() {
    const phone = await createLockedPhone();
    applyChange(phone);
    await phone.moveToDistance(6000);
    await phone.advanceTime(20 * MINUTE_MS);
    await phone.reopenApp();
    return phone;
  }

  test("locks and ends the session two hours after the last proof", async () => {
    const phone = await createPhoneOpenedAtGym();
    phone.killApp();

    await phone.advanceTime(2 * HOUR_MS - MINUTE_MS);
    expect(phone.isShielded()).toBe(false);
    await phone.advanceTime(MINUTE_MS);
    expect(phone.isShielded()).toBe(true);

    await phone.advanceTime(HOUR_MS);
    await phone.openApp();
    expect(phone.getView().lock.reason).toBe("awayExpired");
    expect(phone.listUploadedSessions()).toMatchObject([{ status: "ended", durationMin: 120 }]);
  });

  test("restarts the two hours with each proof", async () => {
    const phone = await createPhoneOpenedAtGym();
    await phone.advanceTime(1.5 * HOUR_MS);

    expect(await phone.getTracking().checkLocation()).toBe("away");
    await phone.advanceTime(1.5 * HOUR_MS);

    expect(phone.isShielded()).toBe(false);
  });

  test("unlocks without a second session after the two hours", async () => {
    const phone = await createPhoneOpenedAtGym();
    await phone.advanceTime(3 * HOUR_MS);
    await phone.reopenApp();
    expect(phone.getView()).toMatchObject({ lock: { state: "unlocked" }, liveSession: null });
  });
});

describe("precise location off", () => {
  test("uses a radius of 500 m and keeps the saved one", async () => {
    const phone = await createLockedPhone();
    phone.location.setPrecise(false);
    await phone.reopenApp();

    expect(phone.store.getState().geofence?.region.radiusM).toBe(500);
    expect(phone.getView().homeZone?.radiusM).toBe(200);
  });
});

describe("a position request that never resolves", () => {
  test("times out as inconclusive", async () => {
    const phone = await createLockedPhone();
    phone.location.setReadingsWithheld(true);
    const check = phone.getTracking().checkLocation();
    await phone.advanceTime(MINUTE_MS);
    expect(await check).toBe("inconclusive");
  });

  test("does not block other inputs", async () => {
    const phone = await createLockedPhone();
    phone.location.setReadingsWithheld(true);
    void phone.getTracking().checkLocation();
    await phone.waitUntilIdle();
    expect(await phone.getTracking().startPause(5)).toBe("started");
  });
});
