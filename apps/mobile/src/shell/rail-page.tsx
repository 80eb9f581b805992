import { LinearGradient } from "expo-linear-gradient";
import { atom, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { RAIL_WIDTH } from "../ui/layout";
import { useTheme } from "../ui/theme";
import { applyAlpha, LEFT_TO_RIGHT } from "../ui/tint";
import { durationsMs } from "../ui/tokens";

export const OPEN_RAIL_WIDTH = 202;
const EDGE_WIDTH = 40;

export const isRailOpenAtom = atom(false);

/** Holds a tab's screens beside the rail, and slides them aside while it is open. Their layout doesn't change. */
export function RailPage({ children }: { children: ReactNode }): ReactNode {
  const { background } = useTheme().colors;
  const offset = useAtomValue(isRailOpenAtom) ? OPEN_RAIL_WIDTH - RAIL_WIDTH : 0;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration: durationsMs.focus }) }],
  }));
  return (
    <Animated.View style={[styles.page, offsetStyle]}>
      {children}
      {/* Fades a tinted page, and the cards that scroll out of it, into the rail. */}
      <LinearGradient
        colors={[
          background,
          applyAlpha(background, 0.6),
          applyAlpha(background, 0.2),
          applyAlpha(background, 0),
        ]}
        {...LEFT_TO_RIGHT}
        style={styles.edge}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  edge: { position: "absolute", top: 0, bottom: 0, left: 0, width: EDGE_WIDTH, pointerEvents: "none" },
});
