import { randomBytes } from "node:crypto";
import { expect, test, onTestFinished } from "vitest";
import { dropDatabase, ensureDatabase } from "../database/postgres";
import { loadDevClock } from "./devClock";

test("keeps skipped time across a restart", async () => {
  const databaseName = `unlatch_test_${randomBytes(6).toString("hex")}`;
  const databaseUrl = await ensureDatabase(databaseName);
  onTestFinished(() => dropDatabase(databaseName));
  const clock = await loadDevClock(databaseUrl);
  await clock.skipTime(1000);
  await clock.skipTime(500);

  const restartedClock = await loadDevClock(databaseUrl);

  expect(restartedClock.getOffsetMs()).toBe(1500);
});
