import { simpleParser, type ParsedMail } from "mailparser";
import { execFileSync, spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { rm } from "node:fs/promises";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import pg from "pg";
import { SMTPServer } from "smtp-server";
import { onTestFinished, vi } from "vitest";
import { dropDatabase, ensureDatabase } from "../../dev/database/postgres";

const BACKEND_DIRECTORY = fileURLToPath(new URL("../../backend", import.meta.url));

export const UNDELIVERABLE_EMAIL = "undeliverable@example.com";
export const POLL_OPTIONS = { timeout: 30_000 };

export type Instance = ReturnType<typeof spawnBundle>;

async function startSmtpServer() {
  const inbox: ParsedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(address === UNDELIVERABLE_EMAIL ? new Error(`No mailbox ${address}`) : null),
    async onData(stream, _session, done) {
      inbox.push(await simpleParser(stream));
      done();
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  const { port } = smtp.server.address() as AddressInfo;
  return { url: `smtp://127.0.0.1:${port}`, inbox, close: () => smtp.close() };
}

/** Starts a process that is killed when the current test ends. */
function spawnBundle(bundlePath: string, env: Record<string, string | undefined>) {
  const child = spawn(process.execPath, [bundlePath], { env: { ...process.env, ...env } });
  const exitCode = once(child, "close").then(([code]) => code);
  onTestFinished(async () => {
    child.kill("SIGKILL");
    await exitCode;
  });
  let output = "";
  child.stdout.on("data", (chunk) => (output += chunk));
  child.stderr.on("data", (chunk) => (output += chunk));

  function getBaseUrl() {
    const baseUrl = output.match(/listening at (http:[^"]+)/)?.[1];
    if (!baseUrl) throw new Error(`The server is not listening. Output: ${output}`);
    return baseUrl;
  }

  async function sendRequest(method: string, path: string, body?: object, token?: string) {
    return fetch(`${await vi.waitFor(getBaseUrl, POLL_OPTIONS)}${path}`, {
      method,
      body: JSON.stringify(body),
      headers: {
        ...(body && { "Content-Type": "application/json" }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
    });
  }

  return { child, exitCode, getOutput: () => output, sendRequest };
}

/** Builds the production bundle and gives it an empty database and an SMTP server. */
export async function createDeployment() {
  const databaseName = `unlatch_test_${randomBytes(6).toString("hex")}`;
  // Test files run in parallel, so each one builds to its own path.
  const bundlePath = join(BACKEND_DIRECTORY, "dist", `${databaseName}.js`);
  execFileSync(process.execPath, ["build.js", bundlePath], {
    cwd: BACKEND_DIRECTORY,
    stdio: "pipe",
  });
  const smtp = await startSmtpServer();
  const settings = {
    DATABASE_URL: await ensureDatabase(databaseName),
    SMTP_URL: smtp.url,
    MAIL_FROM: "Unlatch <hello@example.com>",
    APP_SECRET: randomBytes(32).toString("hex"),
    HOST: "127.0.0.1",
    PORT: "0",
  };
  const database = new pg.Client(settings.DATABASE_URL);
  await database.connect();

  return {
    database,
    inbox: smtp.inbox,
    settings,
    spawnInstance: (overrides: Record<string, string> = {}) =>
      spawnBundle(bundlePath, { ...settings, ...overrides }),
    /** Returns the new account's token. */
    async registerAccount({ sendRequest }: Instance, email: string): Promise<string> {
      await sendRequest("POST", "/auth/code", { email });
      const code = smtp.inbox.at(-1)?.subject?.match(/\d{6}/)?.[0];
      const body = { email, password: "correct horse", code };
      const response = await sendRequest("POST", "/auth/register", body);
      return (await response.json()).token;
    },
    async close() {
      smtp.close();
      await database.end();
      await dropDatabase(databaseName);
      await rm(bundlePath);
    },
  };
}
