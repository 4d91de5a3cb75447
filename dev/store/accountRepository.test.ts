import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { createAccountRepository } from "./accountRepository";

test("a saved store account is read back after a restart", () => {
  const directory = mkdtempSync(join(tmpdir(), "unlatch-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const stateFile = join(directory, "state", "store.json");
  const repository = createAccountRepository(stateFile);
  repository.getAccount("phone").nextOutcome = "pending";

  repository.saveAccounts();

  expect(createAccountRepository(stateFile).getAccount("phone").nextOutcome).toBe("pending");
});
