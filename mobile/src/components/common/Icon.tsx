import { tones, type Tone } from "@/config/theme";
import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; tone?: Tone; color?: string };

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, tone = "primary", color }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={color ?? tones[tone]} />;
}
