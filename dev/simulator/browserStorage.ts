import type { PhoneSnapshot, SimulatedPhone } from "../phone/simulatedPhone";

const SNAPSHOT_KEY = "unlatch.simulatedPhone";
const STORE_ACCOUNT_KEY = "unlatch.storeAccountId";

export function loadSnapshot(): PhoneSnapshot | undefined {
  const json = localStorage.getItem(SNAPSHOT_KEY);
  return json === null ? undefined : JSON.parse(json);
}

/** Saves `phone` when the page is hidden, so that a reload acts as a kill and a relaunch. */
export function persistSnapshots(phone: SimulatedPhone): void {
  function saveSnapshot(): void {
    localStorage.setItem(SNAPSHOT_KEY, JSON.stringify(phone.takeSnapshot()));
  }
  // Not on every write: with ten years of history, the saves took most of a launch's time.
  document.addEventListener("visibilitychange", saveSnapshot);
  window.addEventListener("pagehide", saveSnapshot);
}

/** Each browser profile is one phone with its own store account, which a reinstall keeps. */
export function getStoreAccountId(): string {
  const storeAccountId = localStorage.getItem(STORE_ACCOUNT_KEY) ?? crypto.randomUUID();
  localStorage.setItem(STORE_ACCOUNT_KEY, storeAccountId);
  return storeAccountId;
}
