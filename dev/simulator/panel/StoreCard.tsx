import type { ReactNode } from "react";
import { STORE_OUTCOMES, type StoreOutcome } from "../../store/storeAccount";
import { useSimulator, useSimulatorState } from "../simulatorContext";
import { ActionButton, PanelCard } from "./controls";

const OUTCOME_LABELS: Record<StoreOutcome, string> = {
  purchased: "Succeeds",
  pending: "Ask to Buy",
  cancelled: "Cancelled",
  failed: "Fails",
};

export function StoreCard(): ReactNode {
  const { storeControls } = useSimulator();
  const { isAvailable, nextOutcome, purchases } = useSimulatorState((state) => state.storeAccount);

  return (
    <PanelCard title="App store" icon="card-outline" status="The next Buy or Restore">
      <div className="segments">
        {STORE_OUTCOMES.map((outcome) => (
          <ActionButton
            key={outcome}
            label={OUTCOME_LABELS[outcome]}
            isSelected={outcome === nextOutcome}
            action={() => storeControls.setNextOutcome(outcome)}
          />
        ))}
      </div>
      <div className="setting-row">
        Store
        <div className="segments">
          {[true, false].map((value) => (
            <ActionButton
              key={String(value)}
              label={value ? "Available" : "Unavailable"}
              isSelected={value === isAvailable}
              action={() => storeControls.setAvailable(value)}
            />
          ))}
        </div>
      </div>
      {purchases.map(({ productId, status }) => (
        <div key={productId} role="group" aria-label={productId} className="setting-row">
          <span>
            {productId} <span className="muted">{status}</span>
          </span>
          {status === "pending" && (
            <ActionButton label="Approve" action={storeControls.approvePendingPurchases} />
          )}
          {status === "purchased" && (
            <ActionButton label="Refund" action={() => storeControls.refundProduct(productId)} />
          )}
        </div>
      ))}
    </PanelCard>
  );
}
