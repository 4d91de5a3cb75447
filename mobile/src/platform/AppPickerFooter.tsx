import { Button } from "@/components/common/Button";
import { ErrorText } from "@/components/common/ErrorText";
import { spacing } from "@/config/theme";
import { commonText } from "@/i18n/common";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type AppPickerFooterProps = {
  saveLabel: string;
  errorMessage?: string;
  isSaving?: boolean;
  isSaveDisabled: boolean;
  onSave: () => void;
  onCancel: () => void;
};

export function AppPickerFooter({
  saveLabel,
  errorMessage,
  isSaving,
  isSaveDisabled,
  onSave,
  onCancel,
}: AppPickerFooterProps): ReactNode {
  return (
    <View style={styles.footer}>
      <ErrorText message={errorMessage} />
      <View style={styles.buttons}>
        <Button
          variant="outline"
          label={commonText.cancel}
          isDisabled={isSaving}
          onPress={onCancel}
        />
        <Button
          label={saveLabel}
          isLoading={isSaving}
          isDisabled={isSaveDisabled}
          onPress={onSave}
          style={styles.saveButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  buttons: { flexDirection: "row", gap: spacing.md },
  saveButton: { flex: 1 },
});
