import { Button } from "@/components/common/Button";
import { ErrorText } from "@/components/common/ErrorText";
import { Screen } from "@/components/common/Screen";
import { useAction } from "@/hooks/common/useAction";
import { useHomeZoneDraft } from "@/hooks/lock/useHomeZoneDraft";
import { commonText } from "@/i18n/common";
import { zoneText } from "@/i18n/zone";
import type { MainScreenProps } from "@/navigation/routes";
import { HomeZoneEditor } from "@/screens/lock/HomeZoneEditor";
import type { ReactNode } from "react";

export function HomeZoneScreen({ navigation }: MainScreenProps<"HomeZone">): ReactNode {
  const draft = useHomeZoneDraft();
  const save = useAction(() => draft.saveZone().then(navigation.goBack));
  const footer = (
    <>
      <ErrorText message={save.errorMessage} />
      <Button
        label={commonText.save}
        isDisabled={draft.center === null}
        isLoading={save.isPending}
        onPress={save.run}
      />
    </>
  );
  return (
    <Screen title={zoneText.title} onBack={navigation.goBack} footer={footer}>
      <HomeZoneEditor draft={draft} />
    </Screen>
  );
}
