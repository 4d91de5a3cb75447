import { Icon } from "@/components/common/Icon";
import { applyOpacity, colors, fonts, tones } from "@/config/theme";
import type { HomeMapProps } from "@/ports/mapView";
import { getDistanceM } from "@unlatch/core/presence/distance";
import type { Coordinates } from "@unlatch/core/presence/types";
import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path, Text } from "react-native-svg";

const RING_DISTANCES_M = [100, 250, 500, 1000, 1500];
// Outside this range a label would overlap the pin or the edge.
const MIN_LABELLED_RING_RADIUS = 30;
const MAX_LABELLED_RING_RADIUS = 112;

/** Returns the distances east (`x`) and south (`y`) from `origin` to `target`. */
function getOffsetM(origin: Coordinates, target: Coordinates): { x: number; y: number } {
  return {
    x: Math.sign(target.lng - origin.lng) * getDistanceM(origin, { ...origin, lng: target.lng }),
    y: Math.sign(origin.lat - target.lat) * getDistanceM(origin, { ...origin, lat: target.lat }),
  };
}

/** Draws the zone and the position to scale, for builds without a map provider. */
export function DrawnZoneMap({ center, radiusM, position }: HomeMapProps): ReactNode {
  // Zooms out more slowly than the radius grows, so that the circle visibly changes size.
  const unitsPerM = 100 / (200 + radiusM * 0.9);
  const offsetM = position && getOffsetM(center, position);
  const rings = RING_DISTANCES_M.map((distanceM) => ({ distanceM, radius: distanceM * unitsPerM }));
  return (
    <View style={styles.map}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="-180 -100 360 200"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Path d="M-180 0H180M0 -100V100" stroke={colors.divider} />
        {rings.map(({ distanceM, radius }) => (
          <Fragment key={distanceM}>
            <Circle
              r={radius}
              fill="none"
              stroke={colors.outline}
              strokeWidth={0.6}
              strokeDasharray="2 4"
            />
            {radius >= MIN_LABELLED_RING_RADIUS && radius <= MAX_LABELLED_RING_RADIUS && (
              <Text
                x={radius + 3}
                y={-4}
                fill={tones.muted}
                fontFamily={fonts.medium}
                fontSize={9}
              >{`${distanceM} m`}</Text>
            )}
          </Fragment>
        ))}
        <Circle
          r={radiusM * unitsPerM}
          fill={applyOpacity(tones.accent, 0.16)}
          stroke={tones.accent}
          strokeWidth={1.5}
        />
        {offsetM && (
          <Circle
            cx={offsetM.x * unitsPerM}
            cy={offsetM.y * unitsPerM}
            r={5}
            fill={tones.blue}
            stroke={tones.primary}
            strokeWidth={2}
          />
        )}
      </Svg>
      <View style={styles.homePin}>
        <Icon name="home" size={15} color={colors.ink} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: colors.field },
  homePin: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 14,
    backgroundColor: tones.accent,
  },
});
