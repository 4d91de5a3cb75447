import { expect, test } from "vitest";
import { findSyntaxErrorLines } from "./sourceSyntax";

test.each([
  ["kotlin", 'fun getName(): String {\n  return format("")\n}\n'],
  ["swift", 'func getName() -> String {\n  return format("")\n}\n'],
] as const)("accepts valid %s", (language, source) => {
  expect(findSyntaxErrorLines(language, source)).toEqual([]);
});

test.each([
  ["kotlin", "parenthesis", "fun getName(): String {\n  return format(1\n}\n"],
  ["kotlin", "brace", "class Shield {\n  fun showWindow() {\n}\n"],
  ["swift", "parenthesis", "func getName() -> String {\n  return format(1\n}\n"],
  ["swift", "brace", "class Shield {\n  func showWindow() {\n}\n"],
] as const)("rejects %s with an unclosed %s", (language, _token, source) => {
  expect(findSyntaxErrorLines(language, source)).not.toEqual([]);
});
