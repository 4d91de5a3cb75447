import { millisecondsInMinute } from "date-fns/constants";
import { beforeAll, beforeEach, describe, expect, test, vi } from "vitest";
import { getOwnedProductIds, PRO } from "../../support/appStore";
import { startStoreServer, type StoreServer } from "../../support/storePhone";
import type { TestUser } from "../../support/testServer";

let server: StoreServer;
let payer: TestUser;
let phone: Awaited<ReturnType<StoreServer["createPhone"]>>;

beforeAll(async () => {
  server = await startStoreServer();
  return server.close;
});

beforeEach(async () => {
  payer = await server.addUser();
  phone = await server.createPhone(payer);
});

async function isTransactionFinished() {
  return (await phone.storeControls.getAccount()).purchases[0]?.isFinished;
}

function countPurchaseRequests() {
  return phone.network.requests.filter(({ path }) => path === "/purchases").length;
}

describe("a paid purchase is granted with no further tap", () => {
  test("at launch, when the app was killed before the store's result arrived", async () => {
    const { buy } = phone.billing;
    vi.spyOn(phone.billing, "buy").mockImplementation((productId, userId) =>
      buy(productId, userId).finally(phone.killApp),
    );
    void phone.buyProduct(PRO);
    await vi.waitUntil(() => !phone.isLaunched(), { timeout: 30_000 });

    await phone.openApp();

    expect(phone.getCachedProfile().pro).toBe(true);
  });

  test("on reconnect, when the phone was offline", async () => {
    await phone.setAirplaneMode(true);
    expect(await phone.buyProduct(PRO)).toEqual({ status: "unconfirmed", productIds: [PRO] });

    await phone.setAirplaneMode(false);

    expect(phone.getCachedProfile().pro).toBe(true);
  });

  test.each([429, 500, 503])("by a retry, after a %i response", async (status) => {
    server.failNextPurchaseRequest(status);
    expect(await phone.buyProduct(PRO)).toMatchObject({ status: "unconfirmed" });

    await phone.advanceTime(millisecondsInMinute);

    expect(phone.getCachedProfile().pro).toBe(true);
  });

  test("at the next sign-in, after a 401 response", async () => {
    server.failNextPurchaseRequest(401);
    expect(await phone.buyProduct(PRO)).toMatchObject({ status: "unconfirmed" });

    await phone.signIn(payer);

    expect(phone.getCachedProfile().pro).toBe(true);
  });

  test.each([/POST \/purchases/, /GET \/me/])("after a lost response to %s", async (request) => {
    phone.network.loseNextResponse(request);
    expect(await phone.buyProduct(PRO)).toMatchObject({ status: "unconfirmed" });

    await phone.advanceTime(millisecondsInMinute);

    expect(phone.getCachedProfile().pro).toBe(true);
  });

  test("in a periodic wake, when the app is never reopened", async () => {
    server.failNextPurchaseRequest(500);
    await phone.buyProduct(PRO);
    phone.killApp();

    await phone.deliverWake({ kind: "periodic" });

    expect(await getOwnedProductIds(payer)).toEqual([PRO]);
  });
});

describe("finishing a transaction", () => {
  test.each([
    [500, "unconfirmed"],
    [400, "rejected"],
  ])("does not happen after a %i response", async (httpStatus, status) => {
    server.failNextPurchaseRequest(httpStatus);

    expect(await phone.buyProduct(PRO)).toMatchObject({ status });

    expect(await isTransactionFinished()).toBe(false);
  });

  test("is retried when the store fails", async () => {
    vi.spyOn(phone.billing, "finishTransaction").mockRejectedValueOnce(new Error("Store failure"));
    await phone.buyProduct(PRO);

    await phone.advanceTime(millisecondsInMinute);

    expect(await isTransactionFinished()).toBe(true);
  });
});

describe("background cost", () => {
  test("a finished purchase is not posted again at launch", async () => {
    await phone.buyProduct(PRO);
    phone.killApp();

    await phone.openApp();

    expect(countPurchaseRequests()).toBe(1);
  });

  test("a rejected proof is not retried on a timer", async () => {
    server.failNextPurchaseRequest(400);
    await phone.buyProduct(PRO);

    await phone.advanceTime(10 * millisecondsInMinute);

    expect(countPurchaseRequests()).toBe(1);
  });

  test.each([{ kind: "readings" as const, readings: [] }, { kind: "periodic" as const }])(
    "a $kind wake does not call the store",
    async (wake) => {
      phone.killApp();
      const listTransactions = vi.spyOn(phone.billing, "listTransactions");

      await phone.deliverWake(wake);

      expect(listTransactions).not.toHaveBeenCalled();
    },
  );

  test("an unreadable journal does not stop the account from loading", async () => {
    phone.killApp();
    phone.storage.setReadsFailing(/purchases/);

    await phone.openApp();

    expect(phone.getRuntime().auth.store.getState().status).toBe("signedIn");
  });
});
