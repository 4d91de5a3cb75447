import { formatCount, formatMinutes, formatXp } from "@/utils/format";
import { MIN_COUNTED_MIN } from "@unlatch/core/sessions/limits";

export const homeText = {
  formatGreeting: (name: string): string => `Hi, ${name}`,
  offline: "Offline",
  formatPending: (sessionCount: number): string =>
    `${formatCount(sessionCount, "session")} saved on this phone`,
  pendingMessage: "Your XP and streak are up to date. Syncing resumes when you’re online.",
  formatRefused: (sessionCount: number): string =>
    `${formatCount(sessionCount, "session")} couldn’t be synced`,
  refusedMessage: "Open its day in the calendar to see why, or to delete it.",
  dailyGoal: "Daily goal",
  formatRingGoal: (goalMin: number): string => `of ${goalMin} min`,
  formatRingValue: (totalMin: number, goalMin: number): string =>
    `${totalMin} of ${goalMin} minutes`,
  formatRemaining: (remainingMin: number): string => `${formatMinutes(remainingMin)} to go`,
  goalMet: "Goal met",
  goalMetProvisionally: "Goal in reach",
  provisionalHint: "Counts once this session ends",
  formatWeeklyXp: (xp: number): string => `${formatXp(xp)} this week`,
  currentSession: "Current session",
  lastSession: "Last session",
  noSessionsTitle: "No sessions yet",
  noSessionsHint: `One starts when you leave home, and counts from ${MIN_COUNTED_MIN} minutes.`,
  startSession: "Start session",
  streak: "Streak",
  thisMonth: "This month",
  bestStreak: "Best streak",
  previousMonth: "Previous month",
  nextMonth: "Next month",
  weekdays: ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"],
  formatTrainedDay: (day: string): string => `${day}, trained`,
  reward: {
    title: "Session complete",
    combinedTitle: "Your latest sessions",
    formatLevel: (level: number): string => `You reached level ${level}`,
    formatAchievement: (name: string): string => `New achievement: ${name}`,
    formatCharacter: (name: string): string => `New character: ${name}`,
    dismiss: "Dismiss",
  },
};
