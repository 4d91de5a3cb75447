import { DIAGONAL, gradients, spacing } from "@/config/theme";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

/** The `contentContainerStyle` for a screen that provides its own list. */
export const SCREEN_PADDING: ViewStyle = {
  paddingHorizontal: spacing.gutter,
  paddingTop: spacing.sm,
  paddingBottom: spacing.gutter,
};

type ScreenProps = Partial<ScreenHeaderProps> & {
  children: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** On a tab, the tab bar covers the bottom safe area. */
  isTab?: boolean;
  /** False when `children` is a list or otherwise fills the screen. */
  isScrollable?: boolean;
  refreshControl?: ScrollViewProps["refreshControl"];
};

export function Screen({
  children,
  footer,
  isTab,
  isScrollable = true,
  refreshControl,
  title,
  ...headerProps
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const safeArea = { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom };
  return (
    <LinearGradient colors={gradients.screen} {...DIAGONAL} style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.fill, safeArea]}>
          {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...SCREEN_PADDING, flexGrow: 1, gap: spacing.section },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
