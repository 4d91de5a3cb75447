import { describe, expect, test } from "vitest";
import {
  displayNameSchema,
  emailSchema,
  inviteCodeSchema,
  passwordSchema,
  usernameSchema,
  verificationCodeSchema,
} from "./fields";

describe.each([
  {
    name: "email",
    schema: emailSchema,
    valid: [
      [" Sam@Example.COM\n", "sam@example.com"],
      ["o'neil+gym@mail.example.co.uk", "o'neil+gym@mail.example.co.uk"],
    ],
    invalid: ["", "sam", "sam@example", "sam @example.com", "a@example.com,b@example.com"],
  },
  {
    name: "password",
    schema: passwordSchema,
    valid: [
      [" Pass word ", " Pass word "],
      ["cafe\u0301 noir", "cafe\u0301 noir"],
    ],
    invalid: ["1234567", "x".repeat(257)],
  },
  {
    name: "verification code",
    schema: verificationCodeSchema,
    valid: [
      [" 012 345 ", "012345"],
      ["012-345", "012345"],
      ["012–345", "012345"],
      ["０１２３４５", "012345"],
    ],
    invalid: ["12345", "1234567", "12345a"],
  },
  {
    name: "invite code",
    schema: inviteCodeSchema,
    valid: [
      ["abcd-2345", "ABCD2345"],
      [" ABCD 2345\n", "ABCD2345"],
    ],
    invalid: ["ABCD234", "ABCD_2345"],
  },
  {
    name: "username",
    schema: usernameSchema,
    valid: [
      [" @Sam_99 ", "sam_99"],
      ["x".repeat(20), "x".repeat(20)],
    ],
    invalid: ["@ab", "x".repeat(21), "sam lee", "sam.lee", "zoë"],
  },
  {
    name: "display name",
    schema: displayNameSchema,
    valid: [
      [" Zoe\u0308 ", "Zoë"],
      ["李明", "李明"],
      ["علی\u200cرضا", "علی\u200cرضا"],
      ["D’Arcy-Lee", "D’Arcy-Lee"],
      ["💪".repeat(24), "💪".repeat(24)],
    ],
    invalid: [" A ", "x".repeat(25), "Sam\nLee", "Sam\0", "\u202eSam", "Sam\ud83d", "\u200b\u3164"],
  },
])("$name", ({ schema, valid, invalid }) => {
  test.each(valid)("parses %j as %j", (input, expected) => {
    expect(schema.parse(input)).toBe(expected);
  });

  test.each(invalid)("rejects %j", (input) => {
    expect(schema.safeParse(input).success).toBe(false);
  });
});
