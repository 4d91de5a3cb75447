import { describe, expect, test } from "vitest";
import { normalizePhoneNumber } from "./phoneNumbers";

describe("normalizePhoneNumber", () => {
  test.each([
    "(415) 555-0132",
    "415.555.0132",
    "+1 415 555 0132",
    "1-415-555-0132",
    "415 555 0132 ext. 7",
    "\u202a+1\u00a0(415)\u202c 555\u20110132",
    "＋１ ４１５ ５５５ ０１３２",
  ])("reads %j on a US phone", (text) => {
    expect(normalizePhoneNumber(text, "US")).toBe("+14155550132");
  });

  test.each(["020 7946 0958", "0044 20 7946 0958", "+44 (0)20 7946 0958"])(
    "reads %j on a British phone",
    (text) => {
      expect(normalizePhoneNumber(text, "GB")).toBe("+442079460958");
    },
  );

  test.each([null, "ZZ"])(
    "reads only international numbers when the region is %j",
    (regionCode) => {
      expect(normalizePhoneNumber("+1 415 555 0132", regionCode)).toBe("+14155550132");
      expect(normalizePhoneNumber("415 555 0132", regionCode)).toBeNull();
    },
  );

  test.each(["", "911", "*#06#", "call me"])("returns null for %j", (text) => {
    expect(normalizePhoneNumber(text, "US")).toBeNull();
  });
});
