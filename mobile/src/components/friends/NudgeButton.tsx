import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { ErrorText } from "@/components/common/ErrorText";
import { spacing } from "@/config/theme";
import { nudgeText } from "@/i18n/friends";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type NudgeButtonProps = {
  cooldownMin: number;
  isFriendTraining: boolean;
  isPending: boolean;
  errorMessage: string | null;
  onPress: () => void;
};

export function NudgeButton({
  cooldownMin,
  isFriendTraining,
  isPending,
  errorMessage,
  onPress,
}: NudgeButtonProps): ReactNode {
  const isCoolingDown = cooldownMin > 0;
  const isDisabled = isCoolingDown || isFriendTraining;
  return (
    <View style={styles.container}>
      <Button
        variant={isDisabled ? "outline" : "primary"}
        icon={isCoolingDown ? "time-outline" : "hand-right-outline"}
        label={isCoolingDown ? nudgeText.formatCooldown(cooldownMin) : nudgeText.nudge}
        isDisabled={isDisabled}
        isLoading={isPending}
        onPress={onPress}
      />
      {isFriendTraining && (
        <AppText variant="caption" tone="muted" isCentered>
          {nudgeText.trainingHint}
        </AppText>
      )}
      <ErrorText message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
