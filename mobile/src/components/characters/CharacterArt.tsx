import { applyOpacity } from "@/config/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { getDrawing } from "./drawings/getDrawing";

type CharacterArtProps = { characterId: string; size: number };

/** A character on a rounded tile in its own colour. Decorative: a name always stands beside it. */
export function CharacterArt({ characterId, size }: CharacterArtProps): ReactNode {
  const { color, shapes } = getDrawing(characterId);
  const tile = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    borderColor: applyOpacity(color, 0.24),
    backgroundColor: applyOpacity(color, 0.14),
  };
  return (
    <View aria-hidden style={[styles.tile, tile]}>
      <Svg width={size * 0.86} height={size * 0.86} viewBox="0 0 100 100">
        {shapes.map((shape, index) => (
          <Path key={index} fill="none" strokeLinecap="round" strokeLinejoin="round" {...shape} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderWidth: 1 },
});
