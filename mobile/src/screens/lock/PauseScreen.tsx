import { AppText } from "@/components/common/AppText";
import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { ErrorText } from "@/components/common/ErrorText";
import { Sheet } from "@/components/common/Sheet";
import { spacing } from "@/config/theme";
import { useAccount } from "@/context/accountContext";
import { useAction } from "@/hooks/common/useAction";
import { useCloseScreen } from "@/hooks/common/useCloseScreen";
import { useTracking } from "@/hooks/lock/useTracking";
import { useProfile } from "@/hooks/profile/useProfile";
import { lockText } from "@/i18n/lock";
import type { MainScreenProps } from "@/navigation/routes";
import { formatClockTime, formatMinutes } from "@/utils/format";
import { PRO_PRODUCT_ID } from "@unlatch/core/catalog/products";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const text = lockText.pause;

export function PauseScreen({ navigation }: MainScreenProps<"Pause">): ReactNode {
  const closeScreen = useCloseScreen();
  const { tracking } = useAccount();
  const { lock, pauseOptionsMin } = useTracking();
  const { pro } = useProfile();
  const pause = useAction(async (durationMin: number) => {
    const result = await tracking.startPause(durationMin);
    if (result === "started") closeScreen();
    return result;
  });

  if (lock.state === "off") {
    return (
      <Sheet title={text.title} onClose={navigation.goBack}>
        <EmptyState icon="power" tone="muted" title={text.lockOffTitle} hint={text.lockOffHint} />
      </Sheet>
    );
  }

  return (
    <Sheet title={text.title} onClose={navigation.goBack}>
      {lock.state === "paused" && (
        <Banner
          icon="pause"
          tone="green"
          title={text.formatActive(formatClockTime(lock.untilMs))}
        />
      )}
      {pauseOptionsMin.length === 0 ? (
        <EmptyState
          icon="hourglass-outline"
          tone="amber"
          title={text.usedTitle}
          hint={text.usedHint}
          action={
            <Button
              variant="premium"
              label={text.getPro}
              onPress={() => navigation.replace("Store", { productId: PRO_PRODUCT_ID })}
            />
          }
        />
      ) : (
        <>
          <AppText tone="muted">{pro ? text.proIntro : text.freeIntro}</AppText>
          <View style={styles.options}>
            {pauseOptionsMin.map((durationMin) => (
              <Button
                key={durationMin}
                variant="outline"
                label={formatMinutes(durationMin)}
                accessibilityLabel={text.formatOption(durationMin)}
                isDisabled={pause.isPending}
                onPress={() => pause.run(durationMin)}
                style={styles.option}
              />
            ))}
          </View>
        </>
      )}
      <ErrorText
        message={pause.result === "schedulingFailed" ? text.schedulingFailed : pause.errorMessage}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  option: { flexGrow: 1, flexBasis: "30%", paddingHorizontal: spacing.xs },
});
