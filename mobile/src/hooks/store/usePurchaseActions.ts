import { useAccount } from "@/context/accountContext";
import { useRuntime } from "@/context/runtimeContext";
import { useMutation } from "@tanstack/react-query";
import type { ProductId } from "@unlatch/core/catalog/products";
import type { ActionOutcome } from "./storeView";

type PurchaseAction = { kind: "buy"; productId: ProductId } | { kind: "restore" };

type PurchaseActions = {
  runningAction: PurchaseAction["kind"] | null;
  outcome: ActionOutcome | undefined;
  runAction: (action: PurchaseAction) => void;
  clearOutcome: () => void;
};

export function usePurchaseActions(): PurchaseActions {
  const { purchases } = useAccount();
  const { device, reportError } = useRuntime().ports;
  const { mutate, reset, data, variables, isPending, isError } = useMutation({
    mutationFn: (action: PurchaseAction) =>
      action.kind === "buy" ? purchases.buyProduct(action.productId) : purchases.restorePurchases(),
    onSuccess({ status }) {
      const isGranted = status === "purchased" || status === "restored";
      if (isGranted) device.playSuccessHaptic().catch(reportError);
    },
  });
  const failureStatus = variables?.kind === "buy" ? "buyFailed" : "restoreFailed";

  return {
    runningAction: isPending ? variables.kind : null,
    outcome: isError ? { status: failureStatus, productIds: [] } : data,
    runAction: mutate,
    clearOutcome: reset,
  };
}
