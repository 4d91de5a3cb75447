import type { Wake } from "@/ports/lifecycle";
import type { LocationProvider } from "@/ports/location";
import type { GeofenceEvent } from "@unlatch/core/presence/types";
import type { PhoneStore } from "./phoneState";
import { measureDistanceM } from "./positions";

export type SimulatedGeofence = {
  port: Pick<LocationProvider, "startGeofence" | "stopGeofence">;
  /** While suppressed, the system notices no crossing and replays nothing. */
  setSuppressed(isSuppressed: boolean): void;
  /** Sends an event if the position is not on the system's side. */
  detectCrossing(): void;
  /** Sends the system's side again. */
  replaySide(): void;
  /** Sends any event. One for the monitored region, the default, also sets the system's side. */
  injectEvent(type: GeofenceEvent["type"], regionId?: string): void;
};

export function createGeofence(
  store: PhoneStore,
  deliverWake: (wake: Wake) => void,
): SimulatedGeofence {
  let isSuppressed = false;

  function canSendEvents(): boolean {
    const { permissions, isPrecise, areLocationServicesEnabled } = store.getState();
    const hasAccess = permissions.location === "always" && isPrecise && areLocationServicesEnabled;
    return hasAccess && !isSuppressed;
  }

  function replaySide(): void {
    const { geofence } = store.getState();
    if (geofence === null || !canSendEvents()) return;
    const type = geofence.isInside ? "enter" : "exit";
    deliverWake({ kind: "geofence", event: { type, regionId: geofence.region.id } });
  }

  return {
    port: {
      async startGeofence(region) {
        const isInside = measureDistanceM(region, store.getState().position) <= region.radiusM;
        store.setState({ geofence: { region, isInside } });
        queueMicrotask(replaySide);
      },
      async stopGeofence() {
        store.setState({ geofence: null });
      },
    },
    replaySide,
    setSuppressed(value) {
      isSuppressed = value;
    },
    detectCrossing() {
      const { geofence, position } = store.getState();
      if (geofence === null || !canSendEvents()) return;
      const isInside = measureDistanceM(geofence.region, position) <= geofence.region.radiusM;
      if (isInside === geofence.isInside) return;
      store.setState({ geofence: { ...geofence, isInside } });
      replaySide();
    },
    injectEvent(type, regionId = store.getState().geofence?.region.id) {
      if (regionId === undefined) throw new Error("regionId is required: no region is monitored");
      const { geofence } = store.getState();
      if (geofence?.region.id === regionId) {
        store.setState({ geofence: { ...geofence, isInside: type === "enter" } });
      }
      deliverWake({ kind: "geofence", event: { type, regionId } });
    },
  };
}
