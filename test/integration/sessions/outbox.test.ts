import type { SessionRecord } from "@unlatch/core/sessions/sessionRecord";
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { beforeEach, describe, expect, test } from "vitest";
import { createFakeBackend, type FakeBackend } from "../../support/fakeBackend";
import {
  createDailySessions,
  createLiveSession,
  createSession,
  endSession,
} from "../../support/sessionFixtures";
import { startSessionsPhone, type SessionsPhone } from "./sessionsPhone";

const UPLOAD_ROUTE = /POST \/sessions/;
const SESSION = createSession("2027-01-06T07:00:00Z", 45);

let backend: FakeBackend;
let user: ReturnType<FakeBackend["addUser"]>;
let phone: SessionsPhone;

beforeEach(async () => {
  backend = createFakeBackend();
  user = backend.addUser();
  phone = await startSessionsPhone(backend, user);
});

async function recordOffline(...sessions: SessionRecord[]) {
  await phone.setAirplaneMode(true);
  await phone.recordSessions(...sessions);
  phone.network.requests.length = 0;
}

describe("uploading", () => {
  test("a recorded session is uploaded without a sync", async () => {
    await phone.recordSessions(SESSION);
    expect(user.listSessions()).toMatchObject([SESSION]);
    expect(phone.getSessionsState().latestSession?.syncStatus).toBe("synced");
  });

  test("an upload in the foreground refreshes the profile", async () => {
    await phone.recordSessions(SESSION);
    expect(phone.getAccount().profile.store.getState().profile?.totalXp).toBe(70);
  });

  test("an end recorded while the start is in flight is uploaded too", async () => {
    const live = createLiveSession("2027-01-06T07:00:00Z");
    await phone.recordSessions(live, endSession(live, 45));
    expect(user.listSessions()).toMatchObject([{ status: "ended" }]);
  });

  test("a backlog is sent in start order, 200 at a time", async () => {
    const sessions = createDailySessions("2026-06-01", 210);
    await recordOffline(...sessions.slice(1), sessions[0]!);
    await phone.setAirplaneMode(false);
    const ids = sessions.map(({ id }) => id);
    expect(phone.listUploadBatches()).toEqual([ids.slice(0, 200), ids.slice(200)]);
  });

  test("a periodic wake drains the outbox with the app killed", async () => {
    await recordOffline(SESSION);
    phone.killApp();
    await phone.setAirplaneMode(false);
    await phone.deliverWake({ kind: "periodic" });
    expect(user.listSessions()).toHaveLength(1);
  });

  test("a location wake resolves only after the upload", async () => {
    await phone.getService().recordSession(SESSION);
    await phone.getService().sync("locationWake");
    expect(phone.getSessionsState().pendingCount).toBe(0);
  });

  test("a location wake with an empty outbox sends no request", async () => {
    phone.network.requests.length = 0;
    await phone.getService().sync("locationWake");
    expect(phone.network.requests).toEqual([]);
  });

  test("recording an uploaded session again sends nothing", async () => {
    await phone.recordSessions(SESSION);
    await phone.relaunchApp();
    await phone.recordSessions(SESSION);
    expect(phone.listUploadBatches()).toHaveLength(1);
  });
});

describe("retrying", () => {
  test("a failed upload is retried without a trigger", async () => {
    backend.failNextRequest(UPLOAD_ROUTE, 500);
    await phone.recordSessions(SESSION);
    await phone.advanceTime(4000);
    expect(user.listSessions()).toHaveLength(1);
  });

  test("no trigger sends an upload before Retry-After has elapsed", async () => {
    backend.failNextRequest(UPLOAD_ROUTE, 429, { "retry-after": "120" });
    await phone.recordSessions(SESSION);
    await phone.advanceTime(119_000);
    await phone.getService().sync("foreground");
    expect(phone.listUploadBatches()).toHaveLength(1);
    await phone.advanceTime(1000);
    expect(user.listSessions()).toHaveLength(1);
  });

  test("turning the clock back during Retry-After does not stop the outbox", async () => {
    backend.failNextRequest(UPLOAD_ROUTE, 429, { "retry-after": "120" });
    await phone.recordSessions(SESSION);
    phone.setClockSkew(-365 * millisecondsInDay);
    await phone.advanceTime(120_000);
    expect(user.listSessions()).toHaveLength(1);
  });

  test("a session in the future stays pending until its time has come", async () => {
    await phone.recordSessions(createSession("2027-01-06T13:00:00Z", 45));
    expect(phone.getSessionsState().pendingCount).toBe(1);
    await phone.advanceTime(2 * millisecondsInHour);
    expect(user.listSessions()).toHaveLength(1);
  });

  test("a session in the future does not block another", async () => {
    await phone.recordSessions(createSession("2028-01-06T07:00:00Z", 45), SESSION);
    expect(user.listSessions()).toMatchObject([SESSION]);
  });

  test("deleting a session in the future empties the outbox", async () => {
    const futureSession = createSession("2028-01-06T07:00:00Z", 45);
    await phone.recordSessions(futureSession);
    await phone.deleteSession(futureSession);
    expect(phone.getSessionsState()).toMatchObject({ pendingCount: 0, refusedCount: 0 });
  });

  test("an end before the start, from a clock turned back, is uploaded as 0 minutes", async () => {
    await phone.recordSessions(createSession("2027-01-06T07:00:00Z", -60));
    expect(user.listSessions()).toMatchObject([{ durationMin: 0 }]);
  });
});

describe.each([
  ["a refused session", createSession("2027-01-05T07:00:00Z", 45, { timezone: "Mars/Olympus" })],
  ["a malformed session", createSession("2027-01-05T07:00:00Z", 45, { goalMin: 0 })],
])("%s", (_, refused) => {
  beforeEach(async () => {
    await recordOffline(SESSION, refused);
    await phone.setAirplaneMode(false);
  });

  test("does not block the next one", () => {
    expect(user.listSessions()).toMatchObject([SESSION]);
  });

  test("is still shown after a relaunch", async () => {
    await phone.relaunchApp();
    expect(await phone.readMonth("2027-01")).toMatchObject([
      { syncStatus: "refused" },
      { syncStatus: "synced" },
    ]);
  });

  test("earns nothing on the phone either", () => {
    expect(phone.getSessionsState().progress).toMatchObject({ totalXp: 70, currentStreak: 1 });
  });

  test("can be deleted", async () => {
    await phone.deleteSession(refused);
    expect(phone.getSessionsState()).toMatchObject({ refusedCount: 0, pendingCount: 0 });
  });
});
