import type { NativeStackNavigationOptions } from "expo-router";
import X from "lucide-react-native/icons/x";
import { useEffect, type ReactNode } from "react";
import {
  KeyboardAvoidingView,
  Pressable as NativePressable,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePlatform } from "../platform/context";
import { Button, IconButton } from "./button";
import { FocusGuide, TRAP_ALL_DIRECTIONS } from "./focus/focus-guide";
import { useKeyboardHeight } from "./keyboard";
import { useLayout } from "./layout";
import { goBack } from "./navigation";
import { OptionalText, Text } from "./text";
import { useTheme } from "./theme";
import { durationsMs, radii, spacing } from "./tokens";

const MAXIMUM_HEIGHT_FRACTION = 0.86;
const DIALOG_WIDTH = 480;
const MAXIMUM_LIST_HEIGHT = 680;

/** The stack options of a route that renders a `Sheet`. */
export function getSheetOptions(hasNativeSheets: boolean): NativeStackNavigationOptions {
  return hasNativeSheets
    ? { presentation: "formSheet", sheetAllowedDetents: "fitToContents", sheetCornerRadius: radii.sheet }
    : {
        presentation: "transparentModal",
        animation: "fade",
        contentStyle: { backgroundColor: "transparent" },
      };
}

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Artwork before the title. */
  leading?: ReactNode;
  /** A text action, such as Done or Reset, in place of the close button. */
  action?: { label: string; onPress: () => void };
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Set when `children` is a virtualized list; the sheet then takes a fixed height and doesn't scroll. */
  hasOwnList?: boolean;
  children?: ReactNode;
}

/** The content of a route in the `(sheets)` group. It is as tall as its content, up to a limit. */
export function Sheet({
  title,
  subtitle,
  leading,
  action,
  footer,
  hasOwnList,
  children,
}: SheetProps): ReactNode {
  const { hasNativeSheets, isTelevision } = usePlatform();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const { formFactor, height: canvasHeight } = useLayout();
  // The system lifts a sheet no further than the top of the screen, and the keyboard covers the rest.
  const uncoveredHeight = windowHeight - top - bottom - useKeyboardHeight() - spacing.md;
  const maxHeight = isTelevision
    ? canvasHeight * MAXIMUM_HEIGHT_FRACTION
    : Math.min(windowHeight * MAXIMUM_HEIGHT_FRACTION, uncoveredHeight);
  // iOS adds the bottom safe area to a native sheet's height.
  const paddingBottom = hasNativeSheets && Platform.OS === "ios" ? spacing.xl : Math.max(bottom, spacing.xl);
  // On iOS, react-native-screens stretches a scroll view over the sheet when it is a direct child or lies on
  // the path of first children. `collapsable` and the grabber prevent both.
  const panel = (
    <View
      collapsable={false}
      style={[
        styles.panel,
        { maxHeight, paddingBottom, backgroundColor: colors.surface },
        hasOwnList && { height: Math.min(maxHeight * 0.85, MAXIMUM_LIST_HEIGHT) },
      ]}
    >
      <View style={[styles.grabber, formFactor === "phone" && { backgroundColor: colors.track }]} />
      <View style={[styles.header, leading !== undefined && styles.tallHeader]}>
        {leading}
        <View style={styles.fill}>
          <Text role="heading" variant="sheetTitle" numberOfLines={2}>
            {title}
          </Text>
          <OptionalText variant="footnote" color="textSecondary" numberOfLines={2} text={subtitle} />
        </View>
        {action ? (
          <Button variant="text" {...action} focusPriority="low" style={styles.action} />
        ) : (
          <IconButton label="Close" icon={X} focusPriority="low" onPress={goBack} />
        )}
      </View>
      {hasOwnList ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
  return hasNativeSheets ? panel : <SheetOverlay title={title}>{panel}</SheetOverlay>;
}

/** The scrim and the entrance that the system supplies for a native sheet. */
function SheetOverlay({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const { formFactor } = useLayout();
  const isDialog = formFactor !== "phone";
  const entrance = useSharedValue(0);
  useEffect(() => {
    entrance.set(withTiming(1, { duration: durationsMs.sheet, easing: Easing.out(Easing.cubic) }));
  }, [entrance]);
  const entranceStyle = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - entrance.get()) * 120 }] }));
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.overlay, isDialog && styles.centered, { backgroundColor: colors.scrim }]}
    >
      {formFactor !== "television" && (
        <NativePressable
          aria-label="Dismiss"
          role="button"
          onPress={goBack}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.frame, isDialog && styles.dialog, entranceStyle]}
      >
        <FocusGuide {...TRAP_ALL_DIRECTIONS} style={styles.panel}>
          {children}
        </FocusGuide>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { flex: 1, justifyContent: "flex-end" },
  centered: { justifyContent: "center", alignItems: "center" },
  frame: {
    flexShrink: 1,
    overflow: "hidden",
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  dialog: { width: DIALOG_WIDTH, borderRadius: radii.sheet },
  panel: { flexShrink: 1 },
  grabber: { alignSelf: "center", width: 36, height: 5, marginTop: spacing.sm, borderRadius: radii.round },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: 10,
    paddingBottom: spacing.sm,
  },
  tallHeader: { paddingTop: spacing.lg },
  action: { marginRight: -spacing.sm },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
});
