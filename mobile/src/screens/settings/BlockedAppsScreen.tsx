import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { ErrorText } from "@/components/common/ErrorText";
import { IconTile } from "@/components/common/IconTile";
import { ListGroup } from "@/components/common/ListGroup";
import { ListRow } from "@/components/common/ListRow";
import { Screen } from "@/components/common/Screen";
import { AppSelectionCard } from "@/components/lock/AppSelectionCard";
import { ProblemBanner } from "@/components/lock/ProblemBanner";
import { colors, tones } from "@/config/theme";
import { useAccount } from "@/context/accountContext";
import { useAction } from "@/hooks/common/useAction";
import { useConfirmation } from "@/hooks/common/useConfirmation";
import { usePermissionFix } from "@/hooks/lock/usePermissionFix";
import { useTracking } from "@/hooks/lock/useTracking";
import { lockText } from "@/i18n/lock";
import type { MainScreenProps } from "@/navigation/routes";
import { AppPickerModal } from "@/screens/lock/AppPickerModal";
import { useState, type ReactNode } from "react";
import { Switch } from "react-native";

const text = lockText.apps;

export function BlockedAppsScreen({ navigation }: MainScreenProps<"BlockedApps">): ReactNode {
  const { tracking } = useAccount();
  const { appCount, isLockEnabled, authorization } = useTracking();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const fix = usePermissionFix();
  const switchOn = useAction(() => tracking.setLockEnabled(true));
  const switchOff = useConfirmation(() => tracking.setLockEnabled(false));

  return (
    <Screen title={text.title} onBack={navigation.goBack}>
      {authorization.status === "approved" ? (
        <AppSelectionCard appCount={appCount} onEdit={() => setIsPickerOpen(true)} />
      ) : (
        <ProblemBanner problem="notAuthorized" onFix={fix.run} />
      )}
      <ListGroup>
        <ListRow
          title={text.switchTitle}
          subtitle={text.switchDetail}
          leading={<IconTile icon="lock-closed-outline" />}
          trailing={
            <Switch
              accessibilityLabel={text.switchTitle}
              value={isLockEnabled}
              trackColor={{ false: colors.outline, true: tones.accent }}
              thumbColor={tones.primary}
              onValueChange={(isEnabled) => (isEnabled ? switchOn.run() : switchOff.openDialog())}
            />
          }
        />
      </ListGroup>
      <ErrorText message={switchOn.errorMessage ?? fix.errorMessage} />
      <ConfirmDialog
        title={text.switchOffTitle}
        message={text.switchOffMessage}
        confirmLabel={text.switchOffConfirm}
        {...switchOff.dialogProps}
      />
      {isPickerOpen && <AppPickerModal onClose={() => setIsPickerOpen(false)} />}
    </Screen>
  );
}
