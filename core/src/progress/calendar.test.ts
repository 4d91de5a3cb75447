import { expect, test } from "vitest";
import { addDays, addMonths, countDaysBetween, getWeekStart } from "./calendar";

test.each([
  ["2027-01-04", "2027-01-04"],
  ["2027-01-10", "2027-01-04"],
  ["2027-01-01", "2026-12-28"],
])("the week of %s starts on Monday %s", (day, weekStart) => {
  expect(getWeekStart(day)).toBe(weekStart);
});

test("adding days includes a leap day", () => {
  expect(addDays("2028-02-28", 2)).toBe("2028-03-01");
});

test("counting days ignores daylight-saving changes", () => {
  expect(countDaysBetween("2027-03-01", "2027-04-01")).toBe(31);
});

test("adding months crosses the year", () => {
  expect(addMonths("2027-01", -1)).toBe("2026-12");
});
