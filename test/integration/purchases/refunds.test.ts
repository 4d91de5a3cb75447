import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import { generateCertificateChain } from "../../../dev/store/certificateChain";
import { createStoreSigner } from "../../../dev/store/signer";
import {
  createLaterVersion,
  createRefund,
  createTransaction,
  getOwnedProductIds,
  getProfile,
  PRO,
  startAppStoreServer,
  WILD_PACK,
  type AppStoreServer,
} from "../../support/appStore";
import { WEDNESDAY_NOON_MS, type TestUser } from "../../support/testServer";
import { createRepurchase } from "./repurchase";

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

async function buyAndRefund(user: TestUser, productId = PRO) {
  const transaction = createTransaction({ productId });
  const refund = createRefund(transaction);
  await server.postTransaction(user, transaction);
  await server.postNotification("REFUND", refund);
  return { transaction, refund };
}

describe("a refund", () => {
  test.each(["REFUND", "REVOKE"])("%s takes the product away", async (notificationType) => {
    const transaction = createTransaction();
    await server.postTransaction(payer, transaction);

    await server.postNotification(notificationType, createRefund(transaction));

    expect(await getProfile(payer)).toMatchObject({ pro: false });
  });

  test("also arrives as a proof with a revocationDate", async () => {
    const transaction = createTransaction();
    await server.postTransaction(payer, transaction);

    await server.postTransaction(payer, createRefund(transaction), { intent: "sync" });

    expect(await getOwnedProductIds(payer)).toEqual([]);
  });

  test("replaces a worn pack character with a starter", async () => {
    const wearer = await server.addUser({ characterId: "rusty" });

    await buyAndRefund(wearer, WILD_PACK);

    expect(await getProfile(wearer)).toMatchObject({ characterId: "kettle" });
  });

  test("keeps a worn character that a second purchase still grants", async () => {
    const wearer = await server.addUser({ characterId: "rusty" });
    await server.postTransaction(wearer, createTransaction({ productId: WILD_PACK }));

    await buyAndRefund(wearer, WILD_PACK);

    expect(await getProfile(wearer)).toMatchObject({ characterId: "rusty" });
  });

  test("holds when the old proof is posted again", async () => {
    const { transaction } = await buyAndRefund(payer);

    const response = await server.postTransaction(payer, transaction, { intent: "restore" });

    expect(response.json().status).toBe("revoked");
    expect(await getOwnedProductIds(payer)).toEqual([]);
  });

  test("holds for a new account after the payer's is deleted", async () => {
    const { transaction } = await buyAndRefund(payer);
    await payer.sendRequest("DELETE", "/me");

    const response = await server.postTransaction(otherUser, transaction, { intent: "restore" });

    expect(response.json().status).toBe("revoked");
  });

  test("holds when it arrives before its purchase", async () => {
    const transaction = createTransaction();
    await server.postNotification("REFUND", createRefund(transaction));

    const response = await server.postTransaction(payer, transaction);

    expect(response.json().status).toBe("revoked");
  });

  test("wins a tie in signedDate", async () => {
    const transaction = createTransaction();
    await server.postTransaction(payer, transaction);

    await server.postNotification("REFUND", transaction);

    expect((await server.postTransaction(payer, transaction)).json().status).toBe("revoked");
  });
});

describe("a reversed refund", () => {
  test("returns the product to its last owner, not to the account that it names", async () => {
    const transaction = createTransaction({ appAccountToken: payer.id });
    const refund = createRefund(transaction);
    await server.postTransaction(otherUser, transaction, { intent: "restore" });
    await server.postNotification("REFUND", refund);

    await server.postNotification("REFUND_REVERSED", createLaterVersion(refund));

    expect(await getOwnedProductIds(otherUser)).toEqual([PRO]);
  });

  test("grants a purchase whose refund arrived first", async () => {
    const transaction = createTransaction();
    const refund = createRefund(transaction);
    await server.postNotification("REFUND", refund);
    await server.postTransaction(payer, transaction);

    await server.postNotification("REFUND_REVERSED", createLaterVersion(refund));

    expect(await getOwnedProductIds(payer)).toEqual([PRO]);
  });

  test("holds when the REFUND notification is repeated", async () => {
    const { refund } = await buyAndRefund(payer);
    await server.postNotification("REFUND_REVERSED", createLaterVersion(refund));

    await server.postNotification("REFUND", refund);

    expect(await getOwnedProductIds(payer)).toEqual([PRO]);
  });
});

describe("buying again after a refund", () => {
  test.each([
    ["the same original id", { transactionId: "2" }],
    ["a new original id", { transactionId: "3", originalTransactionId: "3" }],
  ])("grants with %s", async (_name, ids) => {
    const { refund } = await buyAndRefund(payer);

    await server.postTransaction(payer, createLaterVersion(refund, ids));

    expect(await getOwnedProductIds(payer)).toEqual([PRO]);
  });

  test("grants to the account that paid the second time", async () => {
    const { refund } = await buyAndRefund(payer);
    const repurchase = { ...createRepurchase(refund), appAccountToken: otherUser.id };

    await server.postNotification("ONE_TIME_CHARGE", repurchase);

    expect(await getOwnedProductIds(otherUser)).toEqual([PRO]);
  });

  test("does not make the proof from before the refund valid again", async () => {
    const { transaction, refund } = await buyAndRefund(payer);
    await server.postTransaction(payer, createLaterVersion(refund, { transactionId: "2" }));

    await server.postTransaction(otherUser, transaction, { intent: "restore" });

    expect(await getOwnedProductIds(payer)).toEqual([PRO]);
  });
});

describe("the notification endpoint", () => {
  test.each([
    ["CONSUMPTION_REQUEST", PRO],
    ["A_FUTURE_TYPE", PRO],
    ["ONE_TIME_CHARGE", "unlatch.pack.unknown"],
  ])("responds 200 to %s for %s and grants nothing", async (notificationType, productId) => {
    const transaction = createTransaction({ productId, appAccountToken: payer.id });

    const response = await server.postNotification(notificationType, transaction);

    expect(response.statusCode).toBe(200);
    expect(await getOwnedProductIds(payer)).toEqual([]);
  });

  test("refuses a notification signed under another root", async () => {
    const { signNotification } = createStoreSigner(await generateCertificateChain());
    const jws = await signNotification({ notificationType: "TEST", signedDate: WEDNESDAY_NOON_MS });

    expect((await server.postSignedNotification(jws)).statusCode).toBe(400);
  });

  test("refuses a nested transaction of another app", async () => {
    const transaction = createTransaction({ bundleId: "com.example.other" });

    expect((await server.postNotification("REFUND", transaction)).statusCode).toBe(400);
  });
});
