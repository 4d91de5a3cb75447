import { ErrorText } from "@/components/common/ErrorText";
import { Screen } from "@/components/common/Screen";
import { colors } from "@/config/theme";
import { useAccount } from "@/context/accountContext";
import { useRuntime } from "@/context/runtimeContext";
import { useAction } from "@/hooks/common/useAction";
import { lockText } from "@/i18n/lock";
import { useState, type ReactNode } from "react";
import { Modal } from "react-native";

export function AppPickerModal({ onClose }: { onClose: () => void }): ReactNode {
  const { AppPicker } = useRuntime().views;
  const { userId, tracking } = useAccount();
  // The iOS picker presents a system sheet on mount, which can fail while this modal animates in.
  const [isShown, setIsShown] = useState(false);
  const save = useAction((appCount: number) => tracking.setAppCount(appCount).then(onClose));
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={lockText.apps.choose}
      backdropColor={colors.navy}
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}
    >
      <Screen
        isScrollable={false}
        footer={save.errorMessage && <ErrorText message={save.errorMessage} />}
      >
        {isShown && <AppPicker userId={userId} onSave={save.run} onCancel={onClose} />}
      </Screen>
    </Modal>
  );
}
