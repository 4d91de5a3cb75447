import type { AccountContext, AccountService } from "@/services/types";

export type NudgeService = AccountService;

export function createNudgeService(_context: AccountContext): NudgeService {
  return { async sync() {} };
}
