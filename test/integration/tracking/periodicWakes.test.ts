import { describe, expect, test } from "vitest";
import { createLockedPhone, HOUR_MS, MINUTE_MS } from "./trackingPhone";

const WAKE_INTERVAL_MS = 15 * MINUTE_MS;

async function createKilledPhone() {
  const phone = await createLockedPhone({ periodicWakeIntervalMs: WAKE_INTERVAL_MS });
  phone.killApp();
  return phone;
}

describe("after Android has dropped the geofence unnoticed", () => {
  test("the next trip still unlocks", async () => {
    const phone = await createKilledPhone();
    phone.store.setState({ geofence: null });
    await phone.advanceTime(WAKE_INTERVAL_MS);

    await phone.stayAway(MINUTE_MS);

    expect(phone.isShielded()).toBe(false);
  });

  test("the return still locks", async () => {
    const phone = await createKilledPhone();
    await phone.stayAway(45 * MINUTE_MS);
    phone.store.setState({ geofence: null });

    await phone.stayHome(WAKE_INTERVAL_MS + MINUTE_MS);

    expect(phone.isShielded()).toBe(true);
  });
});

describe("a periodic wake", () => {
  test("locks again after a false exit that no reading could check", async () => {
    const phone = await createKilledPhone();
    phone.location.setReadingsWithheld(true);
    phone.geofence.injectEvent("exit");
    phone.geofence.setSuppressed(true);
    await phone.advanceTime(WAKE_INTERVAL_MS);
    phone.location.setReadingsWithheld(false);

    await phone.advanceTime(WAKE_INTERVAL_MS);

    expect(phone.isShielded()).toBe(true);
  });

  test("takes no reading once readings have proven the trip", async () => {
    const phone = await createKilledPhone();
    await phone.stayAway(MINUTE_MS);
    const readingCount = phone.location.getReadingCount();

    await phone.advanceTime(4 * HOUR_MS);

    expect(phone.location.getReadingCount()).toBe(readingCount);
  });
});
