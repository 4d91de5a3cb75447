import { millisecondsInMinute } from "date-fns/constants";
import Fastify from "fastify";
import { decodeJwt, UnsecuredJWT, type JWTPayload } from "jose";
import { randomUUID } from "node:crypto";
import { afterAll, beforeEach, expect, onTestFinished, test } from "vitest";
import { createAppleAuthServer } from "../../../../../dev/apple/appleAuthServer";
import { startTestServer, WEDNESDAY_NOON_MS } from "../../../../../test/support/testServer";
import { appleRefreshTokens } from "../tables";

const POLL_OPTIONS = { timeout: 20_000 };

const clock = { timeMs: WEDNESDAY_NOON_MS, getTimeMs: () => clock.timeMs };
const outage = { isActive: false, requestCount: 0 };
const apple = createAppleAuthServer(clock);
const appleApp = Fastify().register(apple.routes);
appleApp.addHook("onRequest", async (_request, reply) => {
  if (!outage.isActive) return;
  outage.requestCount++;
  return reply.status(503).send();
});
const appleUrl = await appleApp.listen({ host: "127.0.0.1", port: 0 });

const server = await startTestServer({
  clock,
  appleAuth: apple.createClient(appleUrl),
  logLevel: "silent",
});
const { sendRequest } = server.createClient();
afterAll(() => server.close().then(() => appleApp.close()));
beforeEach(() => {
  Object.assign(outage, { isActive: false, requestCount: 0 });
});

async function createCredential(claims: JWTPayload = {}) {
  const nonce: string = (await sendRequest("POST", "/auth/apple/nonce")).json().nonce;
  return { nonce, ...(await apple.issueCredential({ sub: randomUUID(), nonce, ...claims })) };
}

const sendSignIn = (credential: object) => sendRequest("POST", "/auth/apple", credential);

async function createAppleAccount() {
  const { token } = (await sendSignIn(await createCredential())).json();
  return { ...server.createClient(token), refreshToken: [...apple.activeRefreshTokens].at(-1)! };
}

test("concurrent sign-ins of one subject share one account", async () => {
  const sub = randomUUID();
  const credentials = [await createCredential({ sub }), await createCredential({ sub })];

  const responses = await Promise.all(credentials.map(sendSignIn));

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200]);
  expect(new Set(responses.map((response) => response.json().userId)).size).toBe(1);
});

test("an email claim does not open the password account with that email", async () => {
  const email = "sam@example.com";
  await sendRequest("POST", "/auth/code", { email });
  const payload = { email, password: "correct horse", code: server.getLatestCode() };
  const registration = await sendRequest("POST", "/auth/register", payload);

  const response = await sendSignIn(await createCredential({ email, email_verified: "false" }));

  expect(response.statusCode).toBe(200);
  expect(response.json().userId).not.toBe(registration.json().userId);
});

test.each([
  ["another issuer", { iss: "https://example.com" }],
  ["another audience", { aud: "com.example.other" }],
  ["a past expiry", { exp: WEDNESDAY_NOON_MS / 1000 - 1 }],
  ["no expiry", { exp: undefined }],
  ["another nonce", { nonce: "other" }],
  ["no nonce", { nonce: undefined }],
])("an identity token with %s gets a 401", async (_name, claims) => {
  expect((await sendSignIn(await createCredential(claims))).statusCode).toBe(401);
});

async function signWithOtherKey(claims: JWTPayload & { sub: string }) {
  return (await createAppleAuthServer(clock).issueCredential(claims)).identityToken;
}

test.each([
  ["signed by another key", signWithOtherKey],
  ["without a signature", async (claims: JWTPayload) => new UnsecuredJWT(claims).encode()],
  ["that is not a JWT", async () => "a.b.c"],
])("an identity token %s gets a 401", async (_name, forgeToken) => {
  const credential = await createCredential();
  const identityToken = await forgeToken(decodeJwt(credential.identityToken));

  expect((await sendSignIn({ ...credential, identityToken })).statusCode).toBe(401);
});

test("a nonce works once", async () => {
  const { nonce, ...tokens } = await createCredential();
  await sendSignIn({ nonce, ...tokens });

  const newTokens = await apple.issueCredential({ sub: randomUUID(), nonce });

  expect((await sendSignIn({ nonce, ...newTokens })).statusCode).toBe(401);
});

test("a nonce expires after ten minutes", async () => {
  const { nonce } = await createCredential();
  clock.timeMs += 10 * millisecondsInMinute;

  const tokens = await apple.issueCredential({ sub: randomUUID(), nonce });

  expect((await sendSignIn({ nonce, ...tokens })).statusCode).toBe(401);
});

test("an unknown authorization code gets a 401", async () => {
  const credential = { ...(await createCredential()), authorizationCode: "unknown" };

  expect((await sendSignIn(credential)).statusCode).toBe(401);
});

test("another subject's authorization code gets a 401", async () => {
  const { authorizationCode } = await createCredential();
  const credential = { ...(await createCredential()), authorizationCode };

  expect((await sendSignIn(credential)).statusCode).toBe(401);
});

test("sign-in gets a 503 while Apple is unavailable", async () => {
  outage.isActive = true;

  expect((await sendSignIn(await createCredential())).statusCode).toBe(503);
});

test("sign-in gets a 503 on a server without Apple settings", async () => {
  const otherServer = await startTestServer({ logLevel: "silent" });
  onTestFinished(otherServer.close);

  const response = await otherServer
    .createClient()
    .sendRequest("POST", "/auth/apple", await createCredential());

  expect([response.statusCode, response.json().code]).toEqual([
    503,
    "apple_sign_in_not_configured",
  ]);
});

test("the refresh token is stored encrypted", async () => {
  const { refreshToken } = await createAppleAccount();

  const rows = await server.context.db.select().from(appleRefreshTokens);

  expect(rows).not.toEqual([]);
  expect(JSON.stringify(rows)).not.toContain(refreshToken);
});

test("deleting an account revokes its refresh token only", async () => {
  const [account, otherAccount] = [await createAppleAccount(), await createAppleAccount()];

  await account.sendRequest("DELETE", "/me");

  await expect
    .poll(() => apple.activeRefreshTokens, POLL_OPTIONS)
    .not.toContain(account.refreshToken);
  expect(apple.activeRefreshTokens).toContain(otherAccount.refreshToken);
});

test("a scheduled job revokes the token of an account deleted during an outage", async () => {
  const account = await createAppleAccount();
  outage.isActive = true;
  expect((await account.sendRequest("DELETE", "/me")).statusCode).toBe(204);
  await expect.poll(() => outage.requestCount, POLL_OPTIONS).toBeGreaterThan(0);

  outage.isActive = false;
  const { jobs } = server.context;
  for (const { name } of await jobs.getSchedules()) await jobs.send(name, {});

  await expect
    .poll(() => apple.activeRefreshTokens, POLL_OPTIONS)
    .not.toContain(account.refreshToken);
});
