import { useAccount } from "@/context/accountContext";
import { useAction, type Action } from "@/hooks/common/useAction";

/** Retries unconfirmed purchases now, ahead of their scheduled retry. */
export function usePurchaseSync(): Action {
  const { purchases } = useAccount();
  return useAction(() => purchases.sync("foreground"));
}
