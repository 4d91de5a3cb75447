import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { ErrorText } from "@/components/common/ErrorText";
import type { IconName } from "@/components/common/Icon";
import { IconTile } from "@/components/common/IconTile";
import { ProgressBar } from "@/components/common/ProgressBar";
import { Screen } from "@/components/common/Screen";
import { spacing } from "@/config/theme";
import { commonText } from "@/i18n/common";
import { onboardingText } from "@/i18n/onboarding";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const STEP_COUNT = 4;

type OnboardingFrameProps = {
  stepNumber: number;
  icon: IconName;
  title: string;
  intro: string;
  children: ReactNode;
  primaryButton: ComponentProps<typeof Button>;
  secondaryButton?: ComponentProps<typeof Button>;
  errorMessage?: string | null;
  onBack?: () => void;
};

export function OnboardingFrame({
  stepNumber,
  icon,
  title,
  intro,
  children,
  primaryButton,
  secondaryButton,
  errorMessage,
  onBack,
}: OnboardingFrameProps): ReactNode {
  const stepLabel = onboardingText.formatStep(stepNumber, STEP_COUNT);
  const footer = (
    <>
      <ErrorText message={errorMessage} />
      <View style={styles.row}>
        {onBack && <Button variant="outline" label={commonText.back} onPress={onBack} />}
        <Button {...primaryButton} style={styles.fill} />
      </View>
    </>
  );

  return (
    <Screen footer={footer}>
      <View style={styles.progress}>
        <AppText variant="label" tone="muted">
          {stepLabel}
        </AppText>
        <ProgressBar fraction={stepNumber / STEP_COUNT} label={stepLabel} height={5} />
      </View>
      <View style={styles.row}>
        <IconTile icon={icon} size={42} />
        <AppText role="heading" variant="title" style={styles.fill}>
          {title}
        </AppText>
      </View>
      <AppText tone="muted">{intro}</AppText>
      {children}
      {secondaryButton && (
        <Button variant="link" isCompact {...secondaryButton} style={styles.secondaryButton} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingTop: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  fill: { flex: 1 },
  secondaryButton: { marginTop: "auto" },
});
