import { test as base, expect, type Page } from "@playwright/test";
import { EXPORT_DIRECTORY } from "./exportApp";
import { PhonePage } from "./phonePage";
import { startTestBackend, type TestBackend } from "./testBackend";

type Fixtures = {
  /** The time at which the clock starts running. Set it with `test.use`. */
  startTime: string;
  backend: TestBackend;
  /** A new installation, at home, showing Welcome. */
  phone: PhonePage;
  /** Another such phone on the same backend. */
  secondPhone: PhonePage;
};

/** Fails the test if the page throws an uncaught error. */
async function runWithPhone(
  page: Page,
  backend: TestBackend,
  runTest: (phone: PhonePage) => Promise<void>,
) {
  const pageErrors: Error[] = [];
  page.on("pageerror", (error) => pageErrors.push(error));
  await page.goto(backend.url);
  await runTest(new PhonePage(page, backend.clock));
  expect(pageErrors).toEqual([]);
}

export const test = base.extend<Fixtures>({
  // A Wednesday, hours away from the end of a day and days away from the end of a week.
  startTime: ["2027-01-20T09:00:00Z", { option: true }],

  async backend({ startTime, timezoneId }, runTest) {
    const backend = await startTestBackend({
      startTimeMs: Date.parse(startTime),
      timezone: timezoneId ?? "UTC",
      staticDirectory: EXPORT_DIRECTORY,
    });
    await runTest(backend);
    await backend.close();
  },

  async phone({ backend, page }, runTest) {
    await runWithPhone(page, backend, runTest);
  },

  async secondPhone({ backend, browser }, runTest) {
    const context = await browser.newContext();
    await runWithPhone(await context.newPage(), backend, runTest);
    await context.close();
  },
});
