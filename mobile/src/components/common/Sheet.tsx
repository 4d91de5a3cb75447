import { colors, spacing, type Tone } from "@/config/theme";
import { commonText } from "@/i18n/common";
import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useRef, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { SheetSurface } from "./SheetSurface";

const FULL_HEIGHT = ["100%"];

type SheetProps = {
  title: string;
  titleTone?: Tone;
  /** Called after the sheet has slid out. */
  onClose: () => void;
  children: ReactNode;
  /** Stays in view. With a footer the sheet has full height; otherwise it fits its content. */
  footer?: ReactNode;
};

function SheetHandle(): ReactNode {
  return <View style={styles.handle} />;
}

/** A floating bottom sheet that is the whole content of a transparent modal route. */
export function Sheet({ title, titleTone, onClose, children, footer }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const closeSheet = () => sheetRef.current?.close();
  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="title" tone={titleTone} style={styles.title}>
        {title}
      </AppText>
      <IconButton icon="close" label={commonText.close} onPress={closeSheet} />
    </View>
  );

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={closeSheet}
      style={styles.backdrop}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={closeSheet}
        style={StyleSheet.absoluteFill}
      />
      <BottomSheet
        ref={sheetRef}
        detached
        enablePanDownToClose
        // Leaves horizontal drags to a slider in the content.
        activeOffsetY={[-8, 8]}
        failOffsetX={[-8, 8]}
        enableDynamicSizing={!footer}
        snapPoints={footer ? FULL_HEIGHT : undefined}
        topInset={insets.top + spacing.md}
        bottomInset={Math.max(insets.bottom, spacing.sm)}
        backgroundComponent={SheetSurface}
        handleComponent={SheetHandle}
        // By default the sheet is one accessibility element, which hides its children.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        onClose={onClose}
        style={styles.sheet}
      >
        {footer && header}
        <BottomSheetScrollView>
          {!footer && header}
          <View style={styles.content}>{children}</View>
        </BottomSheetScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop, overflow: "hidden" },
  sheet: { marginHorizontal: spacing.sm },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.gutter },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
