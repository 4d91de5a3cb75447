import { expect, test } from "vitest";
import { suggestUsername } from "./username";

test.each([
  ["Sam", "sam"],
  ["  Zoë O’Neil ", "zoe_oneil"],
  ["Maximiliana Featherstone", "maximiliana_feathers"],
  ["山田 太郎", ""],
])("suggestUsername(%j) returns %j", (displayName, expectedUsername) => {
  expect(suggestUsername(displayName)).toBe(expectedUsername);
});
