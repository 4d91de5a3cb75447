import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { startTestServer, type TestServer, type TestUser } from "../../support/testServer";
import { hashPhoneNumber } from "./socialFixtures";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Returns how many requests are answered before the first 429. */
async function countAllowedRequests(sendRequest: () => ReturnType<TestUser["sendRequest"]>) {
  let requestCount = 0;
  while (requestCount < 1000 && (await sendRequest()).statusCode !== 429) requestCount += 1;
  return requestCount;
}

function matchNumbers(user: TestUser, numberCount: number) {
  const phoneHashes = Array.from({ length: numberCount }, (_, index) =>
    hashPhoneNumber(`+1${index}`),
  );
  return user.sendRequest("POST", "/contacts/match", { phoneHashes });
}

describe("rate limits", () => {
  test("allow 100 searches", async () => {
    const user = await server.addUser();
    expect(await countAllowedRequests(() => user.sendRequest("GET", "/people?username=abc"))).toBe(
      100,
    );
  });

  test("allow 300 friend requests, failed ones included", async () => {
    const user = await server.addUser();
    const sendUnknownCode = () =>
      user.sendRequest("POST", "/friends/requests", { inviteCode: "00000000" });
    expect(await countAllowedRequests(sendUnknownCode)).toBe(300);
  });

  test("allow 20,000 phone numbers", async () => {
    const user = await server.addUser();
    expect(await countAllowedRequests(() => matchNumbers(user, 1000))).toBe(20);
  });

  test("count phone numbers, not requests", async () => {
    const user = await server.addUser();
    expect(await countAllowedRequests(() => matchNumbers(user, 500))).toBe(40);
  });
});
