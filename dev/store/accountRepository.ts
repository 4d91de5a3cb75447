import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { z } from "zod";
import { storeAccountSchema, type StoreAccount } from "./storeAccount";

const accountsSchema = z.record(z.string(), storeAccountSchema);

export type AccountRepository = {
  /** Creates the account on first use. */
  getAccount(storeAccountId: string): StoreAccount;
  saveAccounts(): void;
};

/** Without a `stateFile`, the accounts are kept in memory only. */
export function createAccountRepository(stateFile?: string): AccountRepository {
  const json = stateFile && existsSync(stateFile) ? readFileSync(stateFile, "utf8") : "{}";
  const accounts = accountsSchema.parse(JSON.parse(json));

  return {
    getAccount(storeAccountId) {
      accounts[storeAccountId] ??= {
        isAvailable: true,
        nextOutcome: "purchased",
        purchases: [],
        lastSignedDate: 0,
      };
      return accounts[storeAccountId];
    },
    saveAccounts() {
      if (!stateFile) return;
      mkdirSync(dirname(stateFile), { recursive: true });
      writeFileSync(stateFile, JSON.stringify(accounts));
    },
  };
}
