import { useSessions } from "@/hooks/sessions/useSessions";
import { ACHIEVEMENTS, type Achievement } from "@unlatch/core/progress/achievements";
import { useProfile } from "./useProfile";

export type AchievementProgress = Achievement & { value: number; isEarned: boolean };

/** Lists the achievements open to the user. Device progress makes them current offline. */
export function useAchievements(): AchievementProgress[] {
  const { achievements, pro } = useProfile();
  const { progress } = useSessions();
  return ACHIEVEMENTS.filter(({ isPro }) => pro || !isPro).map((achievement) => {
    const value = progress[achievement.metric];
    const isGranted = achievements.some(({ code }) => code === achievement.code);
    return { ...achievement, value, isEarned: isGranted || value >= achievement.target };
  });
}
