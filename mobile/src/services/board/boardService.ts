import type { AccountContext, AccountService } from "@/services/types";

export type BoardService = AccountService;

export function createBoardService(_context: AccountContext): BoardService {
  return { async sync() {} };
}
