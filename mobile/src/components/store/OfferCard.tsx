import { AppText } from "@/components/common/AppText";
import { Chip } from "@/components/common/Chip";
import { Icon } from "@/components/common/Icon";
import { Touchable } from "@/components/common/Touchable";
import { applyOpacity, colors, DIAGONAL, radii, spacing, tones } from "@/config/theme";
import type { Offer } from "@/hooks/store/storeView";
import { storeText } from "@/i18n/store";
import { listProductCharacters } from "@unlatch/core/catalog/characters";
import { PRO_PRODUCT_ID, PRODUCT_NAMES } from "@unlatch/core/catalog/products";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PackCharacters } from "./PackCharacters";
import { ProBenefits } from "./ProBenefits";

// The height of a chip, so that a card keeps its size when a chip replaces the price.
const TITLE_ROW_HEIGHT = 28;
const SELECTED_FILL = [applyOpacity(tones.amber, 0.18), applyOpacity(tones.amber, 0.02)] as const;

type OfferCardProps = {
  offer: Offer;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
};

function PriceTag({ offer }: { offer: Offer }): ReactNode {
  switch (offer.status) {
    case "forSale":
      return <AppText variant="heading">{offer.price}</AppText>;
    case "owned":
      return <Chip tone="green" icon="checkmark" label={storeText.owned} />;
    case "pending":
    case "unconfirmed":
      return <Chip tone="blue" label={storeText.pending} />;
    case "loading":
      return <View style={styles.pricePlaceholder} />;
    case "unavailable":
      return null;
  }
}

export function OfferCard({ offer, isSelected, isDisabled, onSelect }: OfferCardProps): ReactNode {
  const isPro = offer.productId === PRO_PRODUCT_ID;
  const characters = listProductCharacters(offer.productId);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      {isSelected && (
        <LinearGradient colors={SELECTED_FILL} {...DIAGONAL} style={StyleSheet.absoluteFill} />
      )}
      <View style={styles.header}>
        <View style={styles.radio}>
          <Icon
            name={isSelected ? "radio-button-on" : "radio-button-off"}
            tone={isSelected ? "amber" : "muted"}
            size={22}
          />
        </View>
        <View style={styles.headerText}>
          <View style={styles.titleRow}>
            <AppText variant="heading">{PRODUCT_NAMES[offer.productId]}</AppText>
            <PriceTag offer={offer} />
          </View>
          <AppText variant="caption" tone="muted">
            {isPro ? storeText.proTagline : storeText.formatCharacterCount(characters.length)}
          </AppText>
        </View>
      </View>
      {isPro ? <ProBenefits /> : <PackCharacters characters={characters} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    overflow: "hidden",
  },
  selectedCard: { borderColor: tones.amber },
  header: { flexDirection: "row", gap: spacing.sm },
  radio: { height: TITLE_ROW_HEIGHT, justifyContent: "center" },
  headerText: { flex: 1 },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    minHeight: TITLE_ROW_HEIGHT,
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  pricePlaceholder: {
    width: 56,
    height: 20,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
});
