import which from "which";

const COMMAND_NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : COMMAND_NAMES;
  for (const candidate of candidates) {
    const executablePath = which.sync(candidate, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error(`Cannot find ${candidates.join(", ")}. Set CHROMIUM_PATH to the executable.`);
}
