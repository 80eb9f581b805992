import ChevronsLeft from "lucide-react-native/icons/chevrons-left";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { Pressable, StyleSheet, View, type GestureResponderEvent } from "react-native";
import { Icon } from "../../ui/icon";
import { useLayout } from "../../ui/layout";
import { Text } from "../../ui/text";
import { radii } from "../../ui/tokens";
import { SKIP_MS } from "./transport-controls";

const DOUBLE_TAP_INTERVAL_MS = 300;
/** While the indicator shows, each further tap on the same side skips again. */
const INDICATOR_DURATION_MS = 700;
const SIDE_WIDTH_FRACTION = 0.4;
const INDICATOR_SIZE = 84;

/** -1 on the left side, 1 on the right side and 0 between them. `fraction` runs from the left edge. */
function getSkipDirection(fraction: number): number {
  if (fraction < SIDE_WIDTH_FRACTION) return -1;
  return fraction > 1 - SIDE_WIDTH_FRACTION ? 1 : 0;
}

interface TapSurfaceProps {
  label: string;
  onTap: () => void;
  onSkip: (offsetMs: number) => void;
  children: ReactNode;
}

/** Covers the video. A tap calls `onTap` at once; a double tap on the left or the right skips. */
export function TapSurface({ label, onTap, onSkip, children }: TapSurfaceProps): ReactNode {
  const { width } = useLayout();
  const previousTap = useRef({ direction: 0, timeMs: 0 });
  const [skippedMs, setSkippedMs] = useState(0);

  useEffect(() => {
    if (skippedMs === 0) return;
    const timer = setTimeout(() => setSkippedMs(0), INDICATOR_DURATION_MS);
    return () => clearTimeout(timer);
  }, [skippedMs]);

  function handlePress({ nativeEvent: { pageX } }: GestureResponderEvent): void {
    const direction = getSkipDirection(pageX / width);
    const isRepeat = direction !== 0 && direction === previousTap.current.direction;
    const isQuick = Date.now() - previousTap.current.timeMs < DOUBLE_TAP_INTERVAL_MS;
    previousTap.current = { direction, timeMs: Date.now() };
    if (isRepeat && (isQuick || skippedMs !== 0)) {
      setSkippedMs(skippedMs + direction * SKIP_MS);
      onSkip(direction * SKIP_MS);
    } else {
      setSkippedMs(0);
      onTap();
    }
  }

  return (
    <Pressable role="button" aria-label={label} onPress={handlePress} style={StyleSheet.absoluteFill}>
      {children}
      {skippedMs !== 0 && (
        <View style={[styles.indicator, skippedMs > 0 ? styles.right : styles.left]}>
          <Icon icon={skippedMs > 0 ? ChevronsRight : ChevronsLeft} size={28} />
          <Text variant="label" tabular allowFontScaling={false}>{`${Math.abs(skippedMs) / 1000} s`}</Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: "absolute",
    top: "50%",
    marginTop: -INDICATOR_SIZE / 2,
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: "rgba(12,11,13,0.72)",
    pointerEvents: "none",
  },
  left: { left: "11%" },
  right: { right: "11%" },
});
