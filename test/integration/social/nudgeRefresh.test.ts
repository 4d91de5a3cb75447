import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { createTestPhone } from "../../support/testPhone";
import { startTestServer, type TestServer } from "../../support/testServer";
import { addFriends, listUndeliveredNudges, sendNudge } from "./socialFixtures";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Returns Ben's phone with the app killed, after Ada has nudged him. */
async function createNudgedPhone() {
  const { ada, ben } = await addFriends(server);
  const phone = createTestPhone(server);
  await phone.signIn(ben);
  await phone.getAccount().nudges.enableNotifications();
  phone.killApp();
  await sendNudge(ada, ben);
  return { ben, phone };
}

describe("a nudge without a push gateway", () => {
  test("is shown when the app opens", async () => {
    const { phone } = await createNudgedPhone();
    await phone.openApp();
    expect(phone.notifications.shown).toMatchObject([{ title: "Ada nudged you" }]);
  });

  test("is shown in a periodic wake", async () => {
    const { phone } = await createNudgedPhone();
    await phone.deliverWake({ kind: "periodic" });
    expect(phone.notifications.shown).toHaveLength(1);
  });

  test("is not fetched in a location wake", async () => {
    const { phone } = await createNudgedPhone();
    phone.network.requests.length = 0;
    await phone.deliverWake({ kind: "readings", readings: [] });
    expect(phone.network.requests.map(({ path }) => path)).not.toContain("/nudges");
  });

  test("is acknowledged once shown", async () => {
    const { ben, phone } = await createNudgedPhone();
    await phone.openApp();
    expect(await listUndeliveredNudges(ben)).toEqual([]);
  });

  test("is shown once when two refreshes overlap", async () => {
    const { phone } = await createNudgedPhone();
    await Promise.all([phone.openApp(), phone.deliverWake({ kind: "periodic" })]);
    expect(phone.notifications.shown).toHaveLength(1);
  });

  test("is shown once when the acknowledgement fails", async () => {
    const { ben, phone } = await createNudgedPhone();
    const unsubscribe = phone.store.subscribe(({ notifications }) =>
      phone.network.setUnreachable(notifications.length > 0),
    );
    await phone.deliverWake({ kind: "periodic" });
    expect(await listUndeliveredNudges(ben)).toHaveLength(1);

    unsubscribe();
    phone.network.setUnreachable(false);
    phone.killApp();
    await phone.openApp();
    expect(phone.notifications.shown).toHaveLength(1);
  });
});
