import { IconTile } from "@/components/common/IconTile";
import { ListGroup } from "@/components/common/ListGroup";
import { ListRow } from "@/components/common/ListRow";
import { Screen } from "@/components/common/Screen";
import { Section } from "@/components/common/Section";
import { useOpenPrivacyPolicy } from "@/hooks/common/useOpenPrivacyPolicy";
import { useTracking } from "@/hooks/lock/useTracking";
import { useProfile } from "@/hooks/profile/useProfile";
import { commonText } from "@/i18n/common";
import { homeText } from "@/i18n/home";
import { lockText } from "@/i18n/lock";
import { settingsText as text } from "@/i18n/settings";
import { zoneText } from "@/i18n/zone";
import type { MainScreenProps } from "@/navigation/routes";
import type { ReactNode } from "react";
import { AccountActions } from "./AccountActions";

export function SettingsScreen({ navigation }: MainScreenProps<"Settings">): ReactNode {
  const { appCount, isLockEnabled, homeZone } = useTracking();
  const { dailyGoalMin, pro, username } = useProfile();
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  const plan = pro ? "pro" : "free";

  return (
    <Screen title={text.title} onBack={navigation.goBack}>
      <Section title={text.lockSection}>
        <ListGroup>
          <ListRow
            title={lockText.apps.title}
            subtitle={isLockEnabled ? lockText.apps.formatCount(appCount) : text.lockSwitchedOff}
            leading={<IconTile icon="apps-outline" />}
            onPress={() => navigation.navigate("BlockedApps")}
          />
          <ListRow
            title={zoneText.title}
            subtitle={homeZone ? text.formatHomeRadius(homeZone.radiusM) : text.homeNotSet}
            leading={<IconTile icon="home-outline" />}
            onPress={() => navigation.navigate("HomeZone")}
          />
          <ListRow
            title={homeText.dailyGoal}
            subtitle={text.formatGoal(dailyGoalMin)}
            leading={<IconTile icon="flag-outline" />}
            onPress={() => navigation.navigate("DailyGoal")}
          />
          <ListRow
            title={text.pause}
            subtitle={text.pauseDetail[plan]}
            leading={<IconTile icon="pause-outline" />}
            onPress={() => navigation.navigate("Pause")}
          />
        </ListGroup>
      </Section>
      <Section title={text.accountSection}>
        <ListGroup>
          <ListRow
            title={text.editName}
            subtitle={`@${username}`}
            leading={<IconTile icon="person-outline" tone="blue" />}
            onPress={() => navigation.navigate("EditName")}
          />
          <ListRow
            title={text.purchases}
            subtitle={text.purchasesDetail[plan]}
            leading={<IconTile icon="sparkles-outline" tone="amber" />}
            onPress={() => navigation.navigate("Store")}
          />
          <ListRow
            title={text.blockedPeople}
            subtitle={text.blockedPeopleDetail}
            leading={<IconTile icon="ban-outline" tone="blue" />}
            onPress={() => navigation.navigate("BlockedPeople")}
          />
          <ListRow
            title={commonText.privacyPolicy}
            subtitle={text.privacyDetail}
            leading={<IconTile icon="shield-checkmark-outline" tone="blue" />}
            onPress={openPrivacyPolicy}
          />
        </ListGroup>
      </Section>
      <AccountActions />
    </Screen>
  );
}
