import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./button";
import { INSET_BELOW_BANNER, useBottomInset, useLayout } from "./layout";
import { goBack } from "./navigation";
import { OptionalText, Text } from "./text";
import { useTheme } from "./theme";
import { spacing } from "./tokens";

interface ScreenProps {
  /** Lets content run under the status bar, as a hero does. */
  isFullBleed?: boolean;
  /** Set while dark artwork lies under the status bar of a light theme. */
  hasDarkTop?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The root of a route: background, top safe area and status bar colour. */
export function Screen({ isFullBleed, hasDarkTop, style, children }: ScreenProps): ReactNode {
  const { colors, isDark } = useTheme();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View
      style={[styles.fill, { backgroundColor: colors.background, paddingTop: isFullBleed ? 0 : top }, style]}
    >
      {isFocused && (
        <StatusBar style={isDark || (hasDarkTop && top > INSET_BELOW_BANNER) ? "light" : "dark"} />
      )}
      {children}
    </View>
  );
}

export function BackButton({
  variant,
  onPress = goBack,
}: {
  variant?: "overlay" | "plain";
  onPress?: () => void;
}): ReactNode {
  return (
    <IconButton
      label="Back"
      icon={ChevronLeft}
      iconSize={22}
      focusPriority="low"
      variant={variant}
      onPress={onPress}
    />
  );
}

/** A `BackButton` on a line of its own, inside the gutters. */
export function BackRow({ onPress }: { onPress?: () => void }): ReactNode {
  return (
    <View style={styles.backRow}>
      <BackButton onPress={onPress} />
    </View>
  );
}

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  hasBackButton?: boolean;
  /** An action or a count beside the title. */
  trailing?: ReactNode;
}

export function ScreenHeader({ title, subtitle, hasBackButton, trailing }: ScreenHeaderProps): ReactNode {
  const { formFactor, gutter } = useLayout();
  return (
    <View style={[{ paddingHorizontal: gutter }, formFactor === "tablet" && styles.tabletHeader]}>
      {hasBackButton && <BackRow />}
      <View style={styles.titleRow}>
        <Text role="heading" variant="display" numberOfLines={2} style={styles.fill}>
          {title}
        </Text>
        {trailing}
      </View>
      <OptionalText variant="footnote" color="textSecondary" text={subtitle} />
    </View>
  );
}

/** Scrolling content with gutters, whose end clears the bottom bars. */
export function ScreenScrollView({ contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  const { gutter } = useLayout();
  const paddingBottom = useBottomInset() + spacing.lg;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[
        styles.content,
        { paddingHorizontal: gutter, paddingBottom },
        contentContainerStyle,
      ]}
    />
  );
}

/** A `ScreenScrollView` that shrinks above the keyboard. Android needs the padding too, being edge to edge. */
export function FormScrollView(props: ScrollViewProps): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <ScreenScrollView {...props} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tabletHeader: { paddingVertical: spacing.sm },
  backRow: { flexDirection: "row", marginLeft: -6, paddingTop: spacing.xs },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.md, minHeight: 54 },
  content: { flexGrow: 1 },
});
