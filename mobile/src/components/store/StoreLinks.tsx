import { Button } from "@/components/common/Button";
import { commonText } from "@/i18n/common";
import { storeText } from "@/i18n/store";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type StoreLinksProps = {
  isRestoring: boolean;
  isRestoreDisabled: boolean;
  onRestore: () => void;
  onOpenPrivacyPolicy: () => void;
};

export function StoreLinks({
  isRestoring,
  isRestoreDisabled,
  onRestore,
  onOpenPrivacyPolicy,
}: StoreLinksProps): ReactNode {
  return (
    <View style={styles.row}>
      <Button
        variant="link"
        isCompact
        label={isRestoring ? storeText.restoring : storeText.restore}
        isLoading={isRestoring}
        isDisabled={isRestoreDisabled}
        onPress={onRestore}
      />
      <Button
        variant="link"
        isCompact
        label={commonText.privacyPolicy}
        onPress={onOpenPrivacyPolicy}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
