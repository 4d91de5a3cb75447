import { BRAND_MARK } from "@/config/brandMark";
import { gradients, tones } from "@/config/theme";
import { chromium } from "@playwright/test";
import { join } from "node:path";
import { findChromium } from "../test/browser/support/chromium";

const ICON_SIZE = 1024;
const ASSETS_DIRECTORY = join(import.meta.dirname, "../mobile/assets");

type IconVariant = { fileName: string; markScale: number; background?: string; bodyFill?: string };

// Android masks an adaptive icon to the central 61% of its canvas.
const ICON_VARIANTS: IconVariant[] = [
  {
    fileName: "icon.png",
    markScale: 0.76,
    background: `linear-gradient(135deg, ${gradients.screen.join()})`,
  },
  { fileName: "adaptive-icon.png", markScale: 0.54 },
  { fileName: "monochrome-icon.png", markScale: 0.54, bodyFill: tones.primary },
  { fileName: "splash-icon.png", markScale: 0.7 },
];

function buildIconHtml({
  markScale,
  background = "none",
  bodyFill = "url(#body)",
}: IconVariant): string {
  return `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
    <svg width="${ICON_SIZE * markScale}" viewBox="0 0 100 100">
      <linearGradient id="body" x2="1" y2="1">
        <stop stop-color="${gradients.accent[0]}"/><stop offset="1" stop-color="${gradients.accent[1]}"/>
      </linearGradient>
      <path d="${BRAND_MARK.shacklePath}" fill="none" stroke="${tones.primary}"
        stroke-width="${BRAND_MARK.shackleWidth}" stroke-linecap="round"/>
      <path d="${BRAND_MARK.bodyPath}" fill="${bodyFill}" fill-rule="evenodd"/>
    </svg>
  </body>`;
}

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
for (const variant of ICON_VARIANTS) {
  await page.setContent(buildIconHtml(variant));
  await page.screenshot({
    path: join(ASSETS_DIRECTORY, variant.fileName),
    omitBackground: !variant.background,
  });
}
await browser.close();
