import { useAccount } from "@/context/accountContext";
import { useAction } from "@/hooks/common/useAction";
import { commonText } from "@/i18n/common";
import { zoneText } from "@/i18n/zone";
import type { HomeZoneDraft } from "./useHomeZoneDraft";
import { useTracking } from "./useTracking";

type HomeZoneButton = {
  buttonProps: { label: string; isDisabled: boolean; isLoading: boolean; onPress: () => void };
  errorMessage: string | null;
};

/** The main button of the zone editor: it first requests location, and then saves `draft`. */
export function useHomeZoneButton(draft: HomeZoneDraft, onSaved: () => void): HomeZoneButton {
  const { tracking } = useAccount();
  const needsPermission = useTracking().locationAccess.permission === "undetermined";
  const { run, isPending, errorMessage } = useAction(() =>
    needsPermission ? tracking.requestLocationAccess() : draft.saveZone().then(onSaved),
  );
  return {
    buttonProps: {
      label: needsPermission ? zoneText.allowLocation : commonText.save,
      isDisabled: !needsPermission && draft.center === null,
      isLoading: isPending,
      onPress: run,
    },
    errorMessage,
  };
}
