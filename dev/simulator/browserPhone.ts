import type { Billing } from "@/ports/billing";
import axios from "axios";
import { createFakeAppleSignIn } from "../apple/fakeAppleSignIn";
import { DEMO_CONTACTS } from "../friends/addressBook";
import type { TimeSource } from "../phone/clock";
import { createSimulatedPhone, type SimulatedPhone } from "../phone/simulatedPhone";
import { loadSnapshot, persistSnapshots } from "./browserStorage";

export function createBrowserPhone(
  apiUrl: string,
  timeSource: TimeSource,
  billing: Billing,
): SimulatedPhone {
  const phone = createSimulatedPhone({
    apiUrl,
    httpAdapter: axios.getAdapter("xhr"),
    timeSource,
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    appleSignIn: createFakeAppleSignIn(`${apiUrl}/dev/apple`),
    billing,
    contacts: DEMO_CONTACTS,
    locationUpdateIntervalMs: 1000,
    snapshot: loadSnapshot(),
    reportError: console.error,
  });
  persistSnapshots(phone);
  return phone;
}
