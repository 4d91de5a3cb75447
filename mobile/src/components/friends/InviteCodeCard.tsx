import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { ErrorText } from "@/components/common/ErrorText";
import { spacing } from "@/config/theme";
import { addFriendText } from "@/i18n/friends";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type InviteCodeCardProps = {
  code: string;
  isCopied: boolean;
  errorMessage: string | null;
  onCopy: () => void;
  onShare: () => void;
};

export function InviteCodeCard({
  code,
  isCopied,
  errorMessage,
  onCopy,
  onShare,
}: InviteCodeCardProps): ReactNode {
  return (
    <Card isLead style={styles.card}>
      <View style={styles.text}>
        <AppText variant="label" tone="muted" isCentered>
          {addFriendText.ownCode}
        </AppText>
        <AppText variant="display" isCentered selectable style={styles.code}>
          {code}
        </AppText>
        <AppText variant="caption" tone="muted" isCentered>
          {addFriendText.ownCodeHint}
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button
          variant="outline"
          icon={isCopied ? "checkmark" : "copy-outline"}
          label={isCopied ? addFriendText.copied : addFriendText.copy}
          onPress={onCopy}
          style={styles.action}
        />
        <Button
          icon="share-outline"
          label={addFriendText.share}
          onPress={onShare}
          style={styles.action}
        />
      </View>
      <ErrorText message={errorMessage} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingTop: spacing.gutter },
  text: { gap: spacing.xs },
  code: { letterSpacing: 1.5 },
  actions: { flexDirection: "row", gap: spacing.sm },
  action: { flex: 1 },
});
