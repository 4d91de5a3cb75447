import { Chip } from "@/components/common/Chip";
import { Screen } from "@/components/common/Screen";
import { GoalCard } from "@/components/home/GoalCard";
import { RewardCard } from "@/components/home/RewardCard";
import { LockCard } from "@/components/lock/LockCard";
import { useCurrentTimeMs } from "@/hooks/common/useCurrentTimeMs";
import { useIsOnline } from "@/hooks/common/useIsOnline";
import { useTracking } from "@/hooks/lock/useTracking";
import { useProfile } from "@/hooks/profile/useProfile";
import { useReward } from "@/hooks/sessions/useReward";
import { useSessions } from "@/hooks/sessions/useSessions";
import { homeText } from "@/i18n/home";
import { profileText } from "@/i18n/profile";
import type { TabScreenProps } from "@/navigation/routes";
import { formatDay } from "@/utils/format";
import { getDurationMin } from "@unlatch/core/sessions/duration";
import type { ReactNode } from "react";
import { CalendarSection } from "./CalendarSection";
import { LatestSessionSection } from "./LatestSessionSection";
import { SetupBanners } from "./SetupBanners";

export function HomeScreen({ navigation }: TabScreenProps<"Home">): ReactNode {
  const { displayName, characterId, dailyGoalMin } = useProfile();
  const { lock, pendingCrossing, liveSession } = useTracking();
  const { today, progress, latestSession } = useSessions();
  const { reward, dismissReward } = useReward();
  const isOnline = useIsOnline();
  const nowMs = useCurrentTimeMs(liveSession || lock.state === "paused" ? 1000 : null);
  const liveMin = liveSession ? Math.max(0, getDurationMin({ ...liveSession, endMs: nowMs })) : 0;

  return (
    <Screen
      isTab
      title={homeText.formatGreeting(displayName)}
      subtitle={formatDay(today)}
      headerAction={
        isOnline ? (
          <Chip tone="blue" label={profileText.formatLevel(progress.level)} />
        ) : (
          <Chip icon="cloud-offline-outline" tone="amber" label={homeText.offline} />
        )
      }
    >
      <LockCard
        lock={lock}
        pendingCrossing={pendingCrossing}
        nowMs={nowMs}
        onExplain={() => navigation.navigate("LockStatus")}
        onPause={() => navigation.navigate("Pause")}
      />
      <SetupBanners onNavigate={(route) => navigation.navigate(route)} />
      {reward && (
        <RewardCard
          reward={reward}
          isFromOneSession={reward.xp === latestSession?.xp}
          characterId={characterId}
          onDismiss={dismissReward}
        />
      )}
      <GoalCard
        countedMin={progress.todayMin}
        provisionalMin={liveSession?.day === today ? liveMin : 0}
        goalMin={dailyGoalMin}
        weeklyXp={progress.weeklyXp}
      />
      <LatestSessionSection
        onOpen={({ id, day }) => navigation.navigate("SessionDetail", { sessionId: id, day })}
      />
      <CalendarSection onDayPress={(day) => navigation.navigate("DaySessions", { day })} />
    </Screen>
  );
}
