import type { PhoneSnapshot, SimulatedPhone } from "../phone/simulatedPhone";

const SNAPSHOT_KEY = "unlatch.simulatedPhone";
const STORE_ACCOUNT_KEY = "unlatch.storeAccountId";

export function loadSnapshot(): PhoneSnapshot | undefined {
  const json = localStorage.getItem(SNAPSHOT_KEY);
  return json === null ? undefined : JSON.parse(json);
}

/** Saves `phone` on every change, so that a page reload acts as a kill and a relaunch. */
export function persistSnapshots(phone: SimulatedPhone): void {
  function saveSnapshot(): void {
    localStorage.setItem(SNAPSHOT_KEY, JSON.stringify(phone.takeSnapshot()));
  }
  phone.store.subscribe(saveSnapshot);
  phone.storage.subscribeToWrites(saveSnapshot);
  phone.secureStorage.subscribeToWrites(saveSnapshot);
}

/** Each browser profile is one phone with its own store account, which a reinstall keeps. */
export function getStoreAccountId(): string {
  const storeAccountId = localStorage.getItem(STORE_ACCOUNT_KEY) ?? crypto.randomUUID();
  localStorage.setItem(STORE_ACCOUNT_KEY, storeAccountId);
  return storeAccountId;
}
