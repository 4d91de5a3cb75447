import { readdirSync, statSync } from "node:fs";
import path from "node:path";

/** Returns the absolute path of every file below `directory`. */
export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .map((relativePath) => path.join(directory, relativePath))
    .filter((filePath) => statSync(filePath).isFile());
}
