import { AppText } from "@/components/common/AppText";
import { Sheet } from "@/components/common/Sheet";
import { NoticeLine } from "@/components/store/NoticeLine";
import { OfferButton } from "@/components/store/OfferButton";
import { OfferCard } from "@/components/store/OfferCard";
import { StoreLinks } from "@/components/store/StoreLinks";
import { spacing } from "@/config/theme";
import { useOpenPrivacyPolicy } from "@/hooks/common/useOpenPrivacyPolicy";
import { useProfile } from "@/hooks/profile/useProfile";
import { getNotice } from "@/hooks/store/storeView";
import { useOffers } from "@/hooks/store/useOffers";
import { usePurchaseActions } from "@/hooks/store/usePurchaseActions";
import { usePurchaseSync } from "@/hooks/store/usePurchaseSync";
import { storeText } from "@/i18n/store";
import type { MainScreenProps } from "@/navigation/routes";
import { PRO_PRODUCT_ID, PRODUCT_IDS, type ProductId } from "@unlatch/core/catalog/products";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export function StoreScreen({ navigation, route }: MainScreenProps<"Store">): ReactNode {
  const { ownedProductIds } = useProfile();
  const { getOffer, reloadPrices } = useOffers();
  const { runningAction, outcome, runAction, clearOutcome } = usePurchaseActions();
  const purchaseSync = usePurchaseSync();
  const openPrivacyPolicy = useOpenPrivacyPolicy();

  // Fixed when the sheet opens, so that the cards keep their order after a purchase.
  const [firstProductId] = useState(
    route.params?.productId ??
      PRODUCT_IDS.find((productId) => !ownedProductIds.includes(productId)) ??
      PRO_PRODUCT_ID,
  );
  const [selectedProductId, setSelectedProductId] = useState(firstProductId);
  const productIds = [firstProductId, ...PRODUCT_IDS.filter((id) => id !== firstProductId)];
  const selectedOffer = getOffer(selectedProductId);
  const notice = runningAction ? null : getNotice(outcome, selectedOffer, ownedProductIds);

  function selectProduct(productId: ProductId): void {
    clearOutcome();
    setSelectedProductId(productId);
  }

  const footer = (
    <>
      {notice && <NoticeLine notice={notice} />}
      <OfferButton
        offer={selectedOffer}
        isLoading={runningAction === "buy" || purchaseSync.isPending}
        isDisabled={runningAction === "restore"}
        onBuy={() => runAction({ kind: "buy", productId: selectedProductId })}
        onCheckAgain={purchaseSync.run}
        onReloadPrices={reloadPrices}
        onDone={navigation.goBack}
      />
      <StoreLinks
        isRestoring={runningAction === "restore"}
        isRestoreDisabled={runningAction === "buy"}
        onRestore={() => runAction({ kind: "restore" })}
        onOpenPrivacyPolicy={openPrivacyPolicy}
      />
    </>
  );

  return (
    <Sheet title={storeText.title} titleTone="amber" footer={footer} onClose={navigation.goBack}>
      <View role="radiogroup" aria-label={storeText.products} style={styles.offers}>
        {productIds.map((productId) => (
          <OfferCard
            key={productId}
            offer={getOffer(productId)}
            isSelected={productId === selectedProductId}
            isDisabled={runningAction !== null || purchaseSync.isPending}
            onSelect={() => selectProduct(productId)}
          />
        ))}
      </View>
      <AppText variant="caption" tone="muted" isCentered>
        {storeText.terms}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({ offers: { gap: spacing.sm } });
