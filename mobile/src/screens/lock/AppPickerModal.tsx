import { ErrorText } from "@/components/common/ErrorText";
import { Screen } from "@/components/common/Screen";
import { useAccount } from "@/context/accountContext";
import { useRuntime } from "@/context/runtimeContext";
import { useAction } from "@/hooks/common/useAction";
import { lockText } from "@/i18n/lock";
import type { ReactNode } from "react";
import { Modal } from "react-native";

export function AppPickerModal({ onClose }: { onClose: () => void }): ReactNode {
  const { AppPicker } = useRuntime().views;
  const { userId, tracking } = useAccount();
  const save = useAction((appCount: number) => tracking.setAppCount(appCount).then(onClose));
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={lockText.apps.choose}
      onRequestClose={onClose}
    >
      <Screen
        isScrollable={false}
        footer={save.errorMessage && <ErrorText message={save.errorMessage} />}
      >
        <AppPicker userId={userId} onSave={save.run} onCancel={onClose} />
      </Screen>
    </Modal>
  );
}
