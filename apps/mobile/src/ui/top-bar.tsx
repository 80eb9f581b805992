import { useState, type ReactNode } from "react";
import {
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type StyleProp,
  type TextStyle,
} from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BarBackground } from "./bar-background";
import { useLayout } from "./layout";
import { CompactText } from "./text";
import { ThemeProvider, useTheme } from "./theme";
import { durationsMs, spacing } from "./tokens";

export const TOP_BAR_HEIGHT = 52;

/** Whether a list has scrolled past `offset`, and the `onScroll` handler that tracks it. */
export function useScrollThreshold(
  offset: number,
): [boolean, (event: NativeSyntheticEvent<NativeScrollEvent>) => void] {
  const [isPastOffset, setIsPastOffset] = useState(false);
  return [isPastOffset, ({ nativeEvent }) => setIsPastOffset(nativeEvent.contentOffset.y > offset)];
}

interface TopBarProps {
  isOpaque: boolean;
  /** Keeps the controls light while the bar is transparent. */
  isOverArtwork: boolean;
  /** On a phone. A larger layout uses its gutter. */
  paddingHorizontal: number;
  children: ReactNode;
}

/** Floats over a full-bleed screen, and gains a background once content scrolls under it. */
export function TopBar({ isOpaque, isOverArtwork, paddingHorizontal, children }: TopBarProps): ReactNode {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const { formFactor, gutter } = useLayout();
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpaque ? 1 : 0, { duration: durationsMs.focus }),
  }));
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.background,
          { borderColor: colors.hairline },
          backgroundStyle,
        ]}
      >
        <BarBackground />
      </Animated.View>
      <View style={[styles.row, { paddingHorizontal: formFactor === "phone" ? paddingHorizontal : gutter }]}>
        <ThemeProvider name={isOverArtwork && !isOpaque ? "artwork" : "inherit"}>{children}</ThemeProvider>
      </View>
    </View>
  );
}

export function TopBarTitle({ title, style }: { title: string; style?: StyleProp<TextStyle> }): ReactNode {
  return (
    <CompactText
      variant="button"
      align="center"
      numberOfLines={1}

      style={[styles.title, style]}
    >
      {title}
    </CompactText>
  );
}

const styles = StyleSheet.create({
  bar: { position: "absolute", top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: "box-none" },
  title: { flex: 1 },
  background: { borderBottomWidth: 1, pointerEvents: "none" },
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.md,
    height: TOP_BAR_HEIGHT,
    paddingBottom: spacing.sm,
    pointerEvents: "box-none",
  },
});
