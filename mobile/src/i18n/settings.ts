import { formatCount, formatMinutes } from "@/utils/format";

export const settingsText = {
  title: "Settings",
  lockSection: "Lock and training",
  accountSection: "Account",
  lockSwitchedOff: "Lock switched off",
  homeNotSet: "Not set",
  formatHomeRadius: (radiusM: number): string => `${radiusM} m around home`,
  formatGoal: (goalMin: number): string => `${formatMinutes(goalMin)} a day`,
  goalSlider: "Minutes a day",
  goalHint: "Meeting it earns a bonus once a day. A change applies from your next session.",
  pause: "Pause lock",
  pauseDetail: { free: "One pause a day", pro: "Unlimited with Pro" },
  editName: "Name and username",
  purchases: "Purchases and restore",
  purchasesDetail: { free: "Pro and character packs", pro: "You have Pro" },
  blockedPeople: "Blocked people",
  blockedPeopleDetail: "They can’t find or contact you",
  privacyDetail: "What stays on your phone",
  signOut: "Sign out",
  signOutTitle: "Sign out?",
  formatSignOutMessage(pendingCount: number): string {
    const message =
      "Your apps unlock, a live session ends, and trips stop counting until you sign in again.";
    return pendingCount === 0
      ? message
      : `${message} This phone keeps ${formatCount(pendingCount, "unsynced session")} for then.`;
  },
  deleteAccount: "Delete account",
  deleteTitle: "Delete your account?",
  deleteMessage:
    "Your sessions, XP, achievements and friendships are deleted for good, and your apps unlock. Purchases can be restored to a new account.",
  deleteConfirm: "Delete for good",
};
