import type { BuyResult } from "@/ports/billing";
import { millisecondsInMinute } from "date-fns/constants";
import { beforeAll, beforeEach, describe, expect, test, vi } from "vitest";
import { getOwnedProductIds, PRO } from "../../support/appStore";
import { startStoreServer, type StoreServer } from "../../support/storePhone";
import type { TestUser } from "../../support/testServer";

const LONGER_THAN_ANY_TIMEOUT_MS = 5 * millisecondsInMinute;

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

function stallNextCall(method: "restore" | "listTransactions" | "finishTransaction") {
  const { billing } = phone.getRuntime().ports;
  vi.spyOn(billing, method).mockReturnValueOnce(new Promise<never>(() => {}));
}

/** Taps Buy, and returns a function that closes the store's prompt with `result`. */
async function openBuyPrompt() {
  let resolveBuy: (result: BuyResult) => void;
  const buyResult = new Promise<BuyResult>((resolve) => (resolveBuy = resolve));
  vi.spyOn(phone.billing, "buy").mockReturnValueOnce(buyResult);
  const tap = Promise.allSettled([phone.buyProduct(PRO)]);
  await phone.waitUntilIdle();

  return async (result: BuyResult) => {
    resolveBuy(result);
    await tap;
    await phone.waitUntilIdle();
  };
}

describe("a store call that never settles", () => {
  test("listTransactions does not block Buy", async () => {
    stallNextCall("listTransactions");
    await phone.backgroundApp();
    await phone.openApp();

    const outcome = phone.buyProduct(PRO);
    await phone.advanceTime(millisecondsInMinute);

    expect(await outcome).toMatchObject({ status: "purchased" });
  });

  test("finishTransaction is retried", async () => {
    const closePrompt = await openBuyPrompt();
    stallNextCall("finishTransaction");
    void closePrompt(await phone.billing.buy(PRO, payer.id));

    await phone.advanceTime(LONGER_THAN_ANY_TIMEOUT_MS);

    const { purchases } = await phone.storeControls.getAccount();
    expect(purchases).toMatchObject([{ isFinished: true }]);
  });

  test("buy does not keep its payment from being granted", async () => {
    await openBuyPrompt();
    await phone.billing.buy(PRO, payer.id);

    await phone.advanceTime(LONGER_THAN_ANY_TIMEOUT_MS);

    expect(phone.getCachedProfile().pro).toBe(true);
  });

  test("restore fails with a timeout", async () => {
    stallNextCall("restore");
    const outcome = phone.restorePurchases().catch((error: Error) => error.message);

    await phone.advanceTime(LONGER_THAN_ANY_TIMEOUT_MS);

    expect(await outcome).toContain("did not respond");
  });
});

describe("a payment prompt that outlasts its timeout", () => {
  test("grants the product when it is paid", async () => {
    const closePrompt = await openBuyPrompt();
    await phone.advanceTime(LONGER_THAN_ANY_TIMEOUT_MS);

    await closePrompt(await phone.billing.buy(PRO, payer.id));

    expect(phone.getCachedProfile().pro).toBe(true);
  });

  test("leaves nothing pending when it is cancelled", async () => {
    const closePrompt = await openBuyPrompt();
    await phone.advanceTime(LONGER_THAN_ANY_TIMEOUT_MS);

    await closePrompt({ status: "cancelled" });

    expect(phone.getJournal()[PRO]).toMatchObject({ tap: null, pendingSinceMs: null });
  });
});

test("a payment that completes after sign-out goes to the payer, not to the next account", async () => {
  const nextUser = await server.addUser();
  const closePrompt = await openBuyPrompt();
  // Offline, so that the token of `payer` stays valid for the assertion.
  await phone.setAirplaneMode(true);
  await phone.getRuntime().auth.signOut();
  await closePrompt(await phone.billing.buy(PRO, payer.id));
  await phone.setAirplaneMode(false);

  await phone.signIn(nextUser);

  expect(await getOwnedProductIds(payer)).toEqual([PRO]);
});

describe("a journal failure", () => {
  test("a corrupt journal does not block Restore", async () => {
    await phone.buyProduct(PRO);
    phone.killApp();
    phone.storage.items.set(`account/${payer.id}/purchases`, '{"version":1,"da');

    await phone.openApp();

    expect(await phone.restorePurchases()).toMatchObject({ status: "restored" });
  });

  test("a write that fails after the payment is not shown as a failed purchase", async () => {
    const { storage } = phone.getRuntime().ports;
    const { buy } = phone.billing;
    vi.spyOn(phone.billing, "buy").mockImplementation((productId, userId) => {
      vi.spyOn(storage, "setItem").mockRejectedValue(new Error("The disk is full"));
      return buy(productId, userId);
    });

    expect(await phone.buyProduct(PRO)).toMatchObject({ status: "unconfirmed" });
  });
});
