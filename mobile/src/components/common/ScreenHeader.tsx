import { spacing } from "@/config/theme";
import { commonText } from "@/i18n/common";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

export type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  headerAction?: ReactNode;
};

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  headerAction,
}: ScreenHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="chevron-back" label={commonText.back} onPress={onBack} />}
      <View style={styles.titles}>
        <AppText role="heading" variant="title" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" tone="muted" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {headerAction}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 64,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
});
