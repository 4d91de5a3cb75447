import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { applyOpacity, colors, tones } from "@/config/theme";
import { homeText } from "@/i18n/home";
import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
  ZoomIn,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

const SIZE = 130;
const STROKE_WIDTH = 11;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: "none",
  strokeWidth: STROKE_WIDTH,
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

function RingArc({ fraction, color }: { fraction: number; color: string }): ReactNode {
  const dashOffset = useSharedValue(CIRCUMFERENCE);
  useEffect(() => {
    dashOffset.set(withTiming(CIRCUMFERENCE * (1 - Math.min(1, fraction)), { duration: 700 }));
  }, [dashOffset, fraction]);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));
  return (
    <AnimatedCircle
      {...CIRCLE_PROPS}
      stroke={color}
      strokeLinecap="round"
      strokeDasharray={CIRCUMFERENCE}
      animatedProps={animatedProps}
    />
  );
}

export type GoalRingProps = {
  countedMin: number;
  /** Minutes of the live session, which count only once it ends. */
  provisionalMin: number;
  goalMin: number;
};

export function GoalRing({ countedMin, provisionalMin, goalMin }: GoalRingProps): ReactNode {
  const totalMin = countedMin + provisionalMin;
  const isGoalMet = countedMin >= goalMin;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={homeText.dailyGoal}
      aria-valuetext={homeText.formatRingValue(totalMin, goalMin)}
      style={styles.ring}
    >
      <View style={styles.arcs}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.track} />
          {provisionalMin > 0 && (
            <RingArc fraction={totalMin / goalMin} color={applyOpacity(tones.green, 0.5)} />
          )}
          {countedMin > 0 && (
            <RingArc
              fraction={countedMin / goalMin}
              color={isGoalMet ? tones.green : tones.accent}
            />
          )}
        </Svg>
      </View>
      <AppText variant="display" maxFontSizeMultiplier={1.3}>
        {totalMin}
      </AppText>
      <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
        {homeText.formatRingGoal(goalMin)}
      </AppText>
      {isGoalMet && (
        <Animated.View entering={ZoomIn.delay(500)} style={styles.badge}>
          <Icon name="checkmark" size={18} color={colors.ink} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
  arcs: { position: "absolute", transform: [{ rotate: "-90deg" }] },
  badge: {
    position: "absolute",
    top: 2,
    right: 2,
    padding: 4,
    borderRadius: 16,
    borderWidth: 3,
    borderColor: colors.navy,
    backgroundColor: tones.green,
  },
});
