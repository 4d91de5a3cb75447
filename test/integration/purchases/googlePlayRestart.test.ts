import { createServer } from "@unlatch/backend/createServer";
import { beforeAll, expect, onTestFinished, test, vi } from "vitest";
import { getOwnedProductIds, PRO } from "../../support/appStore";
import { startGooglePlayServer, type GooglePlayServer } from "../../support/googlePlayServer";
import { startTestServer, type TestServer } from "../../support/testServer";

const JOB_TIMEOUT = { timeout: 30_000 };

/** Owns the database. It has no Google Play settings, so it runs none of the jobs under test. */
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ logLevel: "silent" });
  return server.close;
});

async function startBackend(google: GooglePlayServer) {
  const { app } = await createServer({ ...server.context, googlePlay: google.settings });
  onTestFinished(() => app.close());
  await app.ready();
  return { app };
}

test.each([
  ["get", 503],
  ["acknowledge", 503],
  ["acknowledge", "timeout"],
] as const)("retries %s after a %s, across a restart", async (endpoint, failure) => {
  const google = await startGooglePlayServer(server.clock);
  onTestFinished(google.close);
  const payer = await server.addUser();
  const purchase = google.addPurchase({ accountId: payer.id });
  google.failures.set(endpoint, failure);
  const { app } = await startBackend(google);
  await app.inject({
    method: "POST",
    url: "/purchases",
    headers: { authorization: `Bearer ${payer.token}` },
    body: {
      store: "google",
      productId: PRO,
      transactionId: "1",
      proof: purchase.token,
      intent: "buy",
    },
  });
  await vi.waitUntil(() => google.requestLog.includes(endpoint), JOB_TIMEOUT);
  await app.close();

  google.failures.clear();
  await startBackend(google);

  await vi.waitUntil(() => purchase.isAcknowledged, JOB_TIMEOUT);
  expect(await getOwnedProductIds(payer)).toEqual([PRO]);
});
