import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { SliderField } from "@/components/common/SliderField";
import { radii } from "@/config/theme";
import { zoneText } from "@/i18n/zone";
import { MAX_RADIUS_M } from "@unlatch/core/presence/homeZone";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const RADIUS_STEP_M = 25;

type ZoneCardProps = {
  map: ReactNode;
  radiusM: number;
  minRadiusM: number;
  warning?: string;
  onRadiusChange: (radiusM: number) => void;
};

export function ZoneCard({
  map,
  radiusM,
  minRadiusM,
  warning,
  onRadiusChange,
}: ZoneCardProps): ReactNode {
  return (
    <Card>
      <View accessible role="img" aria-label={zoneText.map} style={styles.map}>
        {map}
      </View>
      {warning !== undefined && (
        <AppText variant="caption" tone="amber">
          {warning}
        </AppText>
      )}
      <SliderField
        label={zoneText.radius}
        value={radiusM}
        valueText={zoneText.formatRadius(radiusM)}
        min={minRadiusM}
        max={MAX_RADIUS_M}
        step={RADIUS_STEP_M}
        onChange={onRadiusChange}
      />
      <AppText variant="caption" tone="muted">
        {zoneText.gymHint}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: 1.6, borderRadius: radii.tile, overflow: "hidden" },
});
