import { afterEach, expect, test, vi } from "vitest";
import { getLocalDay } from "./localDay";

afterEach(() => {
  vi.unstubAllEnvs();
});

test.each([
  ["America/Los_Angeles", "2026-12-31"],
  ["Asia/Tokyo", "2027-01-01"],
])("getLocalDay in %s returns %s", (timeZone, expectedDay) => {
  vi.stubEnv("TZ", timeZone);

  expect(getLocalDay(Date.parse("2026-12-31T20:00:00Z"))).toBe(expectedDay);
});
