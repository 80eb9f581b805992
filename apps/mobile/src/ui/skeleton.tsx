import { useEffect, type ReactNode } from "react";
import { View, type DimensionValue, type StyleProp, type ViewStyle } from "react-native";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { useTheme } from "./theme";
import { durationsMs, radii } from "./tokens";

const PULSE_DURATION_MS = 900;

/** Wraps the `Skeleton` blocks of one loading layout. It stays invisible for a fast response, then pulses. */
export function SkeletonGroup({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  const opacity = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    const fadeIn = withTiming(1, { duration: durationsMs.imageFade });
    const pulse = withRepeat(withTiming(0.6, { duration: PULSE_DURATION_MS }), -1, true);
    const appearance = isMotionReduced ? fadeIn : withSequence(fadeIn, pulse);
    // `Never` keeps the delay and the fade under Reduce Motion, and is inherited by `appearance`.
    opacity.set(withDelay(durationsMs.skeletonDelay, appearance, ReduceMotion.Never));
  }, [opacity, isMotionReduced]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      aria-busy
      style={[style, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonProps {
  width?: DimensionValue;
  /** Default: a line of text. */
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width = "100%",
  height = 11,
  radius = radii.poster,
  style,
}: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[{ width, height, borderRadius: radius, backgroundColor: colors.fill }, style]} />;
}
