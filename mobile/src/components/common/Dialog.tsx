import { colors, spacing } from "@/config/theme";
import type { ReactNode } from "react";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { SheetSurface } from "./SheetSurface";

type DialogProps = { label: string; onDismiss: () => void; children: ReactNode };

/** A centred modal, visible while it is mounted. Android's back button calls `onDismiss`. */
export function Dialog({ label, onDismiss, children }: DialogProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <View onAccessibilityEscape={onDismiss} style={styles.backdrop}>
        <View style={styles.dialog}>
          <SheetSurface />
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.gutter,
    backgroundColor: colors.backdrop,
  },
  dialog: { width: "100%", maxWidth: 380, maxHeight: "90%" },
  content: { gap: spacing.md, padding: spacing.gutter },
});
