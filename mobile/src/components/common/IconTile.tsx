import type { Tone } from "@/config/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "./Icon";
import { getTintStyle } from "./tint";

type IconTileProps = { icon: IconName; tone?: Tone; size?: number };

export function IconTile({ icon, tone = "accent", size = 40 }: IconTileProps): ReactNode {
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, getTintStyle(tone)]}>
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
