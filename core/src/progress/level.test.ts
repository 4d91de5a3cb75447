import { expect, test } from "vitest";
import { getLevel, getLevelThresholdXp } from "./level";

test.each([
  [0, 0],
  [99, 0],
  [100, 1],
  [299, 1],
  [300, 2],
  [1500, 5],
])("%i XP is level %i", (totalXp, level) => {
  expect(getLevel(totalXp)).toBe(level);
});

test("every level starts exactly at its threshold", () => {
  for (let level = 1; level <= 1000; level += 1) {
    expect(getLevel(getLevelThresholdXp(level))).toBe(level);
    expect(getLevel(getLevelThresholdXp(level) - 1)).toBe(level - 1);
  }
});
