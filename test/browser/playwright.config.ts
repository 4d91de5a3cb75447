import { defineConfig, type Project } from "@playwright/test";
import { fileURLToPath } from "node:url";
import { findChromium } from "./support/chromium";

function createScreenshotProject(width: number, height: number): Project {
  return {
    name: `${width}x${height}`,
    testDir: "../screenshots",
    timeout: 300_000,
    use: {
      viewport: { width, height },
      deviceScaleFactor: 2,
      contextOptions: { reducedMotion: "reduce" },
    },
  };
}

export default defineConfig({
  projects: [
    { name: "behavior" },
    createScreenshotProject(390, 844),
    createScreenshotProject(320, 568),
  ],
  testMatch: "*.spec.ts",
  globalSetup: fileURLToPath(new URL("support/exportApp.ts", import.meta.url)),
  fullyParallel: true,
  // Each worker runs a browser, a backend and a pool of up to ten database connections.
  workers: 2,
  timeout: 120_000,
  // A test that passes only on the retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    viewport: { width: 1280, height: 892 },
    locale: "en-US",
    timezoneId: "UTC",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
});
