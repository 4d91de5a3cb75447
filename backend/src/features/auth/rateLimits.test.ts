import { afterAll, expect, test } from "vitest";
import { startTestServer } from "../../../../test/support/testServer";
import { createRateLimiter } from "../../common/rateLimiter";
import { AUTH_RATE_LIMITS } from "./rateLimits";

const PROXY_IP = "192.0.2.1";
const PASSWORD = "correct horse";

const server = await startTestServer({ trustedProxies: PROXY_IP });
const { sendRequest } = server.createClient();
afterAll(server.close);

async function submitNewPassword(url: string, email: string) {
  await sendRequest("POST", "/auth/code", { email });
  return sendRequest("POST", url, { email, password: PASSWORD, code: server.getLatestCode() });
}

async function repeatRequest(count: number, url: string, payload: object) {
  for (let index = 0; index < count; index++) await sendRequest("POST", url, payload);
}

async function getLoginStatus(email: string) {
  return (await sendRequest("POST", "/auth/login", { email, password: PASSWORD })).statusCode;
}

async function failLogins(count: number, email: string, remoteAddress: string) {
  const payload = { email, password: "wrong" };
  for (let index = 0; index < count; index++) {
    await server.app.inject({ method: "POST", url: "/auth/login", payload, remoteAddress });
  }
}

test("50 sign-ups from one IP address succeed", async () => {
  for (let index = 0; index < 50; index++) {
    const response = await submitNewPassword("/auth/register", `member${index}@example.com`);
    expect(response.statusCode).toBe(200);
  }
});

test("the sixth code for one email gets a 429 with Retry-After", async () => {
  const payload = { email: "codes@example.com" };
  await repeatRequest(5, "/auth/code", payload);

  const response = await sendRequest("POST", "/auth/code", payload);

  expect(response.statusCode).toBe(429);
  expect(Number(response.headers["retry-after"])).toBeGreaterThan(0);
});

test("ten wrong passwords block login until the password is reset", async () => {
  const email = "guessed@example.com";
  await submitNewPassword("/auth/register", email);

  await repeatRequest(10, "/auth/login", { email, password: "wrong" });
  expect(await getLoginStatus(email)).toBe(429);

  await submitNewPassword("/auth/reset", email);
  expect(await getLoginStatus(email)).toBe(200);
});

test("wrong passwords from another IP address do not lock the owner out", async () => {
  const email = "owner@example.com";
  await submitNewPassword("/auth/register", email);

  await failLogins(AUTH_RATE_LIMITS.loginsPerEmail.points, email, "198.51.100.9");

  expect(await getLoginStatus(email)).toBe(200);
});

test("the limit per email applies to every IP address", async () => {
  const email = "distributed@example.com";
  await submitNewPassword("/auth/register", email);
  const limit = AUTH_RATE_LIMITS.loginsPerEmail;
  await createRateLimiter(server.context, limit).consumePoints(email, limit.points - 1);

  await failLogins(1, email, "198.51.100.10");

  expect(await getLoginStatus(email)).toBe(429);
});

test("successful logins do not count against the email's limit", async () => {
  const email = "regular@example.com";
  await submitNewPassword("/auth/register", email);

  await repeatRequest(10, "/auth/login", { email, password: PASSWORD });

  expect(await getLoginStatus(email)).toBe(200);
});

test.each([
  { peer: "a trusted proxy", remoteAddress: PROXY_IP, clientIp: "198.51.100.1", expected: 429 },
  { peer: "another peer", remoteAddress: "192.0.2.2", clientIp: "198.51.100.2", expected: 202 },
])("$peer that forwards a limited IP address gets a $expected", async (testCase) => {
  const limit = AUTH_RATE_LIMITS.codesPerIp;
  await createRateLimiter(server.context, limit).consumePoints(testCase.clientIp, limit.points);

  const response = await server.app.inject({
    method: "POST",
    url: "/auth/code",
    payload: { email: "proxied@example.com" },
    remoteAddress: testCase.remoteAddress,
    headers: { "x-forwarded-for": testCase.clientIp },
  });

  expect(response.statusCode).toBe(testCase.expected);
});
