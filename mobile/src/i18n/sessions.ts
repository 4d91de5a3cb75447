import { formatCount, formatXp } from "@/utils/format";
import { MIN_COUNTED_MIN } from "@unlatch/core/sessions/limits";

export const sessionText = {
  inProgress: "Session in progress",
  live: "Live",
  liveSession: "Live session",
  session: "Session",
  daySessions: "Sessions",
  notCounted: "Not counted",
  formatSince: (time: string): string => `Since ${time}`,
  syncStatus: { pending: "Not synced yet", refused: "Couldn’t be synced" },
  syncExplanation: {
    pending: "It’s saved on this phone and uploads by itself once Unlatch can be reached.",
    refused:
      "Its times weren’t accepted, so it earns no XP. Check that your phone sets its date and time automatically.",
  },
  notCountedReason: {
    tooShort: `A session counts from ${MIN_COUNTED_MIN} minutes. This one earned no XP and left your streak as it was.`,
    overlap: "It overlaps a session from another phone, and that one counted.",
  },
  liveHint: `It ends when you get home and counts from ${MIN_COUNTED_MIN} minutes.`,
  otherPhoneHint: "Another phone started this session. It ends when that phone gets home.",
  start: "Start",
  end: "End",
  duration: "Duration",
  focusTime: "Focus time",
  noValue: "–",
  xpEarned: "XP earned",
  xpSources: {
    minuteXp: "Training minutes",
    goalBonusXp: "Daily goal bonus",
    streakBonusXp: "Streak bonus",
  },
  recordsSet: "Personal records set",
  endSession: "End session now",
  endTitle: "End this session?",
  endMessage: "Your apps stay unlocked until you’re home, but the clock stops here.",
  endTooShortMessage: `It’s under ${MIN_COUNTED_MIN} minutes, so it won’t count. Your apps stay unlocked until you’re home.`,
  endConfirm: "End session",
  delete: "Delete",
  deleteTitle: "Delete this session?",
  deleteConfirm: "Delete session",
  formatDeletionLoss(lostXp: number, streakBefore: number, streakAfter: number): string {
    const xpLoss =
      lostXp > 0 ? `You lose ${formatXp(lostXp)}, bonuses included.` : "You lose no XP.";
    const streakLoss =
      streakAfter < streakBefore
        ? `Your streak drops from ${streakBefore} to ${formatCount(streakAfter, "day")}.`
        : "Your streak stays.";
    return `${xpLoss} ${streakLoss} Achievements and characters are yours to keep.`;
  },
  emptyDayTitle: "No sessions on this day",
  emptyDayHint: `Leave home for ${MIN_COUNTED_MIN} minutes or more to fill a day.`,
  missingTitle: "This session was deleted",
  missingHint: "Go back to see your other sessions.",
  unreadable: "Your sessions couldn’t be read from this phone.",
};
