/** `sourcePaths` are relative to the repository root and start with a slash. */
export function findDevelopmentSources(sourcePaths: string[]): string[] {
  return sourcePaths.filter((sourcePath) =>
    /^\/(dev|test|bench)\/|^\/(core|mobile)\/src\/.*\.test\.tsx?$/.test(sourcePath),
  );
}

/** Such calls compile to bytecode and pass tests on Node, but can throw on Hermes. */
export function findUnsupportedApis(source: string): string[] {
  const pattern =
    /\b(toSorted|Object\.groupBy|Intl\.(ListFormat|PluralRules|RelativeTimeFormat|Segmenter))(?=\()/g;
  return source.match(pattern) ?? [];
}
