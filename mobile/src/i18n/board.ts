import { formatClockTime, formatShortDay, formatXp } from "@/utils/format";
import { addDays } from "@unlatch/core/progress/calendar";

export const boardText = {
  title: "Board",
  formatWeek: (weekStart: string): string =>
    `${formatShortDay(weekStart)} – ${formatShortDay(addDays(weekStart, 6))}`,
  loading: "Loading the board",
  loadFailed: "Couldn’t load the board",
  loadFailedHint: "Check your connection and try again.",
  formatUpdatedToday: (timeMs: number): string => `Last updated ${formatClockTime(timeMs)}`,
  formatUpdatedEarlier: (day: string, timeMs: number): string =>
    `Last updated ${formatShortDay(day)}, ${formatClockTime(timeMs)}`,

  yourRank: "Your rank",
  thisWeek: "This week",
  formatRank: (rank: number): string => `#${rank}`,
  formatMemberCount: (count: number): string => `of ${count}`,
  formatBehind: (gapXp: number, name: string): string => `${formatXp(gapXp)} behind ${name}`,
  behindHint: "Next to chase",
  formatAhead: (gapXp: number, name: string): string => `${formatXp(gapXp)} ahead of ${name}`,
  aheadHint: "You’re leading the week",
  formatTied: (name: string): string => `Tied with ${name}`,
  tieLostHint: "They got there first. One session puts you ahead.",
  tieWonHint: "You got there first, so you lead.",
  noXp: "First place is open",
  noXpHint: "No one has earned XP yet. The first session takes the lead.",
  formatChaseProgress: (name: string): string => `Progress towards ${name}`,

  ranking: "Ranking",
  you: "You",
  formatRowLabel: (rank: number, name: string, xp: number): string =>
    `Rank ${rank}, ${name}, ${formatXp(xp)}`,
  noFriends: "No one to chase yet",
  noFriendsHint: "Add a friend and see who earns more XP by Sunday night.",
};
