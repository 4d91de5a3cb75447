import { expect, test } from "vitest";
import { findDevelopmentSources, findUnsupportedApis } from "./bundleSources";

test.each(["/dev/phone/billing.ts", "/test/support/testPhone.ts", "/core/src/lock/pause.test.ts"])(
  "reports %s",
  (sourcePath) => {
    expect(findDevelopmentSources([sourcePath])).toEqual([sourcePath]);
  },
);

test.each(["/mobile/src/platform/device.ts", "/node_modules/library/dev/index.js"])(
  "accepts %s",
  (sourcePath) => {
    expect(findDevelopmentSources([sourcePath])).toEqual([]);
  },
);

test("names the calls that Hermes does not support", () => {
  const source = "days.toSorted(); new Intl.PluralRules('en'); new Intl.NumberFormat('en');";

  expect(findUnsupportedApis(source)).toEqual(["toSorted", "Intl.PluralRules"]);
});
