import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from "react";
import {
  Pressable as NativePressable,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type PressableProps as NativePressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { usePlatform } from "../platform/context";
import type { Remote } from "../platform/remote-types";
import type { FocusPriority } from "./focus/focus-manager";
import { useFocusTarget } from "./focus/use-focus-target";
import { useTheme } from "./theme";
import { durationsMs, MINIMUM_TARGET_SIZE, radii } from "./tokens";

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

const PRESSED_SCALE = 0.97;
const FOCUSED_SCALE = 1.08;
/** A wide control grows by no more points than this, so that it stays clear of its neighbours. */
const MAXIMUM_GROWTH = { card: 14, pill: 4 };
/** tvOS's parallax would overwrite the animated transform. */
const NO_PARALLAX = { enabled: false };
/** tvOS derives the trait that lets VoiceOver adjust a value from "adjustable", which any `role` would override. */
const SLIDER_ROLE_PROPS = { role: undefined, accessibilityRole: "adjustable" } as const;
/** Offers a long press in a screen reader's list of actions. */
const LONG_PRESS_ACTIONS = [{ name: "longpress", label: "More actions" }];
const RING_WIDTH = 3;
const RING_OFFSET = RING_WIDTH + 2;

type ByFocus<Value> = Value | ((isFocused: boolean) => Value);

export interface PressableProps extends Omit<
  NativePressableProps,
  "children" | "style" | "role" | "hitSlop" | "onLongPress"
> {
  ref?: Ref<View | null>;
  /** What a screen reader announces. */
  label: string;
  role: Role;
  onLongPress?: () => void;
  /** The drawn size of a control below 44 points; `hitSlop` makes up the difference. */
  compactSize?: number;
  /**
   * On a television: `ring` scales and outlines the control, `scale` only scales it (the control inverts or
   * draws its own `FocusRing`), `highlight` fills and outlines a full-width row, and `none` leaves it all to the control.
   */
  focusEffect?: "ring" | "scale" | "highlight" | "none";
  /** `hasTVPreferredFocus` outranks it. Default: `high` for the chosen one of a list, else `normal`. */
  focusPriority?: FocusPriority;
  focusRadius?: number;
  style?: ByFocus<StyleProp<ViewStyle>>;
  children?: ByFocus<ReactNode>;
}

export function FocusRing({ radius }: { radius: number }): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.ring, { borderColor: colors.text, borderRadius: radius + RING_OFFSET }]} />;
}

/** Every control goes through this, so that press feedback, target size and television focus agree. */
export function Pressable({ focusPriority, ...props }: PressableProps): ReactNode {
  const { remote } = usePlatform();
  if (!remote) return <BasePressable {...props} />;
  const isChosen =
    props.role === "radio" ? props["aria-checked"] : props.role !== "tab" && props["aria-selected"];
  const defaultPriority = isChosen ? "high" : "normal";
  const priority = props.hasTVPreferredFocus ? "preferred" : (focusPriority ?? defaultPriority);
  return <RemotePressable {...props} remote={remote} priority={props.disabled ? "none" : priority} />;
}

interface RemotePressableProps extends PressableProps {
  remote: Remote;
  priority: FocusPriority;
}

function RemotePressable({ remote, priority, ref, ...props }: RemotePressableProps): ReactNode {
  const view = useRef<View>(null);
  const [wasFocused, setWasFocused] = useState(false);
  const target = useFocusTarget(priority, () => view.current && remote.requestFocus(view.current));
  useImperativeHandle<View | null, View | null>(ref, () => view.current, []);
  return (
    <BasePressable
      {...props}
      ref={view}
      focusable={target.isFocusable}
      // While this prop is set, tvOS requests focus again on every update of the view.
      hasTVPreferredFocus={priority === "preferred" && target.isFocusable && !wasFocused}
      tvParallaxProperties={NO_PARALLAX}
      onFocus={(event) => {
        setWasFocused(true);
        target.recordFocus();
        props.onFocus?.(event);
      }}
      onPress={(event) => {
        target.confirmFocus();
        props.onPress?.(event);
      }}
    />
  );
}

function BasePressable({
  label,
  compactSize = MINIMUM_TARGET_SIZE,
  focusEffect = "ring",
  focusRadius = radii.poster,
  style,
  children,
  ...props
}: PressableProps): ReactNode {
  const { isTelevision } = usePlatform();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isFocused, setIsFocused] = useState(false);
  const pressAmount = useSharedValue(0);
  const focusAmount = useSharedValue(0);
  const width = useSharedValue(1);
  const maximumGrowth = focusRadius === radii.round ? MAXIMUM_GROWTH.pill : MAXIMUM_GROWTH.card;
  const restingOpacity = props.disabled ? 0.45 : 1;

  const animatedStyle = useAnimatedStyle(() => {
    const growth = Math.min(FOCUSED_SCALE - 1, maximumGrowth / Math.max(1, width.get())) * focusAmount.get();
    const scale = (1 + growth) * (1 - (1 - PRESSED_SCALE) * pressAmount.get());
    return {
      opacity: restingOpacity * (1 - 0.2 * pressAmount.get()),
      transform: [{ scale: isMotionReduced ? 1 : scale }],
    };
  });

  function measureWidth(event: LayoutChangeEvent): void {
    width.set(event.nativeEvent.layout.width);
    props.onLayout?.(event);
  }

  function updateFocus(hasFocus: boolean): void {
    if (!isTelevision) return;
    setIsFocused(hasFocus);
    const isScaled = hasFocus && (focusEffect === "ring" || focusEffect === "scale");
    focusAmount.set(withTiming(isScaled ? 1 : 0, { duration: durationsMs.focus }));
  }

  return (
    <AnimatedPressable
      accessibilityActions={props.onLongPress ? LONG_PRESS_ACTIONS : undefined}
      onAccessibilityAction={props.onLongPress}
      {...props}
      {...(props.role === "slider" && SLIDER_ROLE_PROPS)}
      aria-label={label}
      hitSlop={(MINIMUM_TARGET_SIZE - compactSize) / 2}
      onLayout={isTelevision ? measureWidth : props.onLayout}
      onPressIn={(event) => {
        pressAmount.set(withTiming(1, { duration: durationsMs.press }));
        props.onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressAmount.set(withTiming(0, { duration: durationsMs.press }));
        props.onPressOut?.(event);
      }}
      onFocus={(event) => {
        updateFocus(true);
        props.onFocus?.(event);
      }}
      onBlur={(event) => {
        updateFocus(false);
        props.onBlur?.(event);
      }}
      style={[
        { minWidth: compactSize, minHeight: compactSize },
        typeof style === "function" ? style(isFocused) : style,
        isFocused &&
          focusEffect === "highlight" && { backgroundColor: colors.track, borderRadius: focusRadius },
        animatedStyle,
      ]}
    >
      {typeof children === "function" ? children(isFocused) : children}
      {isFocused && focusEffect === "ring" && <FocusRing radius={focusRadius} />}
      {isFocused && focusEffect === "highlight" && (
        <View style={[styles.outline, { borderColor: colors.text, borderRadius: focusRadius }]} />
      )}
    </AnimatedPressable>
  );
}

const styles = StyleSheet.create({
  outline: { position: "absolute", inset: 0, borderWidth: 2, pointerEvents: "none" },
  ring: {
    position: "absolute",
    top: -RING_OFFSET,
    right: -RING_OFFSET,
    bottom: -RING_OFFSET,
    left: -RING_OFFSET,
    borderWidth: RING_WIDTH,
    pointerEvents: "none",
  },
});
