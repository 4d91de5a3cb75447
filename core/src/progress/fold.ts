import { listLevelCharacters } from "../catalog/characters";
import { compareSessions } from "../sessions/order";
import type { SessionRecord } from "../sessions/sessionRecord";
import { ACHIEVEMENTS, getAchievementMetrics } from "./achievements";
import { INITIAL_PROGRESS, type ProgressState, type WeeklyScore } from "./progressState";
import type { ScoredSession } from "./scoredSession";
import { scoreSession } from "./scoreSession";

export type FoldResult = {
  progress: ProgressState;
  /** In start order. */
  sessions: ScoredSession[];
  /** The weeks that `sessions` added XP to, by week start. */
  weeklyScores: Map<string, WeeklyScore>;
  /** What `sessions` unlocked, dated by the end of the session that did. */
  achievements: { code: string; earnedAtMs: number }[];
  characters: { characterId: string; acquiredAtMs: number }[];
};

/** Adds to `result` what the step from `result.progress` to `nextProgress` unlocks. */
function collectUnlocks(result: FoldResult, nextProgress: ProgressState, endMs: number): void {
  const before = getAchievementMetrics(result.progress);
  const after = getAchievementMetrics(nextProgress);
  for (const { code, metric, target } of ACHIEVEMENTS) {
    if (before[metric] < target && after[metric] >= target) {
      result.achievements.push({ code, earnedAtMs: endMs });
    }
  }
  if (after.level === before.level) return;
  const ownedCharacters = listLevelCharacters(before.level);
  for (const character of listLevelCharacters(after.level)) {
    if (!ownedCharacters.includes(character)) {
      result.characters.push({ characterId: character.id, acquiredAtMs: endMs });
    }
  }
}

/**
 * Returns whether a new or changed `session` can be folded onto `progress`. If not, the whole
 * history must be folded again.
 */
export function canAppendSession({ lastCounted }: ProgressState, session: SessionRecord): boolean {
  return lastCounted === null || compareSessions(lastCounted, session) < 0;
}

/** Scores `sessions` in start order. Each must satisfy `canAppendSession` for `checkpoint`. */
export function foldSessions(
  sessions: Iterable<SessionRecord>,
  checkpoint: ProgressState = INITIAL_PROGRESS,
): FoldResult {
  const result: FoldResult = {
    progress: checkpoint,
    sessions: [],
    weeklyScores: new Map(),
    achievements: [],
    characters: [],
  };
  for (const record of [...sessions].sort(compareSessions)) {
    const { progress, session, weeklyScore } = scoreSession(result.progress, record);
    result.sessions.push(session);
    if (weeklyScore) {
      result.weeklyScores.set(weeklyScore.weekStart, weeklyScore);
      collectUnlocks(result, progress, weeklyScore.reachedAtMs);
    }
    result.progress = progress;
  }
  return result;
}
