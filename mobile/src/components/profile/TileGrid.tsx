import { Card } from "@/components/common/Card";
import { spacing } from "@/config/theme";
import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** Lays out `children` in three columns. */
export function TileGrid({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={styles.cell}>{child}</View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 0,
    padding: spacing.xs,
  },
  cell: { width: "33.3%", paddingHorizontal: spacing.xs, paddingVertical: 10 },
});
