import { listLevelCharacters, type Character } from "@unlatch/core/catalog/characters";
import type { Achievement } from "@unlatch/core/progress/achievements";
import { getLevel } from "@unlatch/core/progress/level";
import { z } from "zod";

/** The progress that the user has already been told about. */
export const announcedProgressSchema = z.object({
  /** Sessions that ended by this time are announced. */
  untilMs: z.number(),
  totalXp: z.number(),
  achievementCodes: z.array(z.string()),
});

type AnnouncedProgress = z.infer<typeof announcedProgressSchema>;

export type Reward = {
  xp: number;
  /** Null when the level is unchanged. */
  level: number | null;
  achievements: Achievement[];
  characters: Character[];
};

/** Returns what was gained since `announced`, or null when no XP was gained. */
export function getReward(
  announced: AnnouncedProgress,
  totalXp: number,
  earnedAchievements: Achievement[],
): Reward | null {
  if (totalXp <= announced.totalXp) return null;
  const level = getLevel(totalXp);
  const announcedLevel = getLevel(announced.totalXp);
  const announcedCharacters = listLevelCharacters(announcedLevel);
  return {
    xp: totalXp - announced.totalXp,
    level: level > announcedLevel ? level : null,
    achievements: earnedAchievements.filter(
      ({ code }) => !announced.achievementCodes.includes(code),
    ),
    characters: listLevelCharacters(level).filter(
      (character) => !announcedCharacters.includes(character),
    ),
  };
}
