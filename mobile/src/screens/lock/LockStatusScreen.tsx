import { AppText } from "@/components/common/AppText";
import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { ErrorText } from "@/components/common/ErrorText";
import { IconTile } from "@/components/common/IconTile";
import { ListGroup } from "@/components/common/ListGroup";
import { ListRow } from "@/components/common/ListRow";
import { Section } from "@/components/common/Section";
import { Sheet } from "@/components/common/Sheet";
import { LOCK_APPEARANCE } from "@/components/lock/lockAppearance";
import { useAccount } from "@/context/accountContext";
import { useRuntime } from "@/context/runtimeContext";
import { useAction } from "@/hooks/common/useAction";
import { useTracking } from "@/hooks/lock/useTracking";
import { lockText } from "@/i18n/lock";
import type { MainScreenProps } from "@/navigation/routes";
import { formatClockTime, formatShortDay } from "@/utils/format";
import type { ReactNode } from "react";

export function LockStatusScreen({ navigation }: MainScreenProps<"LockStatus">): ReactNode {
  const { clock } = useRuntime().ports;
  const { lock, pendingCrossing, lockHistory, homeZone } = useTracking();
  const check = useAction(useAccount().tracking.checkLocation);

  return (
    <Sheet title={lockText.questions[lock.state]} onClose={navigation.goBack}>
      <Banner
        {...LOCK_APPEARANCE[lock.state]}
        title={lockText.states[lock.state]}
        message={lockText.reasons[lock.reason]}
      />
      {pendingCrossing && (
        <AppText variant="caption" tone="amber">
          {lockText.pendingCrossing[pendingCrossing.side]}
        </AppText>
      )}
      {homeZone !== null && lock.reason !== "locationDenied" && (
        <Button
          icon="locate-outline"
          label={lockText.checkLocation}
          isLoading={check.isPending}
          onPress={check.run}
        />
      )}
      {check.result && (
        <AppText aria-live="polite" variant="caption" isCentered>
          {lockText.checkResults[check.result]}
        </AppText>
      )}
      <ErrorText message={check.errorMessage} />
      {lockHistory.length > 0 && (
        <Section title={lockText.historyTitle} detail={lockText.historyDetail}>
          <ListGroup>
            {lockHistory.map((entry, index) => (
              <ListRow
                key={index}
                title={lockText.history[entry.lock.reason]}
                subtitle={`${formatShortDay(clock.getLocalDay(entry.atMs))} · ${formatClockTime(entry.atMs)}`}
                leading={<IconTile {...LOCK_APPEARANCE[entry.lock.state]} size={32} />}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </Sheet>
  );
}
