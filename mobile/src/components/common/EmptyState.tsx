import { spacing, type Tone } from "@/config/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { Card } from "./Card";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";

type EmptyStateProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint: string;
  action?: ReactNode;
};

export function EmptyState({ icon, tone, title, hint, action }: EmptyStateProps): ReactNode {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={48} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" isCentered>
          {title}
        </AppText>
        <AppText variant="caption" tone="muted" isCentered>
          {hint}
        </AppText>
      </View>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingVertical: spacing.gutter },
  text: { gap: spacing.xs },
});
