import type { Account } from "@/services/account";
import { createContext, use } from "react";

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (account === null) throw new Error("useAccount requires a signed-in account");
  return account;
}
