import { createPlayClient } from "@unlatch/backend/features/purchases/google/playClient";
import { revokeVoidedPurchases } from "@unlatch/backend/features/purchases/google/voidedPurchases";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { beforeAll, beforeEach, describe, expect, test, vi } from "vitest";
import { EMPTY_BILLING } from "../../../dev/phone/billing";
import { getOwnedProductIds, postProof, PRO, WILD_PACK } from "../../support/appStore";
import { startGooglePlayServer, type GooglePlayServer } from "../../support/googlePlayServer";
import { createTestPhone } from "../../support/testPhone";
import { startTestServer, type TestServer, type TestUser } from "../../support/testServer";

const JOB_TIMEOUT = { timeout: 30_000 };

let google: GooglePlayServer;
let server: TestServer;
let payer: TestUser;

beforeAll(async () => {
  google = await startGooglePlayServer({ getTimeMs: () => server.clock.timeMs });
  server = await startTestServer({ googlePlay: google.settings, logLevel: "silent" });
  await server.app.ready();
  return async () => {
    await server.close();
    await google.close();
  };
});

beforeEach(async () => {
  google.failures.clear();
  payer = await server.addUser();
});

const postToken = (token: string) => postProof(payer, token, { store: "google" });

function pollVoidedPurchases() {
  const client = createPlayClient(google.settings, server.clock);
  return revokeVoidedPurchases(server.context, client, google.settings.packageName);
}

describe("verification", () => {
  test("grants a paid purchase, then acknowledges it", async () => {
    const purchase = google.addPurchase();

    const response = await postToken(purchase.token);

    expect(response.json()).toEqual({ productId: PRO, status: "granted" });
    await vi.waitUntil(() => purchase.isAcknowledged, JOB_TIMEOUT);
  });

  test("grants a promo code purchase, which has no order id", async () => {
    await postToken(google.addPurchase({ orderId: undefined }).token);

    expect(await getOwnedProductIds(payer)).toEqual([PRO]);
  });

  test("a pack's token claimed as Pro grants only the pack", async () => {
    await postToken(google.addPurchase({ productId: WILD_PACK }).token);

    expect(await getOwnedProductIds(payer)).toEqual([WILD_PACK]);
  });

  test("a cancelled purchase grants nothing", async () => {
    const response = await postToken(google.addPurchase({ state: "CANCELLED" }).token);

    expect(response.json().status).toBe("revoked");
  });

  test.each(["unknown.token", "not a token"])("refuses the token %j", async (token) => {
    const response = await postToken(token);

    expect([response.statusCode, response.json().code]).toEqual([400, "invalid_proof"]);
  });

  test.each([
    [400, "invalid_proof"],
    [410, "invalid_proof"],
    [403, "store_unavailable"],
    [429, "store_unavailable"],
    [500, "store_unavailable"],
    ["timeout", "store_unavailable"],
  ] as const)("maps Google's %s to %s", async (failure, code) => {
    google.failures.set("get", failure);

    const response = await postToken(google.addPurchase().token);

    expect(response.json().code).toBe(code);
  });

  test("a pending payment is granted when it clears, with no further request", async () => {
    const purchase = google.addPurchase({ state: "PENDING" });
    expect((await postToken(purchase.token)).json().status).toBe("pending");
    expect(await getOwnedProductIds(payer)).toEqual([]);

    purchase.state = "PURCHASED";
    await vi.waitUntil(() => purchase.isAcknowledged, JOB_TIMEOUT);

    expect(await getOwnedProductIds(payer)).toEqual([PRO]);
  });

  test("a phone posts a pending token at launch and leaves it unfinished", async () => {
    const { token } = google.addPurchase({ state: "PENDING" });
    const listTransactions = async () => [
      { store: "google" as const, productId: PRO, transactionId: token, proof: token },
    ];
    const phone = createTestPhone(server, { billing: { ...EMPTY_BILLING, listTransactions } });

    await phone.signIn(payer);

    expect(phone.getAccount().purchases.store.getState()[PRO]).toMatchObject({
      pendingSinceMs: server.clock.timeMs,
      finishedTransactionIds: [],
    });
  });

  test("treats an unknown package name as retryable", async () => {
    const client = createPlayClient({ ...google.settings, packageName: "app.other" }, server.clock);

    const request = client.getPurchase(google.addPurchase().token);

    await expect(request).rejects.toMatchObject({ code: "store_unavailable" });
  });

  test("replaces an access token that Google has rejected", async () => {
    const client = createPlayClient(google.settings, server.clock);
    const { token } = google.addPurchase();
    await client.getPurchase(token);
    google.accessTokens.clear();

    await expect(client.getPurchase(token)).rejects.toMatchObject({ code: "store_unavailable" });

    await expect(client.getPurchase(token)).resolves.toBeDefined();
  });
});

describe("the voided list", () => {
  async function buyAndVoid(voidedAtMs = server.clock.timeMs) {
    const purchase = google.addPurchase();
    await postToken(purchase.token);
    purchase.voidedAtMs = voidedAtMs;
  }

  test("is polled by a scheduled job", async () => {
    await buyAndVoid();
    const schedules = await server.context.jobs.getSchedules();

    await server.context.jobs.send(schedules.find(({ name }) => name.includes("voided"))!.name, {});

    await expect.poll(() => getOwnedProductIds(payer), JOB_TIMEOUT).toEqual([]);
  });

  test("is read to its last page", async () => {
    for (let index = 0; index < 5; index++) await buyAndVoid();

    await pollVoidedPurchases();

    expect(await getOwnedProductIds(payer)).toEqual([]);
  });

  test("revokes a token that is first posted afterwards", async () => {
    const purchase = google.addPurchase({ voidedAtMs: server.clock.timeMs });
    await pollVoidedPurchases();

    expect((await postToken(purchase.token)).json().status).toBe("revoked");
  });

  test("includes a refund that Google dates just before the previous poll", async () => {
    await pollVoidedPurchases();
    await buyAndVoid(server.clock.timeMs - millisecondsInMinute);

    await pollVoidedPurchases();

    expect(await getOwnedProductIds(payer)).toEqual([]);
  });

  test("is read from the same cursor after a failed poll", async () => {
    await pollVoidedPurchases();
    await buyAndVoid();
    server.clock.timeMs += 5 * millisecondsInDay;
    google.failures.set("voided", 500);
    await expect(pollVoidedPurchases()).rejects.toThrow();
    google.failures.clear();

    await pollVoidedPurchases();

    expect(await getOwnedProductIds(payer)).toEqual([]);
  });

  test("is still readable after more than 30 days without a poll", async () => {
    await pollVoidedPurchases();
    server.clock.timeMs += 40 * millisecondsInDay;

    await expect(pollVoidedPurchases()).resolves.toBeUndefined();
  });
});
