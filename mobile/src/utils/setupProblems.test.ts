import type { TrackingView } from "@/services/tracking/types";
import { expect, test } from "vitest";
import { listSetupProblems } from "./setupProblems";

const FULL_ACCESS = { permission: "always", isPrecise: true, areServicesEnabled: true };
const COMPLETE_SETUP = {
  homeZone: { lat: 52, lng: 13, radiusM: 200 },
  appCount: 3,
  isLockEnabled: true,
  authorization: { status: "approved" },
  locationAccess: FULL_ACCESS,
};

test.each([
  [[], {}],
  [["newPhone"], { homeZone: null, appCount: 0, authorization: { status: "undetermined" } }],
  [
    ["notAuthorized", "noHome"],
    { homeZone: null, appCount: 0, authorization: { status: "denied" } },
  ],
  [["noApps"], { appCount: 0 }],
  [["switchedOff"], { isLockEnabled: false }],
  [["servicesOff"], { locationAccess: { ...FULL_ACCESS, areServicesEnabled: false } }],
  [
    ["locationDenied"],
    { homeZone: null, locationAccess: { ...FULL_ACCESS, permission: "denied" } },
  ],
  [["locationDenied"], { locationAccess: { ...FULL_ACCESS, permission: "undetermined" } }],
  [
    ["whileUsing", "imprecise"],
    { locationAccess: { ...FULL_ACCESS, permission: "whileUsing", isPrecise: false } },
  ],
])("listSetupProblems returns %j for %j", (expectedProblems, changes) => {
  expect(listSetupProblems({ ...COMPLETE_SETUP, ...changes } as TrackingView)).toEqual(
    expectedProblems,
  );
});
