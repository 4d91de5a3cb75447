import { millisecondsInHour } from "date-fns/constants";
import { beforeEach, describe, expect, test } from "vitest";
import { createFakeBackend, type FakeBackend } from "../../support/fakeBackend";
import { createDailySessions, createSession } from "../../support/sessionFixtures";
import { startSessionsPhone, type SessionsPhone } from "./sessionsPhone";

// Saturday to Wednesday, which is today.
const STREAK = createDailySessions("2027-01-02", 5);

let backend: FakeBackend;
let phone: SessionsPhone;

beforeEach(async () => {
  backend = createFakeBackend();
  phone = await startSessionsPhone(backend, backend.addUser());
  await phone.setAirplaneMode(true);
  await phone.recordSessions(...STREAK);
});

test("progress includes sessions that are not uploaded, after a relaunch too", async () => {
  await phone.relaunchApp();
  expect(phone.getSessionsState()).toMatchObject({
    progress: { totalXp: 400, level: 2, currentStreak: 5, weeklyXp: 255, todayMin: 45 },
    latestSession: { id: STREAK[4]!.id, xp: 90, syncStatus: "pending" },
    pendingCount: 5,
  });
});

test("a loaded month shows a session recorded later", async () => {
  await phone.readMonth("2027-01");
  await phone.recordSessions(createSession("2027-01-06T10:00:00Z", 30));
  expect(phone.getSessionsState().sessionsByMonth["2027-01"]).toHaveLength(6);
});

test("a session is listed in the month of its local day", async () => {
  const newYearsEve = createSession("2026-12-31T20:00:00-10:00", 45);
  await phone.recordSessions(newYearsEve);
  expect(await phone.readMonth("2026-12")).toMatchObject([newYearsEve]);
});

describe("deleting", () => {
  test("the preview includes the later bonuses that are lost", async () => {
    expect(await phone.getService().previewDeletion(STREAK[2]!)).toEqual({
      lostXp: 110,
      streakAfter: 2,
    });
  });

  test("later sessions are scored again", async () => {
    await phone.deleteSession(STREAK[2]!);
    expect((await phone.readMonth("2027-01")).map(({ xp }) => xp)).toEqual([70, 75, 70, 75]);
  });

  test("the previous session becomes the latest", async () => {
    const shortSession = createSession("2027-01-06T10:00:00Z", 5);
    await phone.recordSessions(shortSession);
    await phone.getService().previewDeletion(shortSession);
    await phone.deleteSession(shortSession);
    expect(phone.getSessionsState().latestSession?.id).toBe(STREAK[4]!.id);
  });

  test("recording a deleted session again does not restore it", async () => {
    await phone.getService().previewDeletion(STREAK[4]!);
    await phone.deleteSession(STREAK[4]!);
    await phone.recordSessions(STREAK[4]!);
    expect(await phone.readMonth("2027-01")).toHaveLength(4);
  });
});

describe("with the app open", () => {
  test("today rolls over at midnight", async () => {
    await phone.advanceTime(12 * millisecondsInHour);
    expect(phone.getSessionsState()).toMatchObject({
      today: "2027-01-07",
      progress: { todayMin: 0, currentStreak: 5 },
    });
  });

  test("the streak lapses at the second midnight", async () => {
    await phone.advanceTime(36 * millisecondsInHour);
    expect(phone.getSessionsState().progress.currentStreak).toBe(0);
  });

  test("today follows a change of time zone within a minute", async () => {
    phone.clock.setTimezone("Pacific/Auckland");
    await phone.advanceTime(60_000);
    expect(phone.getSessionsState().today).toBe("2027-01-07");
  });
});

test("today is current on returning from the background", async () => {
  await phone.backgroundApp();
  await phone.advanceTime(13 * millisecondsInHour);
  await phone.openApp();
  expect(phone.getSessionsState().today).toBe("2027-01-07");
});
