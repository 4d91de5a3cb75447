import { IconButton } from "@/components/common/IconButton";
import { IconTile } from "@/components/common/IconTile";
import { ListGroup } from "@/components/common/ListGroup";
import { ListRow } from "@/components/common/ListRow";
import { Screen } from "@/components/common/Screen";
import { Section } from "@/components/common/Section";
import { AchievementGrid } from "@/components/profile/AchievementGrid";
import { CharacterGallery } from "@/components/profile/CharacterGallery";
import { LevelCard } from "@/components/profile/LevelCard";
import { RecordList } from "@/components/profile/RecordList";
import { useAchievements } from "@/hooks/profile/useAchievements";
import { useOwnedCharacterIds } from "@/hooks/profile/useOwnedCharacterIds";
import { useProfile } from "@/hooks/profile/useProfile";
import { useSessions } from "@/hooks/sessions/useSessions";
import { commonText } from "@/i18n/common";
import { profileText as text } from "@/i18n/profile";
import { settingsText } from "@/i18n/settings";
import type { TabScreenProps } from "@/navigation/routes";
import { CHARACTERS } from "@unlatch/core/catalog/characters";
import { PRO_PRODUCT_ID } from "@unlatch/core/catalog/products";
import type { ReactNode } from "react";

export function ProfileScreen({ navigation }: TabScreenProps<"Profile">): ReactNode {
  const profile = useProfile();
  const { level, totalXp, records } = useSessions().progress;
  const ownedIds = useOwnedCharacterIds();
  const achievements = useAchievements();
  const freeAchievements = achievements.filter(({ isPro }) => !isPro);
  const earnedCount = freeAchievements.filter(({ isEarned }) => isEarned).length;

  return (
    <Screen
      isTab
      title={commonText.tabs.Profile}
      headerAction={
        <IconButton
          icon="settings-outline"
          label={settingsText.title}
          onPress={() => navigation.navigate("Settings")}
        />
      }
    >
      <LevelCard profile={profile} level={level} totalXp={totalXp} />
      <Section
        title={text.achievements}
        detail={text.formatFraction(earnedCount, freeAchievements.length)}
      >
        <AchievementGrid achievements={freeAchievements} />
      </Section>
      {profile.pro ? (
        <Section title={text.proTracks} detail={text.proTracksHint}>
          <AchievementGrid achievements={achievements.filter(({ isPro }) => isPro)} />
        </Section>
      ) : (
        <ListGroup>
          <ListRow
            title={text.proTeaserTitle}
            subtitle={text.proTeaserDetail}
            leading={<IconTile icon="sparkles-outline" tone="amber" />}
            onPress={() => navigation.navigate("Store", { productId: PRO_PRODUCT_ID })}
          />
        </ListGroup>
      )}
      <Section
        title={text.characters}
        detail={text.formatFraction(ownedIds.size, CHARACTERS.length)}
      >
        <CharacterGallery
          ownedIds={ownedIds}
          wornId={profile.characterId}
          onOpen={(characterId) => navigation.navigate("Character", { characterId })}
        />
      </Section>
      <Section title={text.records}>
        <RecordList records={records} />
      </Section>
    </Screen>
  );
}
