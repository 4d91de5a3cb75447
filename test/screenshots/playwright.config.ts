import { defineConfig } from "@playwright/test";
import browserConfig from "../browser/playwright.config";

export default defineConfig(browserConfig, {
  timeout: 300_000,
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } },
  projects: [
    { name: "390x844", use: { viewport: { width: 390, height: 844 } } },
    { name: "320x568", use: { viewport: { width: 320, height: 568 } } },
  ],
});
