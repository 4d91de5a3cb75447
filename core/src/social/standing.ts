import type { BoardEntry } from "../contract/board";

/** The viewer's position relative to the nearest friend on the board. */
export type Standing = { entry: BoardEntry } & (
  | { kind: "noFriends" }
  /** No one on the board has XP yet, so the order is only alphabetical. */
  | { kind: "noXp" }
  /** `rival` is second. `gapXp` is 0 when the viewer leads by reaching the total first. */
  | { kind: "leading"; rival: BoardEntry; gapXp: number }
  /** `rival` is directly above. `gapXp` is 0 in a tie. */
  | { kind: "chasing"; rival: BoardEntry; gapXp: number }
);

/** `entries` must be in rank order. Returns null if `userId` is not among them. */
export function getStanding(entries: BoardEntry[], userId: string): Standing | null {
  const index = entries.findIndex((entry) => entry.userId === userId);
  const [above, entry, below] = [entries[index - 1], entries[index], entries[index + 1]];
  if (!entry) return null;
  if (entries.length > 1 && entries[0]?.xp === 0) return { kind: "noXp", entry };
  if (above) return { kind: "chasing", entry, rival: above, gapXp: above.xp - entry.xp };
  if (below) return { kind: "leading", entry, rival: below, gapXp: entry.xp - below.xp };
  return { kind: "noFriends", entry };
}
