import { millisecondsInHour } from "date-fns/constants";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import {
  createLaterVersion,
  createRefund,
  createTransaction,
  getOwnedProductIds,
  PRO,
  startAppStoreServer,
  type AppStoreServer,
} from "../../support/appStore";
import type { TestUser } from "../../support/testServer";
import { createRepurchase } from "./repurchase";

let server: AppStoreServer;
let payer: TestUser;

beforeAll(async () => {
  server = await startAppStoreServer();
  return server.close;
});

beforeEach(async () => {
  payer = await server.addUser();
});

describe("a refund that is signed after the repurchase", () => {
  function createReports() {
    const transaction = createTransaction();
    const refund = createRefund(transaction);
    const lateRefund = { ...refund, signedDate: refund.signedDate + millisecondsInHour };
    return { transaction, lateRefund, repurchase: createRepurchase(refund) };
  }

  test("does not revoke the repurchase", async () => {
    const { transaction, lateRefund, repurchase } = createReports();
    await server.postTransaction(payer, transaction);
    await server.postTransaction(payer, repurchase);

    await server.postNotification("REFUND", lateRefund);

    expect(await getOwnedProductIds(payer)).toEqual([PRO]);
  });

  test("does not block a repurchase that is posted later", async () => {
    const { lateRefund, repurchase } = createReports();
    await server.postNotification("REFUND", lateRefund);

    await server.postTransaction(payer, repurchase);

    expect(await getOwnedProductIds(payer)).toEqual([PRO]);
  });

  test("does not hide the refund of the repurchase", async () => {
    const { lateRefund, repurchase } = createReports();
    await server.postNotification("REFUND", createRefund(repurchase));
    await server.postNotification("REFUND", lateRefund);

    await server.postTransaction(payer, repurchase);

    expect(await getOwnedProductIds(payer)).toEqual([]);
  });
});

describe("a restored transaction with its own id", () => {
  test("is revoked by the refund of the original", async () => {
    const transaction = createTransaction();
    const purchaseDate = transaction.purchaseDate + 1000;
    const restored = createLaterVersion(transaction, { transactionId: "2", purchaseDate });
    await server.postTransaction(payer, restored, { intent: "restore" });

    await server.postNotification("REFUND", createRefund(createLaterVersion(transaction)));

    expect(await getOwnedProductIds(payer)).toEqual([]);
  });

  test("keeps its owner when a sync arrives ahead of REFUND_REVERSED", async () => {
    const owner = await server.addUser();
    const transaction = createTransaction({ appAccountToken: payer.id });
    const refund = createRefund(transaction);
    await server.postTransaction(owner, transaction, { intent: "restore" });
    await server.postNotification("REFUND", refund);

    const reinstated = createLaterVersion(refund, { transactionId: "2" });
    await server.postTransaction(owner, reinstated, { intent: "sync" });

    expect(await getOwnedProductIds(owner)).toEqual([PRO]);
  });
});

test("a purchase, its refund and the reversal grant when they arrive in reverse order", async () => {
  const transaction = createTransaction();
  const refund = createRefund(transaction);
  await server.postNotification("REFUND_REVERSED", createLaterVersion(refund));
  await server.postNotification("REFUND", refund);

  await server.postTransaction(payer, transaction);

  expect(await getOwnedProductIds(payer)).toEqual([PRO]);
});
