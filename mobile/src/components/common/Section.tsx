import { spacing } from "@/config/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";

type SectionProps = { title: string; detail?: string; children?: ReactNode };

export function Section({ title, detail, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" aria-level={2} variant="label" tone="muted">
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="small" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
