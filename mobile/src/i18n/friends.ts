import { formatCount, formatMinutes, formatNumber, formatShortDay } from "@/utils/format";

export const friendsText = {
  title: "Friends",
  formatSummary: (friendCount: number, requestCount: number): string =>
    formatCount(friendCount, "friend") +
    (requestCount > 0 ? ` · ${formatCount(requestCount, "request")}` : ""),
  addFriend: "Add friend",
  addFirstFriend: "Add your first friend",
  loading: "Loading friends",
  loadFailed: "Couldn’t load your friends",
  offline: "You’re offline",
  refreshFailed: "Couldn’t refresh",
  staleHint: "What you see may be out of date.",
  empty: "Train with friends",
  emptyHint: "See who’s training, compare streaks and nudge each other out the door.",

  trainingNow: "Training now",
  otherFriends: "Friends",
  incoming: "Requests",
  outgoing: "Sent requests",
  formatShowRequests: (count: number): string => `Review ${formatCount(count, "request")}`,
  showEveryone: "Show all friends",
  formatUsername: (username: string): string => `@${username}`,
  formatLevel: (level: number): string => `Level ${level}`,
  formatStreak: (dayCount: number): string => `${formatNumber(dayCount)}-day streak`,

  accept: "Accept",
  decline: "Decline",
  formatAccept: (name: string): string => `Accept ${name}`,
  formatDecline: (name: string): string => `Decline ${name}`,
  formatCancel: (name: string): string => `Cancel request to ${name}`,
};

export const addFriendText = {
  methods: { username: "Username", inviteCode: "Invite code", contacts: "Contacts" },
  add: "Add",
  formatAdd: (name: string): string => `Add ${name}`,
  requested: "Sent",
  alreadyFriends: "Friends",

  searchLabel: "Search by username",
  formatSearchHint: (username: string): string => `Friends find you as @${username}.`,
  searchPrompt: "Who do you train with?",
  searchPromptHint: "Type at least the first 3 characters of their username.",
  searching: "Searching",
  searchFailed: "Couldn’t search",
  noResults: "No one found",
  noResultsHint: "Check the spelling, or send them your invite code.",

  ownCode: "Your invite code",
  ownCodeHint: "Anyone who enters it sends you a request.",
  share: "Share",
  copy: "Copy",
  copied: "Copied",
  formatInviteCode: (code: string): string => `${code.slice(0, 4)}-${code.slice(4)}`,
  formatInvitation: (code: string): string =>
    `Train with me on Unlatch. Open Friends, tap Add friend and enter my invite code: ${code}`,
  friendCode: "A friend’s invite code",
  codePlaceholder: "ABCD-2345",
  sendRequest: "Send request",
  formatRequestSent: (name: string): string => `Request sent to ${name}`,
  formatNowFriends: (name: string): string => `You and ${name} are now friends`,

  contactsTitle: "Find people you know",
  contactsHint:
    "Numbers are scrambled before they leave your phone, and we don’t keep them. Names never leave it.",
  matchContacts: "Match contacts",
  matching: "Checking your contacts",
  matchFailed: "Couldn’t check your contacts",
  contactsAccess: {
    denied: {
      title: "Contacts access is off",
      message: "Allow it in your phone’s settings, then match again.",
    },
    limited: {
      title: "Some contacts weren’t checked",
      message: "Unlatch sees only the contacts that you shared with it.",
    },
  },
  matches: "On Unlatch",
  noMatches: "No contacts found on Unlatch",
  noMatchesHint: "People appear here once they add their number. Send them your invite code.",
  addOwnNumber: "Let friends find you",
  addOwnNumberHint: "Add your phone number",
  ownNumber: "Your phone number",
  ownNumberHint: "Friends can find you by it",
};

export const friendProfileText = {
  title: "Friend",
  loading: "Loading profile",
  loadFailed: "Couldn’t load this profile",
  notFriends: "No longer friends",
  goBack: "Go back",
  comparison: "Side by side",
  you: "You",
  weeklyXp: "This week",
  currentStreak: "Current streak",
  bestStreak: "Best streak",
  formatComparison: (label: string, ownValue: string, name: string, friendValue: string): string =>
    `${label}: you ${ownValue}, ${name} ${friendValue}`,
  recentDays: "Recent sessions",
  formatRecentSummary: (dayCount: number, weekCount: number): string =>
    `${formatCount(dayCount, "day")} in ${weekCount} weeks`,
  formatRecentDays: (days: string[]): string =>
    days.length === 0 ? "No recent sessions" : `Trained on ${days.map(formatShortDay).join("; ")}`,
  weekdayInitials: ["M", "T", "W", "T", "F", "S", "S"],
  remove: "Remove friend",
  confirmRemove: "Remove",
  formatRemoveTitle: (name: string): string => `Remove ${name}?`,
  removeMessage: "You’ll leave each other’s board and friends list. They won’t be told.",
};

export const nudgeText = {
  nudge: "Nudge",
  formatCooldown: (remainingMin: number): string => `Nudge again in ${formatMinutes(remainingMin)}`,
  trainingHint: "No nudge needed: they’re training now.",
  formatNotificationTitle: (name: string): string => `${name} nudged you`,
  notificationBody: "Time to get out the door and train.",
};

export const blockText = {
  title: "Blocked people",
  block: "Block",
  formatBlock: (name: string): string => `Block ${name}`,
  formatConfirmTitle: (name: string): string => `Block ${name}?`,
  confirmMessage:
    "You won’t be able to see, add or nudge each other. They won’t be told. You can undo this in Settings.",
  unblock: "Unblock",
  formatUnblock: (name: string): string => `Unblock ${name}`,
  listHint: "Unblocking lets you find each other again. It doesn’t bring the friendship back.",
  loadFailed: "Couldn’t load blocked people",
  empty: "No one is blocked",
  emptyHint: "You can block someone from their profile or their friend request.",
};

export const phoneNumberText = {
  title: "Phone number",
  intro:
    "Friends who have your number can find you when they match their contacts. We keep it only in scrambled form, and never show it.",
  number: "Your mobile number",
  numberHint: "We’ll text you a code to check that it’s yours.",
  invalidNumber: "Enter your full number, like +1 415 555 0100.",
  sendCode: "Send code",
  verify: "Verify",
  editNumber: "Use a different number",
  verified: "Your number is verified",
  verifiedHint: "Friends who have it in their contacts can find you.",
  remove: "Remove number",
  confirmRemove: "Remove",
  removeTitle: "Remove your number?",
  removeMessage: "People will no longer find you through their contacts. Your friends stay.",
};
