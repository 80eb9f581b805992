import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayout } from "../../ui/layout";
import { BackButton } from "../../ui/screen";
import { Slider } from "../../ui/slider";
import { Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { COMPACT_FONT_SCALE, durationsMs, MINIMUM_TARGET_SIZE, spacing } from "../../ui/tokens";

export const HEADER_HEIGHT = 50;
/** Behind pages and photos, in both themes. */
export const VIEWER_BACKGROUND = "#000000";
const VIEWER_BAR_BACKGROUND = "rgba(0,0,0,0.92)";
const MAXIMUM_FOOTER_WIDTH = 640;

/** For a line of small text in a bar, which can't grow. */
export const CAPTION_PROPS = {
  variant: "caption",
  color: "textSecondary",
  tabular: true,
  numberOfLines: 1,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
} as const;

/** The root of a full-screen reader or viewer. */
export function ReaderSurface({
  backgroundColor,
  children,
}: {
  backgroundColor: string;
  children: ReactNode;
}): ReactNode {
  const { isDark } = useTheme();
  return (
    <View style={[styles.surface, { backgroundColor }]}>
      {useIsFocused() && <StatusBar style={isDark ? "light" : "dark"} />}
      {children}
    </View>
  );
}

interface BarProps {
  /** Dark and translucent, for a bar over a page image or a photo. */
  isOverImage?: boolean;
  children?: ReactNode;
}

function useBarColors(isOverImage = false): { backgroundColor: string; borderColor: string } {
  const { colors } = useTheme();
  return isOverImage
    ? { backgroundColor: VIEWER_BAR_BACKGROUND, borderColor: "transparent" }
    : { backgroundColor: colors.surface, borderColor: colors.hairline };
}

interface ReaderHeaderProps extends BarProps {
  title: string;
  subtitle?: string;
  /** The most icon buttons that `children` holds. */
  actionCount: number;
}

export function ReaderHeader({
  title,
  subtitle,
  actionCount,
  isOverImage,
  children,
}: ReaderHeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const { formFactor, gutter } = useLayout();
  return (
    <Animated.View
      entering={FadeIn.duration(durationsMs.focus)}
      style={[styles.header, useBarColors(isOverImage), { paddingTop: top }]}
    >
      <View style={[styles.headerRow, { paddingHorizontal: gutter - spacing.md }]}>
        <View style={styles.side}>
          <BackButton variant="plain" />
        </View>
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="label"
            color={subtitle ? "text" : "textSecondary"}
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text {...CAPTION_PROPS} align="center">
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View
          style={[
            styles.side,
            styles.actions,
            { minWidth: actionCount * MINIMUM_TARGET_SIZE },
            formFactor === "television" && styles.spaced,
          ]}
        >
          {children}
        </View>
      </View>
    </Animated.View>
  );
}

export function ReaderFooter({ isOverImage, children }: BarProps): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  return (
    <Animated.View
      entering={FadeIn.duration(durationsMs.focus)}
      style={[styles.footer, useBarColors(isOverImage), { paddingBottom }]}
    >
      {children}
    </Animated.View>
  );
}

interface PositionSliderProps {
  label: string;
  value: number;
  maximum: number;
  step?: number;
  isRightToLeft: boolean;
  /** The captions under the two ends, for the current value or, while dragging, a previewed one. */
  describeValue: (value: number, isPreview: boolean) => [leading: string, trailing: string];
  onCommit: (value: number) => void;
  /** An action under the slider. */
  children?: ReactNode;
}

export function PositionSlider({
  describeValue,
  onCommit,
  children,
  ...props
}: PositionSliderProps): ReactNode {
  const [previewValue, setPreviewValue] = useState<number | null>(null);
  const [leadingCaption, trailingCaption] = describeValue(previewValue ?? props.value, previewValue !== null);
  return (
    <View style={[styles.position, { paddingHorizontal: useLayout().gutter + spacing.xs }]}>
      <View>
        <Slider
          {...props}
          hasTVPreferredFocus
          valueText={leadingCaption}
          onChange={setPreviewValue}
          onCommit={(value) => {
            setPreviewValue(null);
            onCommit(value);
          }}
        />
        <View style={styles.captions}>
          <Text {...CAPTION_PROPS} style={styles.leadingCaption}>
            {leadingCaption}
          </Text>
          <Text {...CAPTION_PROPS}>{trailingCaption}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}

/** Holds notices just under the header. */
export function NoticeArea({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={[styles.notices, { top: useSafeAreaInsets().top + HEADER_HEIGHT + spacing.sm }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: "hidden" },
  header: { position: "absolute", top: 0, left: 0, right: 0, borderBottomWidth: 1 },
  headerRow: { flexDirection: "row", alignItems: "center", height: HEADER_HEIGHT - 1 },
  side: { flex: 1, flexDirection: "row", minWidth: MINIMUM_TARGET_SIZE },
  actions: { justifyContent: "flex-end" },
  spaced: { gap: spacing.md },
  titles: { flexShrink: 1 },
  footer: { position: "absolute", bottom: 0, left: 0, right: 0, borderTopWidth: 1 },
  position: { alignSelf: "center", width: "100%", maxWidth: MAXIMUM_FOOTER_WIDTH, gap: spacing.md },
  captions: { flexDirection: "row", gap: spacing.lg, marginTop: -spacing.sm, pointerEvents: "none" },
  leadingCaption: { flex: 1 },
  notices: {
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    alignItems: "center",
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
});
