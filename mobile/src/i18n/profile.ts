import { formatCount, formatMinutes, formatNumber, formatXp } from "@/utils/format";
import type { Achievement } from "@unlatch/core/progress/achievements";

const ACHIEVEMENT_NAMES: Record<Achievement["metric"], (target: number) => string> = {
  countedSessionCount: (target) => (target === 1 ? "First session" : `${target} sessions`),
  bestStreak: (target) => `${target}-day streak`,
  level: (target) => `Level ${target}`,
  totalHours: (target) => `${target} hours`,
  goalDayCount: (target) => `${target} goal days`,
  activeWeekCount: (target) => `${target} active weeks`,
};

export const profileText = {
  formatLevel: (level: number): string => `Level ${level}`,
  formatNextLevel: (remainingXp: number, nextLevel: number): string =>
    `${formatXp(remainingXp)} to level ${nextLevel}`,
  formatFraction: (value: number, total: number): string =>
    `${formatNumber(value)} of ${formatNumber(total)}`,
  pro: "Pro",
  achievements: "Achievements",
  formatAchievement: ({ metric, target }: Achievement): string => ACHIEVEMENT_NAMES[metric](target),
  earned: "Earned",
  proTracks: "Pro tracks",
  proTracksHint: "An active week has three training days.",
  proTeaserTitle: "Three more tracks with Pro",
  proTeaserDetail: "Hours, goal days and active weeks. Past sessions count.",
  characters: "Characters",
  wearing: "Wearing",
  owned: "Owned",
  formatWear: (name: string): string => `Wear ${name}`,
  formatOpenPack: (packName: string): string => `See the ${packName}`,
  starterSource: "A starter character, yours from day one.",
  formatLevelSource: (level: number): string => `The reward for reaching level ${level}.`,
  formatPackSource: (packName: string): string => `Comes with the ${packName}.`,
  records: "Personal records",
  noRecord: "Not set yet",
  recordKinds: {
    longestSession: { name: "Longest session", formatValue: formatMinutes },
    mostWeeklyXp: { name: "Best week", formatValue: formatXp },
    longestStreak: {
      name: "Longest streak",
      formatValue: (dayCount: number): string => formatCount(dayCount, "day"),
    },
  },
};
