import { BRAND_MARK } from "@/config/brandMark";
import { gradients, tones } from "@/config/theme";
import { useId, type ReactNode } from "react";
import Svg, { Defs, LinearGradient, Path, Stop } from "react-native-svg";

export function BrandMark({ size }: { size: number }): ReactNode {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={gradients.accent[0]} />
          <Stop offset="1" stopColor={gradients.accent[1]} />
        </LinearGradient>
      </Defs>
      <Path
        d={BRAND_MARK.shacklePath}
        fill="none"
        stroke={tones.primary}
        strokeWidth={BRAND_MARK.shackleWidth}
        strokeLinecap="round"
      />
      <Path d={BRAND_MARK.bodyPath} fill={`url(#${gradientId})`} fillRule="evenodd" />
    </Svg>
  );
}
