import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "@playwright/test";
import type { PhonePage } from "../browser/support/phonePage";

const MAX_PAGE_COUNT = 4;

/** Scrolls the topmost list by `pageCount` pages and returns whether it moved. Runs in the page. */
function scrollPages(pageCount: number) {
  let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
  while (element && getComputedStyle(element).overflowY !== "auto") element = element.parentElement;
  if (!element) return false;
  const previousTop = element.scrollTop;
  element.scrollTop += pageCount * element.clientHeight;
  return element.scrollTop > previousTop + 24;
}

/** Saves the screen, one file per scrolled page, and fails on a serious accessibility violation. */
async function captureScreen({ page }: PhonePage, name: string) {
  // react-native-web gives a modal its role only when the fade-in has ended.
  await expect(page.locator("[aria-modal]:not([role])")).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude(".simulator-ui")
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
  expect.soft(seriousViolations, name).toEqual([]);

  for (let pageNumber = 1; pageNumber <= MAX_PAGE_COUNT; pageNumber++) {
    await page.screenshot({
      path: `screenshots/${test.info().project.name}/${name}.${pageNumber}.png`,
      animations: "disabled",
    });
    if (!(await page.evaluate(scrollPages, 1))) break;
  }
  await page.evaluate(scrollPages, -MAX_PAGE_COUNT);
}

/** Captures the screen once `text` is visible. */
export async function captureWithText(phone: PhonePage, name: string, text: string | RegExp) {
  await expect(phone.app.getByText(text).filter({ visible: true }).last()).toBeVisible();
  await captureScreen(phone, name);
}
