export const LOCK_APPEARANCE = {
  locked: { icon: "lock-closed", tone: "accent" },
  unlocked: { icon: "lock-open", tone: "green" },
  paused: { icon: "lock-open", tone: "green" },
  off: { icon: "power", tone: "muted" },
} as const;
