import type { PushGateway } from "@unlatch/core/contract/pushGateway";
import { millisecondsInHour } from "date-fns/constants";
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from "vitest";
import { createTestPhone } from "../../support/testPhone";
import { startTestServer, WEDNESDAY_NOON_MS, type TestServer } from "../../support/testServer";
import {
  addFriends,
  listUndeliveredNudges,
  makeFriends,
  sendNudge,
  uploadSession,
} from "./socialFixtures";

const pushGateway = {
  register: vi.fn<PushGateway["register"]>(async () => {}),
  send: vi.fn<PushGateway["send"]>(async () => {}),
};

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ pushGateway });
});
afterAll(() => server.close());
beforeEach(() => {
  server.clock.timeMs = WEDNESDAY_NOON_MS;
  vi.resetAllMocks();
});

describe("the nudge cooldown", () => {
  test("answers 429 with the remaining time", async () => {
    const { ada, ben } = await addFriends(server);
    await sendNudge(ada, ben);
    server.clock.timeMs += 11 * millisecondsInHour;
    const response = await sendNudge(ada, ben);
    expect([response.statusCode, response.headers["retry-after"]]).toEqual([429, "3600"]);
  });

  test("appears in the friend's profile", async () => {
    const { ada, ben } = await addFriends(server);
    await sendNudge(ada, ben);
    server.clock.timeMs += 11 * millisecondsInHour;
    const response = await ada.sendRequest("GET", `/friends/${ben.id}`);
    expect(response.json().nudgeCooldownMs).toBe(millisecondsInHour);
  });

  test("ends after 12 hours", async () => {
    const { ada, ben } = await addFriends(server);
    await sendNudge(ada, ben);
    server.clock.timeMs += 12 * millisecondsInHour;
    expect((await sendNudge(ada, ben)).statusCode).toBe(200);
  });

  test("applies in one direction", async () => {
    const { ada, ben } = await addFriends(server);
    await sendNudge(ada, ben);
    expect((await sendNudge(ben, ada)).statusCode).toBe(200);
  });

  test("survives removing and re-adding the friend", async () => {
    const { ada, ben } = await addFriends(server);
    await sendNudge(ada, ben);
    await ada.sendRequest("DELETE", `/friends/${ben.id}`);
    await makeFriends(ada, ben);
    expect((await sendNudge(ada, ben)).statusCode).toBe(429);
  });
});

describe("a nudge", () => {
  test("is refused while the friend trains", async () => {
    const { ada, ben } = await addFriends(server);
    await uploadSession(ben, "2027-01-06T11:30:00Z", null);
    expect((await sendNudge(ada, ben)).statusCode).toBe(409);
  });

  test("is sent through the gateway", async () => {
    const { ada, ben } = await addFriends(server);
    const { id } = (await sendNudge(ada, ben)).json();
    const payload = { nudgeId: id, senderId: ada.id, senderName: "Ada" };
    expect(pushGateway.send.mock.calls).toEqual([[ben.id, "nudge", payload]]);
  });

  test("is not listed after its push is delivered", async () => {
    const { ada, ben } = await addFriends(server);
    await sendNudge(ada, ben);
    expect(await listUndeliveredNudges(ben)).toEqual([]);
  });

  test("stays undelivered when its push fails", async () => {
    const { ada, ben } = await addFriends(server);
    pushGateway.send.mockRejectedValue(new Error("Push provider unavailable"));
    expect((await sendNudge(ada, ben)).statusCode).toBe(200);
    expect(await listUndeliveredNudges(ben)).toHaveLength(1);
  });

  test("stays undelivered when its push times out", async () => {
    const { ada, ben } = await addFriends(server);
    pushGateway.send.mockReturnValue(new Promise(() => {}));
    expect((await sendNudge(ada, ben)).statusCode).toBe(200);
    expect(await listUndeliveredNudges(ben)).toHaveLength(1);
  });
});

describe("the push token", () => {
  test("is registered once per launch", async () => {
    const user = await server.addUser();
    const phone = createTestPhone(server);
    await phone.signIn(user);
    await phone.backgroundApp();
    await phone.openApp();
    const token = await phone.notifications.port.getPushToken();
    expect(pushGateway.register.mock.calls).toEqual([[token, user.id]]);
  });
});
