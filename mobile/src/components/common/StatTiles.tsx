import { spacing, type Tone } from "@/config/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";

type Stat = { icon: IconName; tone: Tone; label: string; value: string };

/** A row of two or three figures. */
export function StatTiles({ stats }: { stats: Stat[] }): ReactNode {
  return (
    <View style={styles.row}>
      {stats.map(({ icon, tone, label, value }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.tile}
        >
          <Icon name={icon} size={18} tone={tone} />
          <AppText variant="heading" isCentered>
            {value}
          </AppText>
          <AppText variant="small" tone="muted" isCentered>
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
});
