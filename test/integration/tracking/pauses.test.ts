import { describe, expect, test } from "vitest";
import {
  createLockedPhone,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type TrackingPhone,
} from "./trackingPhone";

function getMsUntilMidnight(phone: TrackingPhone): number {
  return DAY_MS - (phone.getTimeMs() % DAY_MS);
}

describe("the end of a pause", () => {
  test("updates the view while the app is open", async () => {
    const phone = await createLockedPhone();
    const untilMs = phone.getTimeMs() + 5 * MINUTE_MS;
    await phone.getTracking().startPause(5);
    expect(phone.getView().lock).toMatchObject({ state: "paused", untilMs });

    await phone.advanceTime(5 * MINUTE_MS);

    expect(phone.getView().lock).toEqual({ state: "locked", reason: "atHome" });
  });

  test("locks on time across midnight with the app killed", async () => {
    const phone = await createLockedPhone();
    await phone.advanceTime(getMsUntilMidnight(phone) - 10 * MINUTE_MS);
    await phone.getTracking().startPause(30);
    phone.killApp();

    await phone.advanceTime(30 * MINUTE_MS - SECOND_MS);
    expect(phone.isShielded()).toBe(false);
    await phone.advanceTime(SECOND_MS);
    expect(phone.isShielded()).toBe(true);
  });

  test("locks only for the rest of an exit's dwell with the app killed", async () => {
    const phone = await createLockedPhone();
    await phone.getTracking().startPause(5);
    await phone.advanceTime(4.5 * MINUTE_MS);
    phone.location.setReadingsWithheld(true);
    await phone.leaveHome();
    phone.killApp();

    await phone.advanceTime(30 * SECOND_MS);
    expect(phone.isShielded()).toBe(true);
    await phone.advanceTime(30 * SECOND_MS);
    expect(phone.isShielded()).toBe(false);
  });

  test("leaves the apps open when the user is away", async () => {
    const phone = await createLockedPhone();
    await phone.getTracking().startPause(5);
    phone.killApp();
    await phone.stayAway(10 * MINUTE_MS);
    expect(phone.isShielded()).toBe(false);
  });

  test("appears in the history at its own time after a relaunch", async () => {
    const phone = await createLockedPhone();
    const startMs = phone.getTimeMs();
    await phone.getTracking().startPause(5);
    phone.killApp();
    await phone.advanceTime(HOUR_MS);

    await phone.openApp();

    expect(phone.getView().lockHistory.slice(0, 2)).toMatchObject([
      { atMs: startMs + 5 * MINUTE_MS, lock: { reason: "atHome" } },
      { atMs: startMs, lock: { reason: "paused" } },
    ]);
  });
});

describe("the pause allowance", () => {
  test("gives a free user one pause a day, offline too", async () => {
    const phone = await createLockedPhone();
    await phone.setAirplaneMode(true);
    const { startPause } = phone.getTracking();
    expect(await Promise.all([startPause(5), startPause(5)])).toEqual(["started", "allowanceUsed"]);
  });

  test("refuses a free user more than 30 minutes", async () => {
    const phone = await createLockedPhone();
    expect(await phone.getTracking().startPause(60)).toBe("allowanceUsed");
  });

  test("is renewed at midnight, while yesterday's pause still runs", async () => {
    const phone = await createLockedPhone();
    await phone.advanceTime(getMsUntilMidnight(phone) - 10 * MINUTE_MS);
    await phone.getTracking().startPause(30);
    expect(phone.getView().pauseOptionsMin).toEqual([]);

    await phone.advanceTime(10 * MINUTE_MS);

    expect(phone.getView().pauseOptionsMin).toEqual([5, 15, 30]);
  });

  test("is unlimited as soon as the user has Pro", async () => {
    const phone = await createLockedPhone();
    await phone.getTracking().startPause(5);
    phone.user.updateProfile({ pro: true });

    await phone.getAccount().profile.refreshProfile();

    expect(phone.getView().pauseOptionsMin).toContain(120);
    expect(await phone.getTracking().startPause(120)).toBe("started");
  });

  test("is not charged for a pause whose re-lock cannot be scheduled", async () => {
    const phone = await createLockedPhone();
    phone.shield.setSchedulingRefused(true);

    expect(await phone.getTracking().startPause(15)).toBe("schedulingFailed");

    expect(phone.isShielded()).toBe(true);
    expect(phone.getView().pauseOptionsMin).toEqual([5, 15, 30]);
  });
});

describe("setting the clock back", () => {
  test("ends a running pause and gives no new one", async () => {
    const phone = await createLockedPhone();
    await phone.getTracking().startPause(30);

    phone.setClockSkew(-DAY_MS);
    await phone.reopenApp();

    expect(phone.isShielded()).toBe(true);
    expect(await phone.getTracking().startPause(5)).toBe("allowanceUsed");
  });

  test("gives a live session a duration of zero, and uploads it", async () => {
    const phone = await createLockedPhone();
    await phone.stayAway(30 * MINUTE_MS);

    phone.setClockSkew(-3 * HOUR_MS);
    await phone.stayHome(MINUTE_MS);

    expect(phone.isShielded()).toBe(true);
    expect(phone.listUploadedSessions()).toMatchObject([{ status: "ended", durationMin: 0 }]);
    expect(phone.getAccount().sessions.store.getState().pendingCount).toBe(0);
  });

  test("restarts a dwell instead of prolonging it", async () => {
    const phone = await createLockedPhone();
    await phone.stayAway(30 * MINUTE_MS);
    phone.location.setReadingsWithheld(true);
    await phone.returnHome();

    phone.setClockSkew(-3 * HOUR_MS);
    await phone.advanceTime(2 * MINUTE_MS);

    expect(phone.isShielded()).toBe(true);
  });
});
