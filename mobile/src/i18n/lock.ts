import { formatCount, formatMinutes } from "@/utils/format";
import { IMPRECISE_MIN_RADIUS_M } from "@unlatch/core/presence/homeZone";

export const lockText = {
  states: { locked: "Locked", unlocked: "Unlocked", paused: "Unlocked", off: "Lock off" },
  questions: {
    locked: "Why is it locked?",
    unlocked: "Why is it unlocked?",
    paused: "Why is it unlocked?",
    off: "Why is the lock off?",
  },
  reasons: {
    atHome: "You’re at home. Head out to train and your apps unlock by themselves.",
    away: "You’re away from home. Your apps lock again when you’re back.",
    paused: "The lock is paused. It comes back on by itself.",
    locationDenied: "Without location, Unlatch can’t tell when you leave.",
    positionUnknown: "Unlatch hasn’t had a clear fix on your location yet.",
    awayExpired: "Unlatch hasn’t been able to confirm for two hours that you’re still out.",
    notAuthorized: "Unlatch isn’t allowed to lock apps yet.",
    noApps: "You haven’t chosen any apps to lock.",
    switchedOff: "You switched the lock off. Sessions are still recorded.",
    noHome: "Unlatch doesn’t know where home is yet.",
  },
  history: {
    atHome: "Locked: you were at home",
    away: "Unlocked: you were away from home",
    paused: "Unlocked: you paused the lock",
    locationDenied: "Locked: location was off",
    positionUnknown: "Locked: waiting for your location",
    awayExpired: "Locked: no location for two hours",
    notAuthorized: "Off: no permission to lock apps",
    noApps: "Off: no apps chosen",
    switchedOff: "Off: you switched it off",
    noHome: "Off: no home set",
  },
  pendingCrossing: {
    away: "Looks like you’re leaving. Confirming takes up to a minute.",
    home: "Looks like you’re back. Confirming takes up to a minute.",
  },
  formatTimeLeft: (timer: string): string => `${timer} left`,
  historyTitle: "Recent changes",
  historyDetail: "Only on this phone",
  checkLocation: "Check my location now",
  checkResults: {
    home: "Checked: you’re inside your home zone.",
    away: "Checked: you’re outside your home zone.",
    inconclusive: "No clear fix. Try again outdoors or near a window.",
  },
  pause: {
    open: "Pause",
    title: "Pause the lock",
    freeIntro: "Need an app for a moment? You get one pause a day.",
    proIntro: "With Pro you can pause as often as you like.",
    formatOption: (durationMin: number): string => `Pause for ${formatMinutes(durationMin)}`,
    usedTitle: "Today’s pause is used",
    usedHint: "You get a new one tomorrow. Pro has no limit, and longer pauses.",
    getPro: "See Pro",
    formatActive: (time: string): string => `Paused until ${time}`,
    lockOffTitle: "Nothing to pause",
    lockOffHint: "The lock is off, so your apps are already open.",
    schedulingFailed:
      "Your phone couldn’t schedule the re-lock, so the pause didn’t start and wasn’t used. Try again.",
  },
  permissions: {
    screenTime: {
      title: "Screen Time access",
      detail: "Unlatch never sees which apps you pick or use.",
      action: "Allow Screen Time",
    },
    usageAccess: {
      title: "Usage access",
      detail: "To notice when a locked app opens. This stays on your phone.",
      action: "Allow usage access",
    },
    overlay: {
      title: "Display over other apps",
      detail: "To cover a locked app while you’re at home.",
      action: "Allow display over apps",
    },
  },
  authorized: "Unlatch can lock apps",
  apps: {
    title: "Blocked apps",
    choose: "Choose apps",
    change: "Change apps",
    formatCount: (appCount: number): string =>
      appCount === 0 ? "No apps chosen" : `${formatCount(appCount, "app")} chosen`,
    privacy: "The list stays on this phone.",
    switchTitle: "Lock at home",
    switchDetail: "Sessions are recorded either way.",
    switchOffTitle: "Switch the lock off?",
    switchOffMessage:
      "Your apps stay open at home until you switch it back on. For a short break, use a pause.",
    switchOffConfirm: "Switch off",
  },
  problems: {
    newPhone: {
      title: "Set up this phone",
      message: "Your apps and your home never leave a phone, so each one needs its own setup.",
      action: "Start setup",
    },
    notAuthorized: {
      title: "Blocking is off",
      message: "Unlatch needs your phone’s permission to lock apps. Until then nothing is blocked.",
      action: "Try again",
    },
    noApps: {
      title: "No apps to lock",
      message: "Pick the apps that keep you on the sofa.",
      action: "Choose apps",
    },
    switchedOff: {
      title: "The lock is switched off",
      message: "Your apps stay open at home.",
      action: "Switch it on",
    },
    noHome: {
      title: "Home isn’t set",
      message: "Set it while you’re there, and your trips start to count.",
      action: "Set home",
    },
    locationDenied: {
      title: "Unlocking needs location",
      message: "Your apps stay locked, even at the gym, until you set location to Always.",
      action: "Allow location",
    },
    servicesOff: {
      title: "Location services are off",
      message: "Unlocking needs location, so your apps stay locked until you turn it on.",
      action: "Open settings",
    },
    whileUsing: {
      title: "Apps won’t unlock in the background",
      message:
        "Set location to Always. Until then, open Unlatch when you’re out. Apps lock again, and the session ends, two hours after the last check.",
      action: "Open settings",
    },
    imprecise: {
      title: "Automatic unlocking needs precise location",
      message: `Without it your zone is at least ${IMPRECISE_MIN_RADIUS_M} m and you have to open Unlatch when you’re out. Apps lock again, and the session ends, two hours after the last check.`,
      action: "Open settings",
    },
  },
};
