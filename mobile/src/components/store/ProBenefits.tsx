import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { colors, spacing } from "@/config/theme";
import { storeText } from "@/i18n/store";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export function ProBenefits(): ReactNode {
  return (
    <View style={styles.list}>
      {storeText.proBenefits.map(({ title, detail }) => (
        <View key={title} style={styles.row}>
          <Icon name="checkmark" size={22} tone="amber" />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" tone="muted">
              {detail}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.divider },
  row: { flexDirection: "row", gap: spacing.sm },
  text: { flex: 1 },
});
