import { tones } from "@/config/theme";
import { useEffect, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

export function LiveDot(): ReactNode {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  useEffect(() => {
    if (!isMotionReduced) opacity.set(withRepeat(withTiming(0.3, { duration: 900 }), -1, true));
  }, [isMotionReduced, opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.dot, pulseStyle]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: tones.green },
});
