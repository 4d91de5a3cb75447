import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { randomUUID } from "node:crypto";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { startTestServer } from "../../../../test/support/testServer";
import { accessTokens, passwordCredentials, verificationCodes } from "./tables";

const PASSWORD = "correct horse";

const server = await startTestServer();
const { sendRequest } = server.createClient();
afterAll(server.close);

let email: string;
beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

async function requestCode() {
  await sendRequest("POST", "/auth/code", { email });
  return server.getLatestCode();
}

const getWrongCode = (code: string) => (code === "000000" ? "111111" : "000000");
const sendRegistration = (code: string) =>
  sendRequest("POST", "/auth/register", { email, password: PASSWORD, code });
const sendReset = (code: string) =>
  sendRequest("POST", "/auth/reset", { email, password: "new password", code });
const sendLogin = (password: string) => sendRequest("POST", "/auth/login", { email, password });

async function createAccount(): Promise<string> {
  return (await sendRegistration(await requestCode())).json().token;
}

async function getProfileStatus(token: string) {
  return (await server.createClient(token).sendRequest("GET", "/me")).statusCode;
}

describe("registration", () => {
  test("returns the token of an account that is not onboarded", async () => {
    const token = await createAccount();

    const response = await server.createClient(token).sendRequest("GET", "/me");
    expect(response.json().onboarded).toBe(false);
  });

  test("stores no code, password or token in plain text", async () => {
    const token = await createAccount();
    const code = await requestCode();

    const tables = [accessTokens, passwordCredentials, verificationCodes];
    const rows = await Promise.all(tables.map((table) => server.context.db.select().from(table)));
    for (const secret of [token, code, PASSWORD])
      expect(JSON.stringify(rows)).not.toContain(secret);
  });

  test("of a taken email gets a 409 and leaves the code usable for a reset", async () => {
    await createAccount();
    const code = await requestCode();

    expect((await sendRegistration(code)).statusCode).toBe(409);
    expect((await sendReset(code)).statusCode).toBe(200);
  });
});

describe("a code", () => {
  test.each([
    [10 * millisecondsInMinute - 1, 200],
    [10 * millisecondsInMinute, 400],
  ])("used after %i ms gets a %i", async (elapsedMs, expectedStatus) => {
    const code = await requestCode();
    server.clock.timeMs += elapsedMs;

    expect((await sendRegistration(code)).statusCode).toBe(expectedStatus);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])("used after %i concurrent wrong attempts gets a %i", async (length, expectedStatus) => {
    const code = await requestCode();
    await Promise.all(Array.from({ length }, () => sendRegistration(getWrongCode(code))));

    expect((await sendRegistration(code)).statusCode).toBe(expectedStatus);
  });

  test("works for one of five concurrent requests", async () => {
    await createAccount();
    const code = await requestCode();

    const responses = await Promise.all(Array.from({ length: 5 }, () => sendReset(code)));

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 400, 400, 400, 400]);
  });

  test("is rejected for another email", async () => {
    const code = await requestCode();
    email = "other@example.com";

    expect((await sendRegistration(code)).json()).toMatchObject({ field: "code" });
  });
});

describe("login", () => {
  test("ignores the case and padding of the email", async () => {
    await createAccount();
    email = ` ${email.toUpperCase()} `;

    expect((await sendLogin(PASSWORD)).statusCode).toBe(200);
  });

  test("takes the password exactly as typed", async () => {
    await createAccount();

    expect((await sendLogin(`${PASSWORD} `)).statusCode).toBe(401);
  });
});

describe("a reset", () => {
  test("replaces the password", async () => {
    await createAccount();
    await sendReset(await requestCode());

    expect((await sendLogin(PASSWORD)).statusCode).toBe(401);
    expect((await sendLogin("new password")).statusCode).toBe(200);
  });

  test("revokes the tokens of other phones", async () => {
    const oldToken = await createAccount();
    const response = await sendReset(await requestCode());

    expect(await getProfileStatus(oldToken)).toBe(401);
    expect(await getProfileStatus(response.json().token)).toBe(200);
  });
});

test.each([
  ["code request", () => sendRequest("POST", "/auth/code", { email })],
  ["registration", () => sendRegistration("000000")],
  ["reset", () => sendReset("000000")],
  ["login", () => sendLogin("wrong password")],
])(
  "a stranger's %s gets the same response with and without an account",
  async (_name, sendProbe) => {
    const before = await sendProbe();
    await createAccount();
    const after = await sendProbe();

    expect([after.statusCode, after.body]).toEqual([before.statusCode, before.body]);
  },
);

describe("a token", () => {
  test("is revoked by its own logout only", async () => {
    const token = await createAccount();
    const otherToken = (await sendLogin(PASSWORD)).json().token;
    await server.createClient(token).sendRequest("POST", "/auth/logout");

    expect(await getProfileStatus(token)).toBe(401);
    expect(await getProfileStatus(otherToken)).toBe(200);
  });

  test("expires 365 days after its last use", async () => {
    const token = await createAccount();

    const statuses = [];
    for (const idleDays of [364, 364, 365]) {
      server.clock.timeMs += idleDays * millisecondsInDay;
      statuses.push(await getProfileStatus(token));
    }

    expect(statuses).toEqual([200, 200, 401]);
  });
});
