import { afterAll, beforeAll, describe, expect, test } from "vitest";
import {
  AWAY_DISTANCE_M,
  getPositionAtDistance,
  HOME_POSITION,
} from "../../../dev/phone/positions";
import { createTestPhone, SELECTED_APP_IDS, type TestPhone } from "../../support/testPhone";
import { startTestServer, type TestServer } from "../../support/testServer";
import { registerAccount } from "./registerAccount";
import { MINUTE_MS } from "./trackingPhone";

let server: TestServer;
let requests: TestPhone["network"]["requests"];

async function runFullJourney(phone: TestPhone): Promise<void> {
  const credentials = await registerAccount(server, phone);
  await phone.getAccount().profile.updateProfile({ displayName: "Ada" });
  await phone.finishSetup();
  await phone.getAccount().tracking.startPause(5);
  phone.killApp();
  await phone.leaveHome();
  await phone.advanceTime(45 * MINUTE_MS);

  await phone.openApp();
  const { tracking, sessions } = phone.getAccount();
  phone.shield.setBlockedUsageMs(3 * MINUTE_MS);
  await tracking.endSession();
  await tracking.startSession();
  await phone.advanceTime(25 * MINUTE_MS);
  await phone.returnHome();
  await phone.advanceTime(MINUTE_MS);
  await tracking.setHomeZone({ ...HOME_POSITION, radiusM: 350 });
  await sessions.deleteSession(sessions.store.getState().latestSession!);

  const { auth } = phone.getRuntime();
  await auth.signOut();
  await auth.signInWithPassword(credentials);
  await phone.waitUntilIdle();
  await auth.deleteAccount();
}

function listFieldNames(value: unknown): string[] {
  if (Array.isArray(value)) return value.flatMap(listFieldNames);
  if (typeof value !== "object" || value === null) return [];
  return [...Object.keys(value), ...listFieldNames(Object.values(value))];
}

beforeAll(async () => {
  server = await startTestServer();
  const phone = createTestPhone(server);
  await runFullJourney(phone);
  requests = phone.network.requests;
});
afterAll(() => server.close());

describe("the requests of a full journey", () => {
  test("contain no coordinate", () => {
    const isoInstantPattern = /\d{4}-\d\d-\d\dT[\d:.]+Z/g;
    const sentText = JSON.stringify(requests).replace(isoInstantPattern, "");
    const positions = [HOME_POSITION, getPositionAtDistance(AWAY_DISTANCE_M)];
    for (const degrees of positions.flatMap(({ lat, lng }) => [lat, lng])) {
      expect(sentText).not.toContain(`${Math.trunc(degrees)}.`);
    }
  });

  test("contain no selected app", () => {
    for (const appId of SELECTED_APP_IDS) expect(JSON.stringify(requests)).not.toContain(appId);
  });

  test("have only these body fields", () => {
    const fieldNames = listFieldNames(requests.map(({ body }) => JSON.parse(body ?? "null")));
    expect([...new Set(fieldNames)].sort()).toEqual([
      "code",
      "displayName",
      "email",
      "endAt",
      "focusMin",
      "goalMin",
      "id",
      "password",
      "sessions",
      "source",
      "startAt",
      "status",
      "timezone",
      "token",
    ]);
  });
});
