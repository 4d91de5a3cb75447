import fc from "fast-check";
import { expect, test } from "vitest";
import { createFakeBackend } from "../../support/fakeBackend";
import { createLiveSession, discardSession, endSession } from "../../support/sessionFixtures";
import { startSessionsPhone } from "./sessionsPhone";

// A streak across two months, with a short session and an overlapping one.
const DURATIONS_BY_START = {
  "2026-12-30T07:00:00Z": 45,
  "2026-12-31T23:50:00Z": 60,
  "2027-01-01T00:10:00Z": 90,
  "2027-01-02T07:00:00Z": 25,
  "2027-01-06T07:00:00Z": 45,
  "2027-01-06T10:00:00Z": 10,
};

const VERSIONS = Object.entries(DURATIONS_BY_START).flatMap(([startAt, durationMin]) => {
  const live = createLiveSession(startAt);
  const ended = endSession(live, durationMin);
  return [live, ended, discardSession(ended)];
});

const stepArbitrary = fc.record({
  phoneIndex: fc.constantFrom(0, 1),
  session: fc.constantFrom(...VERSIONS),
  isOffline: fc.boolean(),
  writeCountBeforeKill: fc.integer({ min: 1, max: 15 }),
});

test("two phones and the backend agree after any mix of changes, kills and outages", async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 4 }), async (steps) => {
    const backend = createFakeBackend();
    const user = backend.addUser();
    const phones = [
      await startSessionsPhone(backend, user),
      await startSessionsPhone(backend, user),
    ];

    for (const { phoneIndex, session, isOffline, writeCountBeforeKill } of steps) {
      const phone = phones[phoneIndex]!;
      await phone.setAirplaneMode(isOffline);
      await phone.openApp();
      const cancelKill = phone.killAfterWrites(writeCountBeforeKill);
      const account = phone.getAccount();
      // A killed app's promise never settles.
      void account.sessions.recordSession(session).then(() => account.sync("foreground"));
      await phone.waitUntilIdle();
      cancelKill();
    }

    // The first round uploads each phone's changes, and the second downloads the other's.
    for (const phone of [...phones, ...phones]) {
      await phone.setAirplaneMode(false);
      await phone.relaunchApp();
    }
    const expectedSessions = user.listSessions().filter(({ status }) => status !== "discarded");
    const { totalXp, currentStreak, records } = user.getProfile();
    for (const phone of phones) {
      const sessions = [
        ...(await phone.readMonth("2026-12")),
        ...(await phone.readMonth("2027-01")),
      ];
      expect(sessions).toMatchObject(expectedSessions);
      expect(phone.getSessionsState()).toMatchObject({
        progress: { totalXp, currentStreak, records },
        latestSession: expectedSessions.at(-1) ?? null,
        pendingCount: 0,
      });
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});
