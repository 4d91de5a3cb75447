import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import { findDevelopmentSources, findUnsupportedApis } from "./bundleSources";
import { findMissing } from "./comparisons";
import { runExpo } from "./expoCli";
import { listFiles } from "./files";

const API_URL = "https://api.unlatch.invalid";
const MAX_IOS_EXPORT_BYTES = 10_000_000;
const HERMES_MAGIC_NUMBER = "c61fbc03c103191f";

type SourceMap = { sources: string[]; sourcesContent: string[] };
type Platform = "ios" | "android";
type ExportDirectories = { projectDirectory: string; temporaryDirectory: string };

/** Resolves to the output directory. */
async function exportBundle(
  platform: Platform,
  apiUrl: string,
  { projectDirectory, temporaryDirectory }: ExportDirectories,
): Promise<string> {
  const outputDirectory = path.join(temporaryDirectory, `export-${platform}`);
  const args = ["export", "--platform", platform, "--source-maps", "--output-dir", outputDirectory];
  // Metro caches the inlined URL under TMPDIR. A separate cache keeps it out of real builds.
  const environment = { EXPO_PUBLIC_API_URL: apiUrl, TMPDIR: temporaryDirectory };
  await runExpo(args, { projectDirectory, environment });
  return outputDirectory;
}

export async function checkHttpUrlRejection(directories: ExportDirectories): Promise<string[]> {
  try {
    await exportBundle("ios", "http://api.unlatch.invalid", directories);
    return ["The export accepted an HTTP URL in EXPO_PUBLIC_API_URL"];
  } catch (error) {
    if (String(error).includes("needs an HTTPS URL")) return [];
    throw error;
  }
}

function checkSources({ sources, sourcesContent }: SourceMap): string[] {
  const unsupportedCalls = sources.flatMap((source, index) => {
    if (source.includes("/node_modules/")) return [];
    const apiNames = findUnsupportedApis(sourcesContent[index] ?? "");
    return apiNames.map((apiName) => `${source} calls ${apiName}, which Hermes may lack`);
  });
  return [
    // Also verifies the path format that findDevelopmentSources relies on.
    ...findMissing("The bundle", sources, ["/mobile/index.ts"]),
    ...findDevelopmentSources(sources).map((source) => `The bundle contains ${source}`),
    ...unsupportedCalls,
  ];
}

export async function checkBundle(
  platform: Platform,
  directories: ExportDirectories,
): Promise<string[]> {
  const filePaths = listFiles(await exportBundle(platform, API_URL, directories));
  const bytecodePath = filePaths.find((filePath) => filePath.endsWith(".hbc"));
  if (!bytecodePath) return ["The export has no .hbc file"];

  const bytecode = readFileSync(bytecodePath);
  const sourceMap: SourceMap = JSON.parse(readFileSync(`${bytecodePath}.map`, "utf8"));
  const exportBytes = filePaths
    .filter((filePath) => !filePath.endsWith(".map"))
    .reduce((totalBytes, filePath) => totalBytes + statSync(filePath).size, 0);
  console.log(`  ${(exportBytes / 1e6).toFixed(2)} MB of bytecode and assets`);

  const problems = checkSources(sourceMap);
  if (bytecode.toString("hex", 0, 8) !== HERMES_MAGIC_NUMBER) {
    problems.push("The bundle is not Hermes bytecode");
  }
  if (!bytecode.includes(API_URL)) problems.push("The bundle lacks EXPO_PUBLIC_API_URL");
  if (platform === "ios" && exportBytes > MAX_IOS_EXPORT_BYTES) {
    problems.push(`The export has ${exportBytes} bytes, above ${MAX_IOS_EXPORT_BYTES}`);
  }
  return problems;
}
