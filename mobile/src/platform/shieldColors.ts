import { colors, tones } from "@/config/theme";

/** The colors of the iOS shield and the Android overlay, in the format `#RRGGBB`. */
export const SHIELD_COLORS = {
  backgroundColor: colors.navy,
  titleColor: tones.primary,
  messageColor: tones.muted,
  accentColor: tones.accent,
  buttonLabelColor: colors.ink,
};
