import { Button } from "@/components/common/Button";
import type { Offer } from "@/hooks/store/storeView";
import { commonText } from "@/i18n/common";
import { storeText } from "@/i18n/store";
import type { ReactNode } from "react";

type OfferButtonProps = {
  offer: Offer;
  isLoading: boolean;
  isDisabled: boolean;
  onBuy: () => void;
  onCheckAgain: () => void;
  onReloadPrices: () => void;
  onDone: () => void;
};

/** The sheet's main action, which depends on the status of the selected offer. */
export function OfferButton({
  offer,
  isLoading,
  isDisabled,
  onBuy,
  onCheckAgain,
  onReloadPrices,
  onDone,
}: OfferButtonProps): ReactNode {
  const outlineProps = { variant: "outline", isLoading, isDisabled } as const;

  switch (offer.status) {
    case "forSale":
    case "pending":
      return (
        <Button
          variant="premium"
          label={isLoading ? storeText.buying : storeText.formatBuy(offer.productId, offer.price)}
          isLoading={isLoading}
          isDisabled={isDisabled}
          onPress={onBuy}
        />
      );
    case "loading":
      return <Button variant="premium" label={storeText.loadingPrices} isLoading onPress={onBuy} />;
    case "unavailable":
      return <Button {...outlineProps} label={commonText.tryAgain} onPress={onReloadPrices} />;
    case "unconfirmed":
      return <Button {...outlineProps} label={storeText.checkAgain} onPress={onCheckAgain} />;
    case "owned":
      return <Button {...outlineProps} label={storeText.done} onPress={onDone} />;
  }
}
