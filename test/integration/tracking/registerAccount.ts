import { randomUUID } from "node:crypto";
import { vi } from "vitest";
import type { TestPhone } from "../../support/testPhone";
import type { TestServer } from "../../support/testServer";

/** Opens the app, registers a new account through it, and returns the credentials. */
export async function registerAccount(server: TestServer, phone: TestPhone) {
  const credentials = { email: `${randomUUID()}@example.com`, password: "correct horse" };
  await phone.openApp();
  const { auth } = phone.getRuntime();
  await auth.requestEmailCode(credentials.email);
  const code = await vi.waitUntil(
    () => server.sentMail.find(({ to }) => to === credentials.email)?.subject.match(/\d{6}/)?.[0],
  );
  await auth.registerAccount({ ...credentials, code });
  await phone.waitUntilIdle();
  return credentials;
}
