import { useEffect, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { usePlatform } from "../platform/context";
import { RemoteSlider } from "./focus/remote-slider";
import { FocusRing } from "./pressable";
import { useTheme } from "./theme";
import { durationsMs, MINIMUM_TARGET_SIZE, radii } from "./tokens";

const THUMB_SIZE = 14;
const TRACK_HEIGHT = 4;

interface SliderProps {
  label: string;
  value: number;
  minimum?: number;
  maximum: number;
  /** Values snap to multiples of it, counted from `minimum`. */
  step?: number;
  /** The change for one screen-reader swipe. Default: `step`, or a twentieth of the range. */
  accessibilityStep?: number;
  /** The change for one arrow key of a remote. Default: `accessibilityStep`. */
  remoteStep?: number;
  hasTVPreferredFocus?: boolean;
  /** Called for the Select key of a remote. */
  onSelect?: () => void;
  /** `value` as a screen reader says it, such as "18 points". */
  valueText: string;
  bufferedValue?: number;
  /** Puts `minimum` at the right end. */
  isRightToLeft?: boolean;
  /** Called while dragging, for a preview. */
  onChange?: (value: number) => void;
  /** Called on release, on a tap and on a screen-reader adjustment. */
  onCommit: (value: number) => void;
  style?: StyleProp<ViewStyle>;
}

/** The thumb follows the finger on the UI thread and ignores `value` until it is released. */
export function Slider({
  label,
  value,
  minimum = 0,
  maximum,
  step,
  accessibilityStep = step ?? (maximum - minimum) / 20,
  remoteStep = accessibilityStep,
  hasTVPreferredFocus,
  onSelect,
  valueText,
  bufferedValue = minimum,
  isRightToLeft = false,
  onChange,
  onCommit,
  style,
}: SliderProps): ReactNode {
  const { colors } = useTheme();
  const { remote } = usePlatform();
  const trackWidth = useSharedValue(1);
  const displayedValue = useSharedValue(value);
  const isDragging = useSharedValue(false);

  useEffect(() => {
    if (!isDragging.get()) displayedValue.set(value);
  }, [value, displayedValue, isDragging]);

  const snapValue = (rawValue: number): number => {
    "worklet";
    const snapped = step ? minimum + Math.round((rawValue - minimum) / step) * step : rawValue;
    return Math.min(maximum, Math.max(minimum, Number(snapped.toFixed(6))));
  };

  const calculateFraction = (trackValue: number): number => {
    "worklet";
    return maximum > minimum ? Math.min(1, Math.max(0, (trackValue - minimum) / (maximum - minimum))) : 0;
  };

  const moveThumb = ({ x }: { x: number }): void => {
    "worklet";
    const fraction = isRightToLeft ? 1 - x / trackWidth.get() : x / trackWidth.get();
    const nextValue = snapValue(minimum + fraction * (maximum - minimum));
    if (nextValue === displayedValue.get()) return;
    displayedValue.set(nextValue);
    if (onChange) scheduleOnRN(onChange, nextValue);
  };

  const panGesture = Gesture.Pan()
    .minDistance(0)
    .onBegin((event) => {
      isDragging.set(true);
      moveThumb(event);
    })
    .onUpdate(moveThumb)
    .onFinalize(() => {
      isDragging.set(false);
      scheduleOnRN(onCommit, displayedValue.get());
    });

  const fillStyle = useAnimatedStyle(() => ({
    width: calculateFraction(displayedValue.get()) * trackWidth.get(),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: calculateFraction(displayedValue.get()) * trackWidth.get() },
      { scale: withTiming(isDragging.get() ? 1.4 : 1, { duration: durationsMs.press }) },
    ],
  }));

  const viewProps = {
    "aria-valuemin": 0,
    "aria-valuemax": 100,
    "aria-valuenow": Math.round(calculateFraction(value) * 100),
    "aria-valuetext": valueText,
    accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
    onAccessibilityAction({ nativeEvent }) {
      const direction = nativeEvent.actionName === "increment" ? 1 : -1;
      onCommit(snapValue(value + direction * accessibilityStep));
    },
    onLayout: ({ nativeEvent }) => trackWidth.set(Math.max(1, nativeEvent.layout.width)),
    style: [styles.target, style],
  } satisfies ViewProps;

  const renderTrack = (isFocused: boolean): ReactNode => (
    <View style={[styles.track, isRightToLeft && styles.mirrored, { backgroundColor: colors.track }]}>
      <View
        style={[
          styles.fill,
          { width: `${calculateFraction(bufferedValue) * 100}%`, backgroundColor: colors.track },
        ]}
      />
      <Animated.View style={[styles.fill, { backgroundColor: colors.accent }, fillStyle]} />
      <Animated.View style={[styles.thumb, { backgroundColor: colors.text }, thumbStyle]}>
        {isFocused && <FocusRing radius={radii.round} />}
      </Animated.View>
    </View>
  );

  if (remote) {
    return (
      <RemoteSlider
        {...viewProps}
        label={label}
        value={value}
        hasTVPreferredFocus={hasTVPreferredFocus}
        onSelect={onSelect}
        addSteps={(startValue, stepCount) =>
          snapValue(startValue + stepCount * (isRightToLeft ? -remoteStep : remoteStep))
        }
        onPreview={(previewValue) => {
          isDragging.set(true);
          displayedValue.set(previewValue);
          onChange?.(previewValue);
        }}
        onCommit={(committedValue) => {
          isDragging.set(false);
          onCommit(committedValue);
        }}
      >
        {renderTrack}
      </RemoteSlider>
    );
  }
  return (
    <GestureDetector gesture={panGesture}>
      {/* iOS derives the trait that lets VoiceOver adjust a value from "adjustable", not from role="slider". */}
      <View accessible accessibilityRole="adjustable" aria-label={label} {...viewProps}>
        {renderTrack(false)}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { height: MINIMUM_TARGET_SIZE, justifyContent: "center" },
  track: { height: TRACK_HEIGHT, borderRadius: radii.round, pointerEvents: "none" },
  mirrored: { transform: [{ scaleX: -1 }] },
  fill: { position: "absolute", height: TRACK_HEIGHT, borderRadius: radii.round },
  thumb: {
    position: "absolute",
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    left: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
  },
});
