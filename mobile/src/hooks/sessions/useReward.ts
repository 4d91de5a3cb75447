import { useRuntime } from "@/context/runtimeContext";
import { useStoredValue } from "@/hooks/common/useStoredValue";
import { useAchievements } from "@/hooks/profile/useAchievements";
import { announcedProgressSchema, getReward, type Reward } from "@/utils/rewards";
import { useEffect, useEffectEvent } from "react";
import { useSessions } from "./useSessions";

/** Returns the gains from sessions that the user has not been told about yet. */
export function useReward(): { reward: Reward | null; dismissReward: () => void } {
  const { clock, reportError } = useRuntime().ports;
  const { value: announced, saveValue } = useStoredValue(
    "announcedProgress",
    announcedProgressSchema,
  );
  const {
    latestSession,
    progress: { totalXp },
  } = useSessions();
  const earnedAchievements = useAchievements().filter(({ isEarned }) => isEarned);
  const latestActivityMs = latestSession ? (latestSession.endMs ?? latestSession.startMs) : 0;
  const hasNewSession = !!announced && latestActivityMs > announced.untilMs;

  function markAnnounced(untilMs: number): void {
    const achievementCodes = earnedAchievements.map(({ code }) => code);
    saveValue({ untilMs, totalXp, achievementCodes }).catch(reportError);
  }

  // Progress that changes without a new session, such as restored history, is not announced.
  // The minimum undoes a time that was stored while the clock was set ahead.
  const updateBaseline = useEffectEvent(() =>
    markAnnounced(Math.min(announced?.untilMs ?? Infinity, clock.getTimeMs())),
  );
  const isBaseline = announced !== undefined && (!hasNewSession || totalXp < announced.totalXp);
  useEffect(() => {
    if (isBaseline) updateBaseline();
  }, [isBaseline, totalXp, earnedAchievements.length]);

  return {
    reward: hasNewSession ? getReward(announced, totalXp, earnedAchievements) : null,
    dismissReward: () => markAnnounced(latestActivityMs),
  };
}
