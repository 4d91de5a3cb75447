import type { HistoryPage } from "@unlatch/core/contract/sessions";
import fc from "fast-check";
import { describe, expect, test, onTestFinished } from "vitest";
import { createFakeBackend } from "../../support/fakeBackend";
import { createTestPhone, type TestPhone } from "../../support/testPhone";
import { startTestServer } from "../../support/testServer";
import { createDaysArbitrary, simulateDays } from "./randomDays";
import { MINUTE_MS } from "./trackingPhone";

const SEED = 20270106;
const PHONE_OPTIONS = { timezone: "America/New_York", periodicWakeIntervalMs: Infinity };

async function expectEqualTotals(phone: TestPhone): Promise<void> {
  const { profile, sessions } = phone.getAccount();
  const { totalXp, level, currentStreak, bestStreak } = await profile.refreshProfile();
  expect(sessions.store.getState()).toMatchObject({
    progress: { totalXp, level, currentStreak, bestStreak },
    pendingCount: 0,
    refusedCount: 0,
  });
  expect(phone.reportedErrors).toEqual([]);
}

describe("random crossings, repeats, kills and network faults", { timeout: 10 * MINUTE_MS }, () => {
  test("lose and double no session in 1,000 days against the fake backend", async () => {
    const property = fc.asyncProperty(createDaysArbitrary(20), async (days) => {
      const backend = createFakeBackend();
      const user = backend.addUser();
      const phone = createTestPhone(backend, PHONE_OPTIONS);
      await phone.signIn(user);

      const expectedSessions = await simulateDays(phone, days);

      expect(user.listSessions()).toMatchObject(expectedSessions);
      await expectEqualTotals(phone);
    });
    await fc.assert(property, { seed: SEED, numRuns: 50, endOnFailure: true });
  });

  test("lose and double no session in 30 days against the real backend", async () => {
    const server = await startTestServer();
    onTestFinished(server.close);
    const property = fc.asyncProperty(createDaysArbitrary(10), async (days) => {
      const user = await server.addUser();
      const phone = createTestPhone(server, PHONE_OPTIONS);
      await phone.signIn(user);

      const expectedSessions = await simulateDays(phone, days);

      const { sessions } = (await user.sendRequest("GET", "/sessions")).json<HistoryPage>();
      const storedSessions = sessions
        .map(({ startAt, endAt }) => ({ startMs: Date.parse(startAt), endMs: Date.parse(endAt!) }))
        .sort((left, right) => left.startMs - right.startMs);
      expect(storedSessions).toEqual(expectedSessions);
      await expectEqualTotals(phone);
    });
    await fc.assert(property, { seed: SEED, numRuns: 3, endOnFailure: true });
  });
});
