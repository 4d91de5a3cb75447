import { issueToken } from "@unlatch/backend/features/auth/tokens";
import { sessions } from "@unlatch/backend/features/sessions/tables";
import { millisecondsInDay } from "date-fns/constants";
import { afterAll, beforeAll, expect, test } from "vitest";
import { startTestServer, type TestServer } from "../../test/support/testServer";
import { SIMULATED_FRIEND } from "../friends/demoPeople";
import { seedDemoData } from "./seedDemoData";

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  await seedDemoData(server.context, "UTC");
});

afterAll(() => server.close());

async function seedAfterDays(dayCount: number) {
  server.clock.timeMs += dayCount * millisecondsInDay;
  const userId = await seedDemoData(server.context, "UTC");
  return server.createClient(await issueToken(server.context.db, userId, server.clock.timeMs));
}

test("adds no session when it runs again on the same day", async () => {
  const sessionCount = await server.context.db.$count(sessions);

  await seedAfterDays(0);

  expect(await server.context.db.$count(sessions)).toBe(sessionCount);
});

test("gives the demo account a current streak on a later day", async () => {
  const demo = await seedAfterDays(14);

  const response = await demo.sendRequest("GET", "/me");

  expect(response.json().currentStreak).toBe(5);
});

test("gives friends weekly XP in a later week", async () => {
  const demo = await seedAfterDays(14);

  const response = await demo.sendRequest("GET", "/board/week");

  const entries: { displayName: string; xp: number }[] = response.json().entries;
  const friend = entries.find(({ displayName }) => displayName === SIMULATED_FRIEND.displayName);
  expect(friend?.xp).toBeGreaterThan(0);
});
