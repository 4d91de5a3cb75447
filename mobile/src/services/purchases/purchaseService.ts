import type { ProfileService } from "@/services/profile/profileService";
import type { AccountContext, AccountService } from "@/services/types";

export type PurchaseService = AccountService;

export function createPurchaseService(
  _context: AccountContext,
  _dependencies: { profile: ProfileService },
): PurchaseService {
  return { async sync() {} };
}
