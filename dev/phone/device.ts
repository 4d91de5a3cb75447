import type { Device } from "@/ports/device";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { IdleTracker } from "./idleTracker";
import type { PhoneStore } from "./phoneState";

export type DeviceAction = {
  kind: "copy" | "share" | "haptic" | "openSettings" | "openUrl";
  value: string;
};

export type SimulatedDevice = {
  port: Device;
  /** What the app asked the system to do, oldest first. */
  actionStore: StoreApi<{ actions: DeviceAction[] }>;
};

export function createDevice(store: PhoneStore, { trackOperation }: IdleTracker): SimulatedDevice {
  const actionStore = createStore(() => ({ actions: [] as DeviceAction[] }));

  async function recordAction(kind: DeviceAction["kind"], value: string): Promise<void> {
    actionStore.setState(({ actions }) => ({ actions: [...actions, { kind, value }] }));
  }

  return {
    actionStore,
    port: {
      createUuid: () => crypto.randomUUID(),
      async computeSha256(text) {
        const bytes = new TextEncoder().encode(text);
        const digest = new Uint8Array(await trackOperation(crypto.subtle.digest("SHA-256", bytes)));
        return Array.from(digest, (byte) => byte.toString(16).padStart(2, "0")).join("");
      },
      getRegionCode: () => store.getState().regionCode,
      copyText: (text) => recordAction("copy", text),
      shareText: (text) => recordAction("share", text),
      playSuccessHaptic: () => recordAction("haptic", "success"),
      openSystemSettings: (page) => recordAction("openSettings", page),
      openUrl: (url) => recordAction("openUrl", url),
    },
  };
}
