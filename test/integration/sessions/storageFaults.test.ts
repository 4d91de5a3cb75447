import { toSessionUpload } from "@unlatch/core/sessions/wireFormat";
import { describe, expect, test } from "vitest";
import { createFakeBackend } from "../../support/fakeBackend";
import { createDailySessions, createSession, discardSession } from "../../support/sessionFixtures";
import { startSessionsPhone } from "./sessionsPhone";

// Spans two month documents.
const STREAK = createDailySessions("2026-12-29", 6);
const NEW_SESSION = createSession("2027-01-06T07:00:00Z", 45);

type Fixture = Awaited<ReturnType<typeof createFixture>>;

async function createFixture() {
  const backend = createFakeBackend();
  const user = backend.addUser();
  user.saveSessions(STREAK.map(toSessionUpload));
  return { user, phone: await startSessionsPhone(backend, user) };
}

const SCENARIOS: Record<string, (fixture: Fixture) => Promise<void>> = {
  "a new session": async ({ phone }) => {
    await phone.getService().recordSession(NEW_SESSION);
    await phone.getService().sync("foreground");
  },
  "a late session": ({ phone }) =>
    phone.getService().recordSession(createSession("2026-12-28T07:00:00Z", 45)),
  "a deletion": ({ phone }) => phone.getService().deleteSession(STREAK[1]!),
  "a downloaded deletion": ({ phone, user }) => {
    user.saveSessions([toSessionUpload(discardSession(STREAK[1]!))]);
    return phone.getService().sync("foreground");
  },
};

async function readScores({ phone }: Fixture) {
  const sessions = [...(await phone.readMonth("2026-12")), ...(await phone.readMonth("2027-01"))];
  return {
    totalXp: phone.getSessionsState().progress.totalXp,
    sessionXp: sessions.map(({ xp }) => xp),
  };
}

describe.each(Object.entries(SCENARIOS))("a kill after any write of %s", (_, runScenario) => {
  /** Yields a killed phone for each write that the scenario makes. */
  async function* killAfterEachWrite() {
    for (let writeCount = 1; ; writeCount += 1) {
      const fixture = await createFixture();
      fixture.phone.killAfterWrites(writeCount);
      // A killed app's promise never settles.
      void runScenario(fixture);
      await fixture.phone.waitUntilIdle();
      if (fixture.phone.isLaunched()) return;
      yield fixture;
    }
  }

  test("leaves a total that matches the sessions, offline", async () => {
    expect.hasAssertions();
    for await (const fixture of killAfterEachWrite()) {
      await fixture.phone.setAirplaneMode(true);
      await fixture.phone.openApp();
      const { totalXp, sessionXp } = await readScores(fixture);
      expect(totalXp).toBe(sessionXp.reduce((sum, xp) => sum + xp));
    }
  });

  test("ends with the scores of an uninterrupted run on both sides", async () => {
    expect.hasAssertions();
    const uninterrupted = await createFixture();
    await runScenario(uninterrupted);
    const expected = await readScores(uninterrupted);

    for await (const fixture of killAfterEachWrite()) {
      await fixture.phone.openApp();
      expect(await readScores(fixture)).toEqual(expected);
      expect(fixture.user.getProfile().totalXp).toBe(expected.totalXp);
    }
  });
});

describe("with the month documents unreadable", () => {
  async function createUnreadableFixture() {
    const fixture = await createFixture();
    fixture.phone.storage.setReadsFailing(/sessions\/month/);
    await fixture.phone.relaunchApp();
    return fixture;
  }

  test("today's session is still recorded and uploaded", async () => {
    const { phone, user } = await createUnreadableFixture();
    await phone.recordSessions(NEW_SESSION);
    expect(user.listSessions().at(-1)).toMatchObject(NEW_SESSION);
  });

  test("a deletion fails and overwrites nothing", async () => {
    const { phone } = await createUnreadableFixture();
    const itemsBefore = new Map(phone.storage.items);
    await expect(phone.deleteSession(STREAK[1]!)).rejects.toThrow("read failure");
    expect(phone.storage.items).toEqual(itemsBefore);
  });
});
