const LEVEL_STEP_XP = 100;

/** Returns the total XP at which `level` is reached. */
export function getLevelThresholdXp(level: number): number {
  return (LEVEL_STEP_XP * level * (level + 1)) / 2;
}

export function getLevel(totalXp: number): number {
  // The positive root of getLevelThresholdXp(level) = totalXp.
  return Math.floor((Math.sqrt(1 + (8 * totalXp) / LEVEL_STEP_XP) - 1) / 2);
}
