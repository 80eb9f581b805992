import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { createContext, use, useState, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePlatform } from "../../platform/context";
import { useBackAction } from "../../ui/back-action";
import { RemoteSurface } from "../../ui/focus/remote-surface";
import { useLayout } from "../../ui/layout";
import { themes, type ThemeName } from "../../ui/palettes";
import { BackButton } from "../../ui/screen";
import { Slider } from "../../ui/slider";
import { CompactText, Text } from "../../ui/text";
import { ThemeProvider, useTheme } from "../../ui/theme";
import { COMPACT_FONT_SCALE, durationsMs, MINIMUM_TARGET_SIZE, spacing } from "../../ui/tokens";

export const HEADER_HEIGHT = 50;
/** Behind pages and photos, in both themes. */
const VIEWER_BACKGROUND = "#000000";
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

/** True over a page image or a photo, where the bars are dark and translucent. */
const IsOverImageContext = createContext(true);

/** The root of a full-screen reader or viewer. Without `textThemeName` it shows images, and is black. */
export function ReaderSurface({
  textThemeName,
  children,
}: PropsWithChildren<{ textThemeName?: ThemeName }>): ReactNode {
  const themeName = textThemeName ?? "dark";
  const { isDark, colors } = themes[themeName];
  const backgroundColor = textThemeName ? colors.background : VIEWER_BACKGROUND;
  return (
    <ThemeProvider name={themeName}>
      <View style={[styles.surface, { backgroundColor }]}>
        {useIsFocused() && <StatusBar style={isDark ? "light" : "dark"} />}
        <IsOverImageContext value={!textThemeName}>{children}</IsOverImageContext>
      </View>
    </ThemeProvider>
  );
}

interface ViewerControlsProps extends PropsWithChildren {
  isVisible: boolean;
  caption: string | undefined;
  onStep: (step: number) => void;
  onToggle: () => void;
}

/** The bars over pages or photos. On a television Back hides them, and the arrows then step through the images. */
export function ViewerControls({ isVisible, onToggle, children, ...props }: ViewerControlsProps): ReactNode {
  const { isTelevision } = usePlatform();
  useBackAction(isTelevision && isVisible ? onToggle : null);
  if (isVisible) return children;
  return isTelevision && <RemoteSurface {...props} label="Show controls" onShowControls={onToggle} />;
}

function Bar({ style, children }: Pick<ViewProps, "style" | "children">): ReactNode {
  const { colors } = useTheme();
  const barColors = use(IsOverImageContext)
    ? { backgroundColor: VIEWER_BAR_BACKGROUND, borderColor: "transparent" }
    : { backgroundColor: colors.surface, borderColor: colors.hairline };
  return (
    <Animated.View entering={FadeIn.duration(durationsMs.focus)} style={[style, barColors]}>
      {children}
    </Animated.View>
  );
}

interface ReaderHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** The most icon buttons that `children` holds. */
  actionCount: number;
}

export function ReaderHeader({ title, subtitle, actionCount, children }: ReaderHeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const { formFactor, gutter } = useLayout();
  const gap = formFactor === "television" ? spacing.md : 0;
  return (
    <Bar style={[styles.header, { paddingTop: top }]}>
      <View style={[styles.headerRow, { paddingHorizontal: gutter - spacing.md }]}>
        <View style={styles.side}>
          <BackButton variant="plain" />
        </View>
        <View style={styles.titles}>
          <CompactText
            role="heading"
            variant="label"
            color={subtitle ? "text" : "textSecondary"}
            align="center"
            numberOfLines={1}
          >
            {title}
          </CompactText>
          {subtitle ? (
            <Text {...CAPTION_PROPS} align="center">
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View style={[styles.side, styles.actions, { minWidth: actionCount * MINIMUM_TARGET_SIZE, gap }]}>
          {children}
        </View>
      </View>
    </Bar>
  );
}

export function ReaderFooter({ children }: PropsWithChildren): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  return <Bar style={[styles.footer, { paddingBottom }]}>{children}</Bar>;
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

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: "hidden" },
  header: { position: "absolute", top: 0, left: 0, right: 0, borderBottomWidth: 1 },
  headerRow: { flexDirection: "row", alignItems: "center", height: HEADER_HEIGHT - 1 },
  side: { flex: 1, flexDirection: "row", minWidth: MINIMUM_TARGET_SIZE },
  actions: { justifyContent: "flex-end" },
  titles: { flexShrink: 1 },
  footer: { position: "absolute", bottom: 0, left: 0, right: 0, borderTopWidth: 1 },
  position: { alignSelf: "center", width: "100%", maxWidth: MAXIMUM_FOOTER_WIDTH, gap: spacing.md },
  captions: { flexDirection: "row", gap: spacing.lg, marginTop: -spacing.sm, pointerEvents: "none" },
  leadingCaption: { flex: 1 },
});
