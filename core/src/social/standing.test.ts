import { describe, expect, test } from "vitest";
import { getStanding } from "./standing";

function createEntries(xpByUserId: Record<string, number>) {
  return Object.entries(xpByUserId).map(([userId, xp], index) => ({
    userId,
    displayName: userId,
    characterId: "kettle",
    xp,
    rank: index + 1,
  }));
}

describe("getStanding", () => {
  test("chases the friend directly above, not the leader", () => {
    const standing = getStanding(createEntries({ ada: 900, ben: 350, viewer: 300 }), "viewer");
    expect(standing).toMatchObject({ kind: "chasing", rival: { userId: "ben" }, gapXp: 50 });
  });

  test("chases with no gap after losing a tie", () => {
    const standing = getStanding(createEntries({ ada: 300, viewer: 300 }), "viewer");
    expect(standing).toMatchObject({ kind: "chasing", gapXp: 0 });
  });

  test("measures the lead over the second entry", () => {
    const standing = getStanding(createEntries({ viewer: 300, ada: 120, ben: 0 }), "viewer");
    expect(standing).toMatchObject({ kind: "leading", rival: { userId: "ada" }, gapXp: 180 });
  });

  test("has no leader before anyone earns XP", () => {
    expect(getStanding(createEntries({ viewer: 0, ada: 0 }), "viewer")?.kind).toBe("noXp");
  });

  test("reports a viewer without friends", () => {
    expect(getStanding(createEntries({ viewer: 0 }), "viewer")?.kind).toBe("noFriends");
  });
});
