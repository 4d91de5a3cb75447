import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { randomUUID } from "node:crypto";
import { rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, test, vi } from "vitest";
import { generateCertificateChain } from "../../dev/store/certificateChain";
import { createStoreSigner } from "../../dev/store/signer";
import { createDeployment, POLL_OPTIONS, type Instance } from "./deployment";

const USER_COUNT = 4;
const ROUND_COUNT = 30;
// One hour, the daily goal and a one-day streak.
const SESSION_XP = 60 + 20 + 5;

const { database, spawnInstance, registerAccount, close } = await createDeployment();
const signer = createStoreSigner(await generateCertificateChain());
const settings = {
  DATABASE_POOL_SIZE: "3",
  APPLE_BUNDLE_ID: signer.appStore.bundleId,
  APPLE_APP_ID: String(signer.appStore.appId),
  APPLE_ROOT_CA_FILE: join(tmpdir(), `unlatch-root-${randomUUID()}.der`),
};
await writeFile(settings.APPLE_ROOT_CA_FILE, signer.appStore.rootCertificate.raw);
afterAll(() => Promise.all([close(), rm(settings.APPLE_ROOT_CA_FILE)]));

function createUpload(round: number) {
  const startMs = Date.now() - 3 * (ROUND_COUNT - round) * millisecondsInDay;
  const times = { startAt: new Date(startMs), endAt: new Date(startMs + millisecondsInHour) };
  const fields = { status: "ended", source: "geofence", timezone: "UTC", goalMin: 30 };
  return { sessions: [{ id: randomUUID(), ...times, ...fields }] };
}

async function createPurchase() {
  const purchase = { productId: "unlatch.pro", transactionId: randomUUID() };
  const proof = await signer.signTransaction({
    ...purchase,
    originalTransactionId: purchase.transactionId,
    purchaseDate: Date.now(),
    signedDate: Date.now(),
  });
  return { ...purchase, proof, store: "apple", intent: "buy" };
}

/** Sends to `instances` in turn, and retries a request only until it is acknowledged. */
function createLoadBalancer(instances: Instance[]) {
  const statuses: number[] = [];
  let requestCount = 0;

  function postWithRetry(path: string, body: object, token: string) {
    return vi.waitFor(async () => {
      const instance = instances[requestCount++ % instances.length]!;
      const { status } = await instance.sendRequest("POST", path, body, token);
      statuses.push(status);
      expect(status).toBe(200);
    }, POLL_OPTIONS);
  }

  return { statuses, postWithRetry };
}

function terminateConnections() {
  return database.query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
}

test("no acknowledged write is lost or doubled by a killed instance and cut connections", async () => {
  const instances = [spawnInstance(settings), spawnInstance(settings)];
  const tokens: string[] = [];
  for (let index = 0; index < USER_COUNT; index++) {
    tokens.push(await registerAccount(instances[index % 2]!, `user${index}@example.com`));
  }
  const { statuses, postWithRetry } = createLoadBalancer(instances);

  let completedRoundCount = 0;
  async function runUserRounds(token: string) {
    for (let round = 0; round < ROUND_COUNT; round++) {
      await postWithRetry("/sessions", createUpload(round), token);
      await postWithRetry("/purchases", await createPurchase(), token);
      // The other users have requests in progress when each fault occurs.
      completedRoundCount++;
      if (completedRoundCount === 42) instances.pop()!.child.kill("SIGKILL");
      if (completedRoundCount % 5 === 0) await terminateConnections();
    }
  }
  await Promise.all(tokens.map(runUserRounds));

  const { rows } = await database.query(`select
    (select count(*)::int from sessions where user_id = users.id) as "sessionCount",
    (select count(*)::int from purchases where user_id = users.id) as "purchaseCount",
    (select total_xp from user_progress where user_id = users.id) as "totalXp",
    (select sum(xp)::int from weekly_scores where user_id = users.id) as "weeklyXpSum"
    from users`);
  const totalXp = ROUND_COUNT * SESSION_XP;
  const expected = {
    sessionCount: ROUND_COUNT,
    purchaseCount: ROUND_COUNT,
    totalXp,
    weeklyXpSum: totalXp,
  };
  expect(rows).toEqual(Array(USER_COUNT).fill(expected));
  expect(new Set(statuses)).toEqual(new Set([200, 503]));
});
