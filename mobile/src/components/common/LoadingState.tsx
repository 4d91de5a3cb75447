import { tones } from "@/config/theme";
import { commonText } from "@/i18n/common";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { AppText } from "./AppText";
import { Card } from "./Card";

export function LoadingState({ label = commonText.loading }: { label?: string }): ReactNode {
  return (
    <Card style={styles.card}>
      <ActivityIndicator aria-hidden color={tones.accent} />
      <AppText variant="caption" tone="muted" isCentered>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", justifyContent: "center", minHeight: 140 },
});
