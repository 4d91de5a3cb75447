import { BrandMark } from "@/components/brand/BrandMark";
import { AppText } from "@/components/common/AppText";
import { spacing } from "@/config/theme";
import { authText } from "@/i18n/auth";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export function WelcomeHero(): ReactNode {
  return (
    <View style={styles.hero}>
      <BrandMark size={96} />
      <AppText role="heading" variant="display">
        {authText.appName}
      </AppText>
      <AppText tone="muted" isCentered>
        {authText.tagline}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.xs },
});
