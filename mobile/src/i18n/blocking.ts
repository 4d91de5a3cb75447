import { formatCount } from "@/utils/format";

export const blockingText = {
  shield: {
    title: "Locked by Unlatch",
    message: "Head out to train and this opens by itself. Need it now? Pause the lock in Unlatch.",
    closeButton: "Close",
    homeScreenButton: "Go to home screen",
  },
  serviceNotification: {
    channelName: "App lock",
    body: "Running so that your apps lock and unlock on time.",
  },
  nudgeChannelName: "Nudges from friends",
  picker: {
    title: "Apps to lock",
    heading: "Choose what stays locked at home",
    privacyNote: "Your choice never leaves this phone.",
    nothingPicked: "Nothing picked yet",
    chooseApps: "Choose apps",
    changeApps: "Change apps",
    search: "Search apps",
    essentialAppsNote: "Phone, texts, alarms and Settings always stay open, so they aren’t listed.",
    loading: "Loading your apps",
    loadFailed: "Your apps couldn’t be listed.",
    saveFailed: "Your choice couldn’t be saved. Try again.",
    noMatchTitle: "No apps found",
    noMatchHint: "Check the spelling, or try a shorter name.",
    formatApps: (count: number): string => formatCount(count, "app"),
    formatCategories: (count: number): string => formatCount(count, "category", "categories"),
    formatWebsites: (count: number): string => formatCount(count, "website"),
    formatAppLimit: (maxCount: number): string =>
      `iPhone can lock up to ${maxCount} apps picked one by one. Pick fewer, or pick only whole categories.`,
    formatSave: (count: number): string =>
      count === 0 ? "Save with no apps" : `Save ${formatCount(count, "app")}`,
  },
};
