import { describe, expect, test } from "vitest";
import { createLockedPhone, MINUTE_MS } from "./trackingPhone";

describe("unreadable storage during a wake", () => {
  test.each([/./, /tracking$/])("overwrites nothing when %s fails", async (keys) => {
    const phone = await createLockedPhone();
    phone.killApp();
    const { storage, secureStorage } = phone.takeSnapshot();

    phone.storage.setReadsFailing(keys);
    await phone.stayAway(5 * MINUTE_MS);
    expect(phone.takeSnapshot()).toMatchObject({ storage, secureStorage });

    phone.storage.setReadsFailing(false);
    await phone.reopenApp();
    expect(phone.getAuthStatus()).toBe("signedIn");
    expect(phone.isShielded()).toBe(false);
  });

  test("keeps the time of an exit when the process outlives the failure", async () => {
    const phone = await createLockedPhone();
    phone.killApp();
    phone.storage.setReadsFailing(true);
    await phone.openApp();
    const exitMs = phone.getTimeMs();
    await phone.stayAway(5 * MINUTE_MS);

    phone.storage.setReadsFailing(false);
    await phone.reopenApp();

    expect(phone.getView().liveSession?.startMs).toBe(exitMs);
  });

  test("records the trip and signs nobody out when the token is unreadable", async () => {
    const phone = await createLockedPhone();
    phone.killApp();
    phone.secureStorage.setReadsFailing(true);
    await phone.stayAway(45 * MINUTE_MS);
    await phone.stayHome(MINUTE_MS);

    phone.secureStorage.setReadsFailing(false);
    await phone.openApp();

    expect(phone.getAuthStatus()).toBe("signedIn");
    expect(phone.listUploadedSessions()).toMatchObject([{ durationMin: 45 }]);
  });
});

describe.each([
  "profile",
  "lockHistory",
  "sessions/checkpoint",
  "sessions/outbox",
  "sessions/cursor",
])("the document %s", (name) => {
  /** Returns a killed phone whose history has one archived session of 70 XP. */
  async function createPhoneWithHistory() {
    const phone = await createLockedPhone();
    await phone.stayAway(45 * MINUTE_MS);
    await phone.stayHome(MINUTE_MS);
    await phone.reopenApp();
    phone.killApp();
    return { phone, key: `account/${phone.user.id}/${name}` };
  }

  test("does not stop the unlock while unreadable", async () => {
    const { phone } = await createPhoneWithHistory();
    phone.storage.setReadsFailing(new RegExp(name));
    await phone.stayAway(MINUTE_MS);
    expect(phone.isShielded()).toBe(false);
  });

  test("is not overwritten while unreadable", async () => {
    const { phone, key } = await createPhoneWithHistory();
    const storedValue = phone.storage.items.get(key);
    phone.storage.setReadsFailing(new RegExp(name));
    await phone.stayAway(MINUTE_MS);
    expect(phone.storage.items.get(key)).toBe(storedValue);
  });

  test("loses no session once the same process can read it again", async () => {
    const { phone } = await createPhoneWithHistory();
    phone.storage.setReadsFailing(new RegExp(name));
    await phone.openApp();
    await phone.stayAway(30 * MINUTE_MS);
    await phone.stayHome(MINUTE_MS);

    phone.storage.setReadsFailing(false);
    await phone.reopenApp();

    expect(phone.getAccount().sessions.store.getState().progress.totalXp).toBe(105);
  });

  test("is rebuilt when corrupt, with one error report", async () => {
    const { phone, key } = await createPhoneWithHistory();
    phone.storage.items.set(key, "{");
    await phone.openApp();
    phone.killApp();
    await phone.stayAway(30 * MINUTE_MS);
    await phone.stayHome(MINUTE_MS);

    await phone.openApp();

    expect(phone.getAccount().sessions.store.getState().progress.totalXp).toBe(105);
    expect(phone.reportedErrors).toHaveLength(1);
  });
});

describe("a wake that finds the session history in need of repair", () => {
  test("stores its event before anything else", async () => {
    const phone = await createLockedPhone();
    await phone.stayAway(45 * MINUTE_MS);
    await phone.stayHome(MINUTE_MS);
    // The first write of a download marks the checkpoint as stale.
    phone.killAfterWrites(1);
    void phone.getAccount().sessions.sync("foreground");
    await phone.waitUntilIdle();
    const exitMs = phone.getTimeMs();

    phone.killAfterWrites(1);
    await phone.stayAway(30 * MINUTE_MS);
    await phone.reopenApp();

    expect(phone.getView().liveSession?.startMs).toBe(exitMs);
  });
});

describe("a reading that JSON cannot represent", () => {
  test("leaves the stored state readable after a kill", async () => {
    const phone = await createLockedPhone();
    phone.killAfterWrites(1);
    phone.location.injectReading({ lat: NaN });
    await phone.waitUntilIdle();

    await phone.openApp();

    expect(phone.getView().lock.reason).toBe("atHome");
  });
});

describe("a kill between two storage writes", () => {
  const writeCounts = Array.from({ length: 16 }, (_, index) => index + 1);

  test.each(writeCounts)(
    "after write %i of each crossing keeps one session",
    async (writeCount) => {
      const phone = await createLockedPhone();
      phone.killApp();
      const startMs = phone.getTimeMs();

      const cancelKill = phone.killAfterWrites(writeCount);
      await phone.stayAway(45 * MINUTE_MS);
      cancelKill();
      const cancelSecondKill = phone.killAfterWrites(writeCount);
      await phone.stayHome(10 * MINUTE_MS);
      cancelSecondKill();
      await phone.openApp();

      expect(phone.listUploadedSessions()).toMatchObject([{ startMs, durationMin: 45, xp: 70 }]);
    },
  );
});
