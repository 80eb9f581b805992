import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useLayout } from "../../../ui/layout";

const MAXIMUM_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const TAP_DISTANCE = 12;

interface ListZoomProps {
  onTap: () => void;
  renderList: (isZoomed: boolean) => ReactElement;
}

/** Pinch and double-tap zoom for a vertical list that fills the screen. The list keeps scrolling while zoomed. */
export function ListZoom({ onTap, renderList }: ListZoomProps): ReactNode {
  const { width, height } = useLayout();
  const [isZoomed, setIsZoomed] = useState(false);
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });
  const scrollGesture = useMemo(() => Gesture.Native(), []);

  const createZoom = (scale: number, x: number, y: number): { scale: number; x: number; y: number } => {
    "worklet";
    const [maximumX, maximumY] = [(width * (scale - 1)) / 2, (height * (scale - 1)) / 2];
    return { scale, x: clamp(x, -maximumX, maximumX), y: clamp(y, -maximumY, maximumY) };
  };

  /** Keeps the content under the focal point where it is. */
  const zoomAround = (nextScale: number, focalX: number, focalY: number): ReturnType<typeof createZoom> => {
    "worklet";
    const { scale, x, y } = zoom.get();
    const [centerX, centerY] = [focalX - width / 2, focalY - height / 2];
    const ratio = nextScale / scale;
    return createZoom(nextScale, centerX - (centerX - x) * ratio, centerY - (centerY - y) * ratio);
  };

  const pinch = Gesture.Pinch()
    .simultaneousWithExternalGesture(scrollGesture)
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoom.set(zoomAround(clamp(zoom.get().scale * scaleChange, 1, MAXIMUM_SCALE), focalX, focalY)),
    )
    .onEnd(() => scheduleOnRN(setIsZoomed, zoom.get().scale > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .simultaneousWithExternalGesture(scrollGesture)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(createZoom(scale, x + changeX, y + changeY));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(250)
    .maxDistance(TAP_DISTANCE)
    .simultaneousWithExternalGesture(scrollGesture)
    .onEnd(({ x, y }) => {
      const nextScale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming(zoomAround(nextScale, x, y)));
      scheduleOnRN(setIsZoomed, nextScale > 1);
    });
  const tap = Gesture.Tap()
    .maxDistance(TAP_DISTANCE)
    .simultaneousWithExternalGesture(scrollGesture)
    .onEnd(() => scheduleOnRN(onTap));

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, Gesture.Exclusive(doubleTap, tap))}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <GestureDetector gesture={scrollGesture}>{renderList(isZoomed)}</GestureDetector>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
