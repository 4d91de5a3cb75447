import { purchases } from "@unlatch/backend/features/purchases/tables";
import { eq } from "drizzle-orm";
import { beforeAll, beforeEach, describe, expect, onTestFinished, test } from "vitest";
import {
  createLaterVersion,
  createTransaction,
  getOwnedProductIds,
  getProfile,
  postProof,
  PRO,
  startAppStoreServer,
  WILD_PACK,
  type AppStoreServer,
} from "../../support/appStore";
import { startTestServer, type TestUser } from "../../support/testServer";

let server: AppStoreServer;
let payer: TestUser;
let otherUser: TestUser;

beforeAll(async () => {
  server = await startAppStoreServer();
  return server.close;
});

beforeEach(async () => {
  payer = await server.addUser();
  otherUser = await server.addUser();
});

const countPurchases = (user: TestUser) =>
  server.context.db.$count(purchases, eq(purchases.userId, user.id));

describe("granting", () => {
  test.each([
    { environment: "Production" },
    { environment: "Sandbox" },
    { inAppOwnershipType: "FAMILY_SHARED" },
  ])("grants a purchase with %o", async (overrides) => {
    const response = await server.postTransaction(payer, createTransaction(overrides));

    expect(response.json()).toEqual({ productId: PRO, status: "granted" });
    expect(await getProfile(payer)).toMatchObject({ pro: true });
  });

  test("20 concurrent posts of one transaction make one purchase", async () => {
    const transaction = createTransaction();

    const responses = await Promise.all(
      Array.from({ length: 20 }, () => server.postTransaction(payer, transaction)),
    );

    expect(responses.map((response) => response.json().status)).toEqual(Array(20).fill("granted"));
    expect(await countPurchases(payer)).toBe(1);
  });

  test("a restore with a new transaction id is the same purchase", async () => {
    const transaction = createTransaction();
    await server.postTransaction(payer, transaction);

    const restored = createLaterVersion(transaction, { transactionId: "2" });
    await server.postTransaction(payer, restored, { intent: "restore" });

    expect(await countPurchases(payer)).toBe(1);
  });

  test("one id in Sandbox and in Production is two purchases", async () => {
    const transaction = createTransaction({ environment: "Production" });
    await server.postTransaction(payer, transaction);

    await server.postTransaction(otherUser, { ...transaction, environment: "Sandbox" });

    expect(await getOwnedProductIds(payer)).toEqual([PRO]);
  });

  test("a pack's proof claimed as Pro grants only the pack", async () => {
    const transaction = createTransaction({ productId: WILD_PACK });

    await server.postTransaction(payer, transaction, { productId: PRO });

    expect(await getProfile(payer)).toMatchObject({ pro: false, ownedProductIds: [WILD_PACK] });
  });

  test.each([
    [{ bundleId: "com.example.other" }, "invalid_proof"],
    [{ originalTransactionId: "" }, "invalid_proof"],
    [{ productId: "unlatch.pack.unknown" }, "unknown_product"],
    [{ type: "Consumable" }, "unknown_product"],
  ])("refuses %o with %s", async (overrides, code) => {
    const response = await server.postTransaction(payer, createTransaction(overrides));

    expect([response.statusCode, response.json().code]).toEqual([400, code]);
    expect(await getOwnedProductIds(payer)).toEqual([]);
  });

  test.each(["apple", "google"] as const)("responds 503 without %s settings", async (store) => {
    const unconfiguredServer = await startTestServer({ logLevel: "silent" });
    onTestFinished(unconfiguredServer.close);

    const response = await postProof(await unconfiguredServer.addUser(), "proof", { store });

    expect([response.statusCode, response.json().code]).toEqual([503, "store_not_configured"]);
  });
});

describe("a second account", () => {
  test("a background sync does not move a purchase", async () => {
    const transaction = createTransaction();
    await server.postTransaction(payer, transaction);

    const response = await server.postTransaction(otherUser, transaction, { intent: "sync" });

    expect(response.json().status).toBe("ownedByOtherAccount");
    expect(await getOwnedProductIds(payer)).toEqual([PRO]);
  });

  test.each(["buy", "restore"] as const)("a %s tap moves a purchase", async (intent) => {
    const transaction = createTransaction({ appAccountToken: payer.id });
    await server.postTransaction(payer, transaction);

    await server.postTransaction(otherUser, transaction, { intent });

    expect(await getOwnedProductIds(payer)).toEqual([]);
    expect(await getOwnedProductIds(otherUser)).toEqual([PRO]);
  });

  test("a delayed tap does not undo a later one", async () => {
    const transaction = createTransaction();
    await server.postTransaction(otherUser, transaction, { intent: "restore" });

    await server.postTransaction(payer, transaction, { intent: "buy", intentAgeSeconds: 3600 });

    expect(await getOwnedProductIds(otherUser)).toEqual([PRO]);
  });

  test("a sync grants an unowned purchase to the account that it names", async () => {
    const transaction = createTransaction({ appAccountToken: payer.id.toUpperCase() });

    await server.postTransaction(otherUser, transaction, { intent: "sync" });

    expect(await getOwnedProductIds(payer)).toEqual([PRO]);
  });

  test("a sync grants an unowned purchase that names no account to the sender", async () => {
    await server.postTransaction(otherUser, createTransaction(), { intent: "sync" });

    expect(await getOwnedProductIds(otherUser)).toEqual([PRO]);
  });

  test.each([
    ["sync", []],
    ["restore", [PRO]],
  ] as const)("after the payer's account is deleted, a %s grants %j", async (intent, expected) => {
    const transaction = createTransaction({ appAccountToken: payer.id });
    await server.postTransaction(payer, transaction);
    await payer.sendRequest("DELETE", "/me");

    const response = await server.postTransaction(otherUser, transaction, { intent });

    expect(response.statusCode).toBe(200);
    expect(await getOwnedProductIds(otherUser)).toEqual(expected);
  });

  test("a late ONE_TIME_CHARGE does not move a purchase back", async () => {
    const transaction = createTransaction({ appAccountToken: payer.id });
    await server.postTransaction(otherUser, transaction, { intent: "restore" });

    await server.postNotification("ONE_TIME_CHARGE", createLaterVersion(transaction));

    expect(await getOwnedProductIds(otherUser)).toEqual([PRO]);
  });

  test("concurrent restores leave exactly one owner", async () => {
    const transaction = createTransaction();

    await Promise.all(
      [payer, otherUser, payer, otherUser].map((user) =>
        server.postTransaction(user, transaction, { intent: "restore" }),
      ),
    );

    expect((await countPurchases(payer)) + (await countPurchases(otherUser))).toBe(1);
  });

  test("the account that loses a pack stops wearing its character", async () => {
    const transaction = createTransaction({ productId: WILD_PACK });
    const wearer = await server.addUser({ characterId: "rusty" });
    await server.postTransaction(wearer, transaction);

    await server.postTransaction(otherUser, transaction, { intent: "restore" });

    expect(await getProfile(wearer)).toMatchObject({ characterId: "kettle" });
  });
});
