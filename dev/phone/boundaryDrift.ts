import { DEFAULT_RADIUS_M } from "@unlatch/core/presence/homeZone";
import { getPositionAtDistance } from "./positions";
import type { SimulatedPhone } from "./simulatedPhone";

const DRIFT_OFFSETS_M = [15, -15, 25, -10, 20, -20];
const DRIFT_ACCURACY_M = 65;
const DRIFT_STEP_MS = 20_000;

/** Moves the phone back and forth across the boundary with poor accuracy, then back again. */
export async function simulateBoundaryDrift(
  phone: SimulatedPhone,
  advanceTime: (durationMs: number) => Promise<void>,
): Promise<void> {
  const { position, geofence } = phone.store.getState();
  const radiusM = geofence?.region.radiusM ?? DEFAULT_RADIUS_M;
  for (const offsetM of DRIFT_OFFSETS_M) {
    const driftedPosition = getPositionAtDistance(radiusM + offsetM, geofence?.region);
    phone.location.setPosition(driftedPosition, DRIFT_ACCURACY_M);
    await advanceTime(DRIFT_STEP_MS);
  }
  phone.location.setPosition(position);
}
