import { expect, test } from "vitest";
import { sumUsageMs } from "./usageTime";

const START_MS = 1000;
const END_MS = 2000;

function createInterval(startMs: number, endMs: number) {
  return [
    { atMs: startMs, isInUse: true },
    { atMs: endMs, isInUse: false },
  ];
}

test("adds separate intervals", () => {
  const changes = [...createInterval(1100, 1200), ...createInterval(1500, 1750)];

  expect(sumUsageMs(changes, START_MS, END_MS)).toBe(350);
});

test("ignores an interval that ended before startMs", () => {
  expect(sumUsageMs(createInterval(200, 900), START_MS, END_MS)).toBe(0);
});

test("counts an interval that spans startMs from startMs", () => {
  expect(sumUsageMs(createInterval(200, 1300), START_MS, END_MS)).toBe(300);
});

test("counts an app that is still open until endMs", () => {
  expect(sumUsageMs([{ atMs: 1900, isInUse: true }], START_MS, END_MS)).toBe(100);
});
