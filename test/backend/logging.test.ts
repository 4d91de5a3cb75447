import { sql } from "drizzle-orm";
import { afterAll, beforeEach, expect, test } from "vitest";
import { z } from "zod";
import { startTestServer } from "../support/testServer";

const SENSITIVE_VALUE = "sensitive\n    at sensitive@example.com";

let logOutput = "";
const server = await startTestServer({
  logLevel: "info",
  logStream: { write: (line) => (logOutput += line) },
});
const { db } = server.context;
server.app.get("/errors/drizzle", async () => db.execute(sql`select ${SENSITIVE_VALUE}::uuid`));
server.app.get("/errors/pg", () => db.$client.query("select $1::uuid", [SENSITIVE_VALUE]));
server.app.get("/errors/json", async () => JSON.parse(SENSITIVE_VALUE));
server.app.get("/errors/zod", async () => z.strictObject({}).parse({ [SENSITIVE_VALUE]: 1 }));
afterAll(server.close);
beforeEach(() => {
  logOutput = "";
});

test("a sign-up logs no email, password, code, token or IP address", async () => {
  const credentials = { email: "sam@example.com", password: "correct horse" };
  const { sendRequest } = server.createClient();
  await sendRequest("POST", "/auth/code", credentials);
  const code = server.getLatestCode();
  const { token } = (await sendRequest("POST", "/auth/register", { ...credentials, code })).json();
  await server.createClient(token).sendRequest("GET", "/me");

  expect(logOutput).toContain('"route":"/auth/register"');
  for (const value of [credentials.email, credentials.password, `"${code}`, token, "127.0.0.1"]) {
    expect(logOutput).not.toContain(value);
  }
});

test.each([
  "/friends/sensitive",
  "/people?username=sensitive",
  "/sensitive",
  "/friends/sensitive%E0%A4%A",
])("the URL %s is not logged", async (url) => {
  const user = await server.addUser();

  await user.sendRequest("GET", url);

  expect(logOutput).toContain('"method":"GET"');
  expect(logOutput).not.toContain("sensitive");
});

test.each([
  ["drizzle", "22P02"],
  ["pg", "22P02"],
  ["json", "SyntaxError"],
  ["zod", "ZodError"],
])("a %s error is logged as %s without the value that caused it", async (source, expected) => {
  await server.createClient().sendRequest("GET", `/errors/${source}`);

  expect(logOutput).toContain(expected);
  expect(logOutput).not.toContain("sensitive");
});
