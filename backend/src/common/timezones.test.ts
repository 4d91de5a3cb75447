import { expect, test } from "vitest";
import { getDayInTimezone, isValidTimezone } from "./timezones";

test.each([
  ["Asia/Kolkata", "2027-01-04T18:30:00Z", "2027-01-04", "2027-01-05"],
  ["Asia/Kathmandu", "2027-01-04T18:15:00Z", "2027-01-04", "2027-01-05"],
  ["America/St_Johns", "2027-01-05T03:30:00Z", "2027-01-04", "2027-01-05"],
  ["Europe/Berlin", "2027-03-28T22:00:00Z", "2027-03-28", "2027-03-29"],
  ["Europe/Berlin", "2027-10-31T23:00:00Z", "2027-10-31", "2027-11-01"],
])("the date in %s changes at %s", (timezone, midnight, dayBefore, dayAfter) => {
  expect(getDayInTimezone(Date.parse(midnight) - 1, timezone)).toBe(dayBefore);
  expect(getDayInTimezone(Date.parse(midnight), timezone)).toBe(dayAfter);
});

test.each(["UTC", "Asia/Calcutta", "Etc/GMT+12", "America/Port-au-Prince"])(
  "%s is a valid time zone",
  (timezone) => {
    expect(isValidTimezone(timezone)).toBe(true);
  },
);

test.each(["", "Mars/Olympus", "+05:00", "UTC\u0000"])(
  "%j is not a valid time zone",
  (timezone) => {
    expect(isValidTimezone(timezone)).toBe(false);
  },
);
