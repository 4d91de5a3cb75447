import { afterAll, expect, test } from "vitest";
import { createDeployment, POLL_OPTIONS, UNDELIVERABLE_EMAIL } from "./deployment";

const { database, inbox, settings, spawnInstance, registerAccount, close } =
  await createDeployment();
afterAll(close);

test("an account registers with a code sent by SMTP", async () => {
  const instance = spawnInstance();

  const token = await registerAccount(instance, "sam@example.com");

  expect(inbox.at(-1)).toMatchObject({
    from: { value: [{ address: "hello@example.com" }] },
    to: { text: "sam@example.com" },
  });
  expect((await instance.sendRequest("GET", "/me", undefined, token)).status).toBe(200);
});

test("a recipient that the SMTP server refuses gets a 503 and is not logged", async () => {
  const instance = spawnInstance();

  const response = await instance.sendRequest("POST", "/auth/code", { email: UNDELIVERABLE_EMAIL });

  expect(response.status).toBe(503);
  await expect.poll(instance.getOutput, POLL_OPTIONS).toContain("SMTP delivery failed");
  expect(instance.getOutput()).not.toContain(UNDELIVERABLE_EMAIL);
});

test("a failed SMTP connection is logged with its cause", async () => {
  // The test's SMTP server has no TLS, so the handshake fails.
  const instance = spawnInstance({ SMTP_URL: settings.SMTP_URL.replace("smtp:", "smtps:") });

  await instance.sendRequest("POST", "/auth/code", { email: "handshake@example.com" });

  await expect.poll(instance.getOutput, POLL_OPTIONS).toContain("SSL routines");
});

test("DATABASE_URL can name its host in the query, as for a Unix socket", async () => {
  const url = new URL(settings.DATABASE_URL);
  url.searchParams.set("host", url.hostname);
  url.searchParams.set("port", url.port);
  const instance = spawnInstance({ DATABASE_URL: url.href.replace(`${url.host}/`, "/") });

  expect((await instance.sendRequest("GET", "/health")).status).toBe(200);
});

test("SIGTERM lets a request in progress finish, then exits with code 0", async () => {
  const instance = spawnInstance();
  await instance.sendRequest("GET", "/health");
  await database.query("begin; lock table verification_codes");
  const response = instance.sendRequest("POST", "/auth/code", { email: "late@example.com" });
  await expect.poll(instance.getOutput, POLL_OPTIONS).toContain("/auth/code");

  instance.child.kill("SIGTERM");
  await expect.poll(instance.getOutput, POLL_OPTIONS).toContain("Shutting down");
  await database.query("commit");

  expect((await response).status).toBe(202);
  expect(await instance.exitCode).toBe(0);
});

test.each([
  ["DATABASE_URL", ""],
  ["SMTP_URL", "https://example.com"],
  ["MAIL_FROM", "Unlatch"],
  ["APP_SECRET", "x".repeat(31)],
  ["PORT", "http"],
  ["TRUSTED_PROXIES", "true"],
  ["APPLE_SIGN_IN_KEY_FILE", "missing.p8"],
  ["APPLE_ROOT_CA_FILE", "missing.der"],
])("%s=%j stops the start with one line that names it", async (name, value) => {
  const instance = spawnInstance({ [name]: value });

  expect(await instance.exitCode).toBe(1);
  expect(instance.getOutput().trim().split("\n")).toEqual([expect.stringContaining(name)]);
});
