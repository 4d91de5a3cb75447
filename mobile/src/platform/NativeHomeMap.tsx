import { applyOpacity, tones } from "@/config/theme";
import type { HomeMapProps } from "@/ports/mapView";
import type { Coordinates } from "@unlatch/core/presence/types";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import MapView, { Circle, Marker, type LatLng, type Region } from "react-native-maps";

const METERS_PER_LATITUDE_DEGREE = 111_320;
// A constant margin makes the circle visibly change size with the radius.
const MARGIN_M = 150;

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function getVisibleRegion(center: Coordinates, radiusM: number): Region {
  const latitudeDelta = (2 * (radiusM + MARGIN_M)) / METERS_PER_LATITUDE_DEGREE;
  const longitudeDelta = latitudeDelta / Math.cos((center.lat * Math.PI) / 180);
  return { ...toLatLng(center), latitudeDelta, longitudeDelta };
}

/** Ignores touches, so that the screen around it scrolls. */
export function NativeHomeMap({ center, radiusM, position }: HomeMapProps): ReactNode {
  return (
    <View aria-hidden style={styles.container}>
      <MapView
        region={getVisibleRegion(center, radiusM)}
        userInterfaceStyle="dark"
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
      >
        <Circle
          center={toLatLng(center)}
          radius={radiusM}
          fillColor={applyOpacity(tones.accent, 0.16)}
          strokeColor={tones.accent}
          strokeWidth={2}
        />
        {position && <Marker coordinate={toLatLng(position)} pinColor={tones.accent} />}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, pointerEvents: "none" } });
