import { Button } from "@/components/common/Button";
import { ErrorText } from "@/components/common/ErrorText";
import { Screen } from "@/components/common/Screen";
import { useCloseScreen } from "@/hooks/common/useCloseScreen";
import { useHomeZoneButton } from "@/hooks/lock/useHomeZoneButton";
import { useHomeZoneDraft } from "@/hooks/lock/useHomeZoneDraft";
import { zoneText } from "@/i18n/zone";
import type { MainScreenProps } from "@/navigation/routes";
import { HomeZoneEditor } from "@/screens/lock/HomeZoneEditor";
import type { ReactNode } from "react";

export function HomeZoneScreen({ navigation }: MainScreenProps<"HomeZone">): ReactNode {
  const draft = useHomeZoneDraft();
  const { buttonProps, errorMessage } = useHomeZoneButton(draft, useCloseScreen());
  const footer = (
    <>
      <ErrorText message={errorMessage} />
      <Button {...buttonProps} />
    </>
  );
  return (
    <Screen title={zoneText.title} onBack={navigation.goBack} footer={footer}>
      <HomeZoneEditor draft={draft} />
    </Screen>
  );
}
