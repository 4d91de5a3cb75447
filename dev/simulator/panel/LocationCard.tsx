import type { ReactNode } from "react";
import {
  AWAY_DISTANCE_M,
  getPositionAtDistance,
  HOME_POSITION,
  measureDistanceM,
} from "../../phone/positions";
import { driftAtBoundary } from "../scenarios";
import { usePhoneState, useSimulator } from "../simulatorContext";
import { ActionButton, PanelCard } from "./controls";

const OUTLIER_DISTANCE_M = 5000;

export function LocationCard(): ReactNode {
  const simulator = useSimulator();
  const { phone } = simulator;
  const { position, geofence } = usePhoneState();
  const distanceM = Math.round(measureDistanceM(HOME_POSITION, position));
  const status = geofence ? `Geofence of ${geofence.region.radiusM} m` : "No geofence";

  return (
    <PanelCard title="Position" icon="location-outline" status={status}>
      <div className="segments large">
        <ActionButton
          label="At home"
          isSelected={distanceM === 0}
          action={() => phone.location.setPosition(HOME_POSITION)}
        />
        <ActionButton
          label={`${AWAY_DISTANCE_M} m away`}
          isSelected={distanceM === AWAY_DISTANCE_M}
          action={() => phone.location.setPosition(getPositionAtDistance(AWAY_DISTANCE_M))}
        />
      </div>
      <p className="muted">At home, none of these should unlock the apps:</p>
      <div className="button-row">
        <ActionButton
          label="Boundary drift"
          hint="Two minutes of inaccurate positions on both sides of the boundary"
          action={() => driftAtBoundary(simulator)}
        />
        <ActionButton
          label="Wild reading"
          hint="One reading from 5 km away"
          action={() => phone.location.injectReading(getPositionAtDistance(OUTLIER_DISTANCE_M))}
        />
        <ActionButton
          label="Repeat event"
          hint="The last geofence event again"
          action={phone.geofence.replaySide}
        />
      </div>
    </PanelCard>
  );
}
