import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { beforeAll, beforeEach, describe, expect, test, vi } from "vitest";
import { getOwnedProductIds, PRO, WILD_PACK } from "../../support/appStore";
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

describe("Buy", () => {
  test("grants the product and finishes the transaction", async () => {
    expect(await phone.buyProduct(PRO)).toEqual({ status: "purchased", productIds: [PRO] });

    expect(phone.getCachedProfile().pro).toBe(true);
    expect((await phone.storeControls.getAccount()).purchases).toMatchObject([
      { isFinished: true },
    ]);
  });

  test("leaves Pro in force after an offline relaunch", async () => {
    await phone.buyProduct(PRO);
    await phone.setAirplaneMode(true);
    phone.killApp();

    await phone.openApp();

    expect(phone.getCachedProfile().pro).toBe(true);
  });

  test("changes nothing when cancelled", async () => {
    const journal = phone.getJournal();
    await phone.storeControls.setNextOutcome("cancelled");

    expect(await phone.buyProduct(PRO)).toMatchObject({ status: "cancelled" });

    expect(phone.getJournal()).toEqual(journal);
  });

  test("changes nothing when the store fails", async () => {
    const journal = phone.getJournal();
    await phone.storeControls.setNextOutcome("failed");

    await expect(phone.buyProduct(PRO)).rejects.toThrow();

    expect(phone.getJournal()).toEqual(journal);
  });

  test("restores a product that a second phone's store reports as already owned", async () => {
    await phone.buyProduct(PRO);
    const secondPhone = await server.createPhone(await server.addUser(), phone.storeAccountId);

    expect(await secondPhone.buyProduct(PRO)).toEqual({ status: "restored", productIds: [PRO] });
  });

  test("moves only the tapped product from another account", async () => {
    await phone.buyProduct(PRO);
    await phone.buyProduct(WILD_PACK);
    await phone.signIn(await server.addUser());

    await phone.buyProduct(PRO);

    expect(await getOwnedProductIds(payer)).toEqual([WILD_PACK]);
  });

  test("is undone by a refund while the app is open", async () => {
    await phone.buyProduct(PRO);

    await phone.storeControls.refundProduct(PRO);
    await phone.waitUntilIdle();

    expect(phone.getCachedProfile().pro).toBe(false);
  });

  test("grants again after a refund", async () => {
    await phone.buyProduct(PRO);
    await phone.storeControls.refundProduct(PRO);

    expect(await phone.buyProduct(PRO)).toMatchObject({ status: "purchased" });
  });
});

describe("Ask to Buy", () => {
  beforeEach(async () => {
    await phone.storeControls.setNextOutcome("pending");
    await phone.buyProduct(PRO);
    await phone.waitUntilIdle();
  });

  async function relaunchAfter(durationMs: number) {
    phone.killApp();
    server.clock.timeMs += durationMs;
    await phone.openApp();
  }

  test("is granted when the approval arrives while the app is open", async () => {
    await phone.storeControls.approvePendingPurchases();
    await phone.waitUntilIdle();

    expect(phone.getCachedProfile().pro).toBe(true);
  });

  test("is granted at launch when the approval came a day later", async () => {
    phone.killApp();
    server.clock.timeMs += millisecondsInDay;
    await phone.storeControls.approvePendingPurchases();

    await phone.openApp();

    expect(phone.getCachedProfile().pro).toBe(true);
  });

  test("is still shown as pending after a relaunch", async () => {
    await relaunchAfter(millisecondsInMinute);

    expect(phone.getJournal()[PRO].pendingSinceMs).not.toBeNull();
  });

  test("is no longer shown as pending after a day without an answer", async () => {
    await relaunchAfter(millisecondsInDay);

    expect(phone.getJournal()[PRO].pendingSinceMs).toBeNull();
  });

  test("does not block another attempt", async () => {
    expect(await phone.buyProduct(PRO)).toMatchObject({ status: "purchased" });
  });
});

describe("Restore", () => {
  test("reports every product after a reinstall", async () => {
    await phone.buyProduct(WILD_PACK);
    await phone.buyProduct(PRO);
    phone.reinstallApp();
    await phone.signIn(payer);

    const outcome = await phone.restorePurchases();

    expect(outcome).toEqual({ status: "restored", productIds: [PRO, WILD_PACK] });
  });

  test("revokes nothing when the store account has no purchases", async () => {
    await phone.buyProduct(PRO);
    const secondPhone = await server.createPhone(payer);

    expect(await secondPhone.restorePurchases()).toMatchObject({ status: "nothingToRestore" });

    expect(await getOwnedProductIds(payer)).toEqual([PRO]);
  });
});

describe("another account on the payer's phone", () => {
  let otherUser: TestUser;

  beforeEach(async () => {
    // The purchase is paid, but the backend has not recorded it.
    phone.network.setUnreachable(true);
    await phone.buyProduct(PRO);
    phone.killApp();
    phone.network.setUnreachable(false);
    server.clock.timeMs += millisecondsInMinute;
    otherUser = await server.addUser();
    await phone.signIn(otherUser);
  });

  test("gets nothing by signing in", async () => {
    expect(await getOwnedProductIds(otherUser)).toEqual([]);
    expect(await getOwnedProductIds(payer)).toEqual([PRO]);
  });

  test("becomes the only owner by tapping Restore", async () => {
    await phone.restorePurchases();

    expect(await getOwnedProductIds(otherUser)).toEqual([PRO]);
    expect(await getOwnedProductIds(payer)).toEqual([]);
  });

  test("keeps a restored purchase when the payer's earlier Buy is finally sent", async () => {
    await phone.restorePurchases();

    await phone.signIn(payer);

    expect(await getOwnedProductIds(otherUser)).toEqual([PRO]);
  });

  test("gets the purchase at the next launch when the app is killed during Restore", async () => {
    phone.network.setUnreachable(true);
    await phone.restorePurchases();
    phone.killApp();
    phone.network.setUnreachable(false);

    await phone.openApp();

    expect(await getOwnedProductIds(otherUser)).toEqual([PRO]);
  });

  test("gets nothing when Restore's password prompt is dismissed", async () => {
    vi.spyOn(phone.billing, "restore").mockImplementation(async () => {
      // A system prompt takes the app out of the foreground, and the return triggers a sync.
      await phone.backgroundApp();
      await phone.openApp();
      return { status: "cancelled" };
    });

    expect(await phone.restorePurchases()).toMatchObject({ status: "cancelled" });
    await phone.waitUntilIdle();

    expect(await getOwnedProductIds(otherUser)).toEqual([]);
  });
});
