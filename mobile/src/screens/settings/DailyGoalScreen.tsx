import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { ErrorText } from "@/components/common/ErrorText";
import { Sheet } from "@/components/common/Sheet";
import { SliderField } from "@/components/common/SliderField";
import { useAccount } from "@/context/accountContext";
import { useAction } from "@/hooks/common/useAction";
import { useCloseScreen } from "@/hooks/common/useCloseScreen";
import { useProfile } from "@/hooks/profile/useProfile";
import { commonText } from "@/i18n/common";
import { homeText } from "@/i18n/home";
import { settingsText } from "@/i18n/settings";
import type { MainScreenProps } from "@/navigation/routes";
import { formatMinutes } from "@/utils/format";
import { MAX_DAILY_GOAL_MIN, MIN_DAILY_GOAL_MIN } from "@unlatch/core/contract/fields";
import { useState, type ReactNode } from "react";

const GOAL_STEP_MIN = 5;

export function DailyGoalScreen({ navigation }: MainScreenProps<"DailyGoal">): ReactNode {
  const closeScreen = useCloseScreen();
  const { updateProfile } = useAccount().profile;
  const [dailyGoalMin, setDailyGoalMin] = useState(useProfile().dailyGoalMin);
  const save = useAction(() => updateProfile({ dailyGoalMin }).then(closeScreen));

  return (
    <Sheet title={homeText.dailyGoal} onClose={navigation.goBack}>
      <AppText tone="muted">{settingsText.goalHint}</AppText>
      <SliderField
        label={settingsText.goalSlider}
        value={dailyGoalMin}
        valueText={formatMinutes(dailyGoalMin)}
        min={MIN_DAILY_GOAL_MIN}
        max={MAX_DAILY_GOAL_MIN}
        step={GOAL_STEP_MIN}
        onChange={setDailyGoalMin}
      />
      <ErrorText message={save.errorMessage} />
      <Button label={commonText.save} isLoading={save.isPending} onPress={save.run} />
    </Sheet>
  );
}
