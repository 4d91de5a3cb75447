import { SCREEN_PADDING } from "@/components/common/Screen";
import { colors, radii, spacing } from "@/config/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** For a screen's list of `GroupedRow`s. The small window makes its cost independent of its length. */
export const GROUPED_LIST_PROPS = {
  contentContainerStyle: SCREEN_PADDING,
  keyboardShouldPersistTaps: "handled",
  initialNumToRender: 6,
  windowSize: 5,
} as const;

type GroupedRowProps = { index: number; rowCount: number; children: ReactNode };

/** One row of a virtualized list. Consecutive rows look like a `ListGroup`. */
export function GroupedRow({ index, rowCount, children }: GroupedRowProps): ReactNode {
  return (
    <View style={[styles.row, index === 0 && styles.first, index === rowCount - 1 && styles.last]}>
      {index > 0 && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    overflow: "hidden",
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { height: 1, marginHorizontal: spacing.md, backgroundColor: colors.divider },
});
