import { isDeepStrictEqual } from "node:util";

// Each function returns one message per problem, and an empty list when there is none.

export function findMissing(label: string, actual: string[], expected: string[]): string[] {
  return expected.filter((item) => !actual.includes(item)).map((item) => `${label} lacks ${item}`);
}

export function compareSets(label: string, actual: string[], expected: string[]): string[] {
  const unexpectedItems = [...new Set(actual)].filter((item) => !expected.includes(item));
  return [
    ...findMissing(label, actual, expected),
    ...unexpectedItems.map((item) => `${label} has unexpected ${item}`),
  ];
}

/** Ignores properties of `actual` that `expected` does not have. */
export function compareProperties(
  label: string,
  actual: Record<string, unknown> | undefined,
  expected: Record<string, unknown>,
): string[] {
  if (actual === undefined) return [`${label} is missing`];
  return Object.entries(expected)
    .filter(([key, value]) => !isDeepStrictEqual(actual[key], value))
    .map(
      ([key, value]) =>
        `${label}: ${key} is ${JSON.stringify(actual[key])}, expected ${JSON.stringify(value)}`,
    );
}
