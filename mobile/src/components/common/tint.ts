import { applyOpacity, tones, type Tone } from "@/config/theme";
import type { ViewStyle } from "react-native";

/** The translucent fill and border shared by tiles, chips and banners. */
export function getTintStyle(tone: Tone): ViewStyle {
  return {
    borderWidth: 1,
    borderColor: applyOpacity(tones[tone], 0.2),
    backgroundColor: applyOpacity(tones[tone], 0.12),
  };
}
