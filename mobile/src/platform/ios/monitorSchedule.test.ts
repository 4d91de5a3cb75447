import { afterEach, expect, test, vi } from "vitest";
import { createMonitors } from "./monitorSchedule";

const SELECTION_ID = "selection-1";
const NOON_MS = Date.parse("2026-06-01T12:00:00Z");
const MINUTE_MS = 60_000;

function createRelockMonitor(atMs: number) {
  const plan = { isShielded: false, transitions: [{ atMs, isShielded: true }] };
  return createMonitors(plan, SELECTION_ID)[0]!;
}

function listEndActionTypes(unlockDelayMs: number): string[] {
  const transitions = [
    { atMs: NOON_MS, isShielded: true },
    { atMs: NOON_MS + unlockDelayMs, isShielded: false },
  ];
  const [relockMonitor] = createMonitors({ isShielded: false, transitions }, SELECTION_ID);
  return relockMonitor!.endActions.map((action) => action.type);
}

afterEach(() => {
  vi.unstubAllEnvs();
});

test("a plan without transitions needs no monitor", () => {
  expect(createMonitors({ isShielded: true, transitions: [] }, SELECTION_ID)).toEqual([]);
});

test("an interval lasts 16 minutes and has full local dates across the end of a year", () => {
  vi.stubEnv("TZ", "Europe/Oslo");

  expect(createRelockMonitor(Date.parse("2026-12-31T23:50:30+01:00")).schedule).toMatchObject({
    intervalStart: { year: 2026, month: 12, day: 31, hour: 23, minute: 50, second: 30 },
    intervalEnd: { year: 2027, month: 1, day: 1, hour: 0, minute: 6, second: 30 },
    repeats: false,
  });
});

test("an interval keeps one UTC offset when daylight saving ends inside it", () => {
  vi.stubEnv("TZ", "Europe/Oslo");

  expect(createRelockMonitor(Date.parse("2026-10-25T02:55:00+02:00")).schedule).toMatchObject({
    intervalStart: { hour: 2, minute: 55, timeZoneOffsetInSeconds: 7200 },
    intervalEnd: { hour: 3, minute: 11, timeZoneOffsetInSeconds: 7200 },
  });
});

test("an interval never starts before its transition", () => {
  expect(createRelockMonitor(NOON_MS + 1).schedule.intervalStart.second).toBe(1);
});

test("an activity name has no underscore", () => {
  expect(createRelockMonitor(NOON_MS).activityName).not.toContain("_");
});

test("the end callback skips a transition that a later one in the interval replaces", () => {
  expect(listEndActionTypes(MINUTE_MS)).toEqual(["resetBlocks"]);
});

test("the end callback also carries the transitions after the interval", () => {
  expect(listEndActionTypes(60 * MINUTE_MS)).toEqual(["blockSelection", "resetBlocks"]);
});
